import { compact } from 'es-toolkit';

import { minutesBetween, type Instant } from '@/core/aviation/time';
import { formatDayAndTime, formatSpan, formatTime } from '@/core/aviation/time-format';
import type { TripPoint } from '@/core/records/trip/trip-points';
import { describeRedatings, MOST_MINUTES_EARLY, type Redating } from '@/trip/forms/typed-time';

export type Stamp = { point: TripPoint; pressedUtc: Instant; redatings: Redating[]; warning: string | null };

type StampQuestion = { title: string; detail: string; stampLabel: string; cancelLabel: string };

function replaceQuestion(
  { point, pressedUtc, redatings, warning }: Stamp,
  pilotId: string,
): StampQuestion | null {
  const { label, actualUtc, timeEntry } = point;
  if (!actualUtc || !timeEntry) return null;
  const author = timeEntry.ownerId === pilotId ? 'You' : timeEntry.ownerName;
  return {
    title: `Replace the ${label.toLowerCase()} time?`,
    detail: compact([
      `${author} recorded ${formatTime(actualUtc)}.`,
      describeRedatings(redatings),
      warning,
    ]).join(' '),
    stampLabel: `Replace with ${formatTime(pressedUtc)}`,
    cancelLabel: `Keep ${formatTime(actualUtc)}`,
  };
}

function redateQuestion({ redatings, warning }: Stamp): StampQuestion | null {
  if (redatings.length === 0) return null;
  const detail = compact([describeRedatings(redatings), warning]).join(' ');
  return { title: 'Move the log to today?', detail, stampLabel: 'Move and save', cancelLabel: 'Cancel' };
}

// Off-block starts the flight for both pilots.
function wrongFlightQuestion({ point: { id, plannedUtc }, pressedUtc }: Stamp): StampQuestion | null {
  if (id !== 'offBlockUtc' || !plannedUtc) return null;
  const minutesEarly = minutesBetween(pressedUtc, plannedUtc);
  if (minutesEarly <= MOST_MINUTES_EARLY) return null;
  return {
    title: 'Is this the right flight?',
    detail: `It is planned to leave in ${formatSpan(minutesEarly)}, at ${formatDayAndTime(plannedUtc)}.`,
    stampLabel: `Record off-block at ${formatTime(pressedUtc)}`,
    cancelLabel: 'Cancel',
  };
}

function unlikelyQuestion({ pressedUtc, warning }: Stamp): StampQuestion | null {
  if (!warning) return null;
  return {
    title: 'Check this time',
    detail: warning,
    stampLabel: `Record ${formatTime(pressedUtc)} anyway`,
    cancelLabel: 'Cancel',
  };
}

// What to ask before "Set current time" records, or null when one tap is enough.
export function stampQuestion(stamp: Stamp, pilotId: string): StampQuestion | null {
  return (
    replaceQuestion(stamp, pilotId) ??
    redateQuestion(stamp) ??
    wrongFlightQuestion(stamp) ??
    unlikelyQuestion(stamp)
  );
}
