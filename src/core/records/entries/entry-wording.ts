import { compact } from 'es-toolkit';
import type { z } from 'zod';

import { formatMass, type MassUnit } from '@/core/aviation/mass';
import { formatLevel } from '@/core/aviation/plan/leg-wording';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { ANY_AIRFIELD } from '@/core/aviation/weather/minima';
import type { Entry, EntryKind, EntryOf } from '@/core/records/entries/entry-schema';
import {
  delaySchema,
  FUEL_LABELS,
  JOURNEY_LABELS,
  TIME_LABELS,
  waypointLabel,
  type EventType,
} from '@/core/records/entries/trip-bodies';

// "Takeoff" and "7 Jan 10:15Z". An entry with no value to show has only its subject.
type EntryWords = { subject: string; text?: string };

function orCleared<Value>(value: Value | null, format: (value: Value) => string = String): string {
  return value === null ? 'cleared' : format(value);
}

export function describeDelay({ code, minutes, remark }: z.infer<typeof delaySchema>): string {
  return compact([`code ${code}`, `${minutes} min`, remark]).join(', ');
}

export const EVENT_LABELS: Record<EventType, string> = {
  clearance: 'Clearance',
  reroute: 'Reroute',
  atis: 'ATIS',
  altimeters: 'Altimeters',
  deIcing: 'De-icing',
  minimumFuel: 'Minimum fuel',
  mayday: 'Mayday',
  incident: 'Incident',
  defect: 'Defect',
};

const WORDING: { [Kind in EntryKind]: (entry: EntryOf<Kind>, unit: MassUnit) => EntryWords } = {
  import: () => ({ subject: 'Imported plan' }),
  readMark: ({ isRead }) => ({ subject: `Ops notice marked ${isRead ? 'read' : 'unread'}` }),
  minima: ({ icao, value }) => ({
    subject: `Minima for ${icao === ANY_AIRFIELD ? 'all airfields' : icao}${value ? '' : ' removed'}`,
  }),
  recalc: ({ blockFuelKg, zfwKg, taxiFuelKg }, unit) => ({
    subject: 'Recalculation',
    text: `block ${formatMass(blockFuelKg, unit)}, ZFW ${formatMass(zfwKg, unit)}, taxi ${formatMass(taxiFuelKg, unit)}`,
  }),
  signOff: () => ({ subject: 'Briefing sign-off' }),
  time: ({ field, value }) => ({ subject: TIME_LABELS[field], text: orCleared(value, formatDayAndTime) }),
  fuel: ({ field, value }, unit) => ({
    subject: FUEL_LABELS[field],
    text: orCleared(value, (kg) => formatMass(kg, unit)),
  }),
  waypointTime: (entry) => ({
    subject: `Time over ${waypointLabel(entry)}`,
    text: orCleared(entry.value, formatDayAndTime),
  }),
  waypointFuel: (entry, unit) => ({
    subject: `Fuel over ${waypointLabel(entry)}`,
    text: orCleared(entry.value, (kg) => formatMass(kg, unit)),
  }),
  waypointLevel: (entry) => ({
    subject: `Level over ${waypointLabel(entry)}`,
    text: orCleared(entry.value, formatLevel),
  }),
  directTo: (entry) => ({
    subject: `Direct to ${waypointLabel(entry)}`,
    text: orCleared(entry.value, (first) => `from before ${waypointLabel(first)}`),
  }),
  event: ({ value }) =>
    value
      ? { subject: EVENT_LABELS[value.type], text: `${formatTime(value.atUtc)} ${value.text}`.trim() }
      : { subject: 'Flight record', text: 'line deleted' },
  delay: ({ value }) => ({ subject: 'Delay', text: value ? describeDelay(value) : 'deleted' }),
  arrival: ({ value }) => ({ subject: JOURNEY_LABELS.arrivalIcao, text: orCleared(value) }),
  remark: ({ field, value }) => ({ subject: JOURNEY_LABELS[field], text: orCleared(value) }),
  persons: ({ value }) => ({ subject: JOURNEY_LABELS.personsOnBoard, text: orCleared(value) }),
  logSignature: () => ({ subject: 'Commander’s signature' }),
  close: () => ({ subject: 'Flight closed' }),
  note: ({ value }) => ({ subject: value ? `Scratch Pad ${value.kind}` : 'Scratch Pad note deleted' }),
};

export function entryWords<Kind extends EntryKind>(
  entry: EntryOf<Kind> & { kind: Kind },
  unit: MassUnit,
): EntryWords {
  return WORDING[entry.kind as Kind](entry, unit);
}

// "Takeoff: 7 Jan 10:15Z", "Briefing sign-off"
export function describeEntry(entry: Entry, unit: MassUnit): string {
  const { subject, text } = entryWords(entry, unit);
  return text === undefined ? subject : `${subject}: ${text}`;
}
