import { groupBy, uniqBy } from 'es-toolkit';

import { formatKg } from '@/core/aviation/mass';
import type { Instant } from '@/core/aviation/time';
import { formatDayAndTime } from '@/core/aviation/time-format';
import type { Entry } from '@/core/records/entries/entry-schema';
import { compareEntries } from '@/core/records/entries/merge';
import { FUEL_LABELS, JOURNEY_LABELS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import { waypointLabel } from '@/core/records/trip/trip-points';

// Each pilot's last word on one field. The first value is the one that the report uses.
export type Disagreement = {
  subject: string;
  values: { pilotId: string; pilotName: string; text: string }[];
};

// Subjects tell fields apart, except for delays, which have an id.
type Statement = { subject: string; text: string; id?: string };

const CLEARED = 'cleared';

function timeText(value: Instant | null): string {
  return value === null ? CLEARED : formatDayAndTime(value);
}

function fuelText(value: number | null): string {
  return value === null ? CLEARED : formatKg(value);
}

// A log entry in words. Null for any other kind of entry.
export function statementOf(entry: Entry): Statement | null {
  switch (entry.kind) {
    case 'time':
      return { subject: TIME_LABELS[entry.field], text: timeText(entry.value) };
    case 'fuel':
      return { subject: FUEL_LABELS[entry.field], text: fuelText(entry.value) };
    case 'waypointTime':
      return { subject: `Time over ${waypointLabel(entry)}`, text: timeText(entry.value) };
    case 'waypointFuel':
      return { subject: `Fuel over ${waypointLabel(entry)}`, text: fuelText(entry.value) };
    case 'arrival':
      return { subject: JOURNEY_LABELS.arrivalIcao, text: entry.value ?? CLEARED };
    case 'remark':
      return { subject: JOURNEY_LABELS[entry.field], text: entry.value ?? CLEARED };
    case 'delay': {
      const { delayId, value } = entry;
      const details = value ? [`code ${value.code}`, `${value.minutes} min`, value.remark] : ['deleted'];
      return { subject: 'Delay', text: details.filter(Boolean).join(', '), id: delayId };
    }
    default:
      return null;
  }
}

export function disagreementsIn(entries: readonly Entry[]): Disagreement[] {
  const statements = [...entries].sort(compareEntries).flatMap((entry) => {
    const statement = statementOf(entry);
    return statement ? { ...statement, pilotId: entry.ownerId, pilotName: entry.ownerName } : [];
  });
  const byField = groupBy(statements, ({ subject, id = '' }) => `${subject} ${id}`);

  return Object.values(byField).flatMap((field) => {
    const lastWords = uniqBy(field.reverse(), ({ pilotId }) => pilotId);
    const [used] = lastWords;
    if (!used || lastWords.every(({ text }) => text === used.text)) return [];
    const values = lastWords.map(({ pilotId, pilotName, text }) => ({ pilotId, pilotName, text }));
    return { subject: used.subject, values };
  });
}
