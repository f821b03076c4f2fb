import { z } from 'zod';

import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { instantSchema, type Instant } from '@/core/aviation/time';
import { airfieldLimitsSchema, checkMetar, checkTaf } from '@/core/aviation/weather/weather-check';
import type { WeatherReport } from '@/core/aviation/weather/weather-schema';
import type { Entry } from '@/core/records/entries/entry-schema';
import { airfieldUses, isKeyAirfield } from '@/core/review/airfield-use';
import {
  flightTimesOf,
  plannedTimesOf,
  plannedTimesSchema,
  shiftOf,
  shiftWindow,
  timingOf,
} from '@/core/review/flight-times';
import type { AirfieldAlerts } from '@/core/review/weather-findings';

// The little of a plan that the flight list needs, since it opens none
export const cardPlanSchema = z.object({
  revisionId: z.string(),

  times: plannedTimesSchema,
  // One for each role of the departure, the destination and the alternates, at the planned times
  uses: z.array(
    z.object({
      icao: z.string(),
      window: z.object({ fromUtc: instantSchema, toUtc: instantSchema }),
      limits: airfieldLimitsSchema,
    }),
  ),
});
type CardPlan = z.infer<typeof cardPlanSchema>;

export function cardPlanOf(revision: PlanRevision): CardPlan {
  return {
    revisionId: revision.revisionId,

    times: plannedTimesOf(revision),
    uses: airfieldUses(revision, flightTimesOf(revision, {}))
      .filter(isKeyAirfield)
      .map(({ airfield: { icao }, window, limits }) => ({ icao, window, limits })),
  };
}

// The same alerts as the briefing's
export function cardAlerts(
  { times, uses }: CardPlan,
  reports: WeatherReport[],
  entries: readonly Entry[],
  now: Instant,
): AirfieldAlerts[] {
  const { shiftMinutes } = shiftOf(times, timingOf(times, entries, now));
  return uses.map(({ icao, window, limits }) => {
    const reportOf = (type: WeatherReport['type']): WeatherReport | null =>
      reports.find((report) => report.icao === icao && report.type === type) ?? null;
    const checks = [
      checkMetar(reportOf('METAR'), limits),
      checkTaf(reportOf('TAF'), shiftWindow(window, shiftMinutes), limits),
    ];
    return { icao, alerts: checks.flatMap(({ alerts }) => alerts) };
  });
}
