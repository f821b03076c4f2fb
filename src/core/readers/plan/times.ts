import { addSeconds } from 'date-fns/addSeconds';

import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { attribute, first, textAt, type MaybeElement } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { instantOf, secondsOf } from '@/core/readers/files/xml-values';

type PlanTimes = FlightPlan['estimated'] & { stdUtc: Instant | null; staUtc: Instant | null };

// An instant under some names and a duration under others.
export function estimatedTime(parent: MaybeElement, name: string): string | null {
  return textAt(parent, `${name}/EstimatedTime/Value`);
}

export function secondsAfter(instant: Instant | null, seconds: number | null): Instant | null {
  return instant === null || seconds === null ? null : addSeconds(instant, seconds).toISOString();
}

// With their seconds, since waypoint times are added to them.
export function readTimes(plan: XmlElement): PlanTimes {
  const summary = first(plan, 'FlightPlanSummary');
  const instantAt = (name: string): Instant | null => instantOf(estimatedTime(summary, name));
  const secondsAt = (name: string): number | null => secondsOf(estimatedTime(summary, name));

  const stdUtc = instantOf(
    attribute(first(plan, 'M633SupplementaryHeader/Flight'), 'scheduledTimeOfDeparture'),
  );
  const taxiSeconds = (): number | null =>
    secondsAt('TaxiOutTime') ?? secondsOf(textAt(plan, 'FuelHeader/TaxiFuel/Duration/Value'));
  // Out and In are the blocks. Off and On are the runway.
  const offBlockUtc = instantAt('OutTime');
  const takeoffUtc = instantAt('OffTime') ?? secondsAfter(offBlockUtc ?? stdUtc, taxiSeconds());
  const landingUtc = instantAt('OnTime') ?? secondsAfter(takeoffUtc, secondsAt('FlightTime'));
  const onBlockUtc = instantAt('InTime') ?? secondsAfter(landingUtc, secondsAt('TaxiInTime'));
  const staUtc = instantOf(textAt(summary, 'ScheduledTimeOfArrival'));
  return { stdUtc, staUtc, offBlockUtc, takeoffUtc, landingUtc, onBlockUtc };
}
