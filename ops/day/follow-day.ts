import { chunk, difference, intersectionWith, isEqual } from 'es-toolkit';

import { isReadable, type UnreadableFlight } from '@/core/api/ops-answers';
import type { DayAnswers, FlightProgress, FlightStamp } from '@/core/api/ops-day-calls';
import type { Instant } from '@/core/aviation/time';

import type { OpsSession } from '../session';
import { dayJudge, type Day } from './judge-day';

// Few, since each open flight comes with its plan and with what its crew signed
export const STATUSES_PER_CALL = 15;

type Status = FlightProgress | UnreadableFlight;
type Fetch = DayAnswers['findChanges']['fetches'][number];

function knowsOf({ crew }: FlightProgress, { pilotId, gatheredUtc }: Fetch): boolean {
  return crew.some(({ id, briefing }) => id === pilotId && briefing?.gatheredUtc === gatheredUtc);
}

// Gives a function that reads the flights of the 24 hours either side of now. After its first call it reads only
// those that have changed.
export function followDay(ops: Pick<OpsSession, 'call'>): () => Promise<Day> {
  const judgeDay = dayJudge(ops);
  let known: FlightStamp[] = [];
  let statuses: Status[] = [];
  let lastReadUtc: Instant | null = null;

  return async () => {
    const { readUtc, flights, fetches } = await ops.call('findChanges', { known, lastReadUtc });
    const unchangedIds = new Set(intersectionWith(flights, known, isEqual).map(({ flightId }) => flightId));
    const kept = statuses
      .filter(isReadable)
      .filter(({ flightId }) => unchangedIds.has(flightId))
      .filter((status) =>
        fetches.every((fetch) => fetch.flightId !== status.flightId || knowsOf(status, fetch)),
      );

    const fresh: Status[] = [];
    const changedIds = difference(
      flights.map(({ flightId }) => flightId),
      kept.map(({ flightId }) => flightId),
    );
    for (const flightIds of chunk(changedIds, STATUSES_PER_CALL))
      fresh.push(...(await ops.call('readStatuses', { flightIds })));

    // Only now, so that a refresh that fails half way misses nothing
    [known, statuses, lastReadUtc] = [flights, [...kept, ...fresh], readUtc];
    return judgeDay(statuses);
  };
}
