import { compact, groupBy, partition } from 'es-toolkit';

import type { FlightHit } from '@/core/api/ops-day-calls';
import { formatCount, orBlank } from '@/core/aviation/figures';
import { formatBareMassDifference, formatMass } from '@/core/aviation/mass';
import type { FlightHeader } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { TIME_FIELDS, TIME_LABELS } from '@/core/records/entries/trip-bodies';
import { describeState } from '@/core/records/report/report-wording';
import { hasLanded, isOnStand } from '@/core/records/trip/trip-log';
import { formatTimeFrom } from '@/core/review/review-wording';

import { oneLine } from '../output/terminal';
import type { JudgedFlight } from './judge-day';

// A flight's state is that of its furthest pilot, so "Signed off" alone would hide the other.
export function describeProgress(flight: JudgedFlight): string {
  const { state, isCancelled, crew, times } = flight;
  if (isCancelled) return isOnStand(times) ? 'Cancelled' : describeState(flight);
  if (state === 'signedOff')
    return `Signed by ${crew.filter(({ signedUtc }) => signedUtc).length} of ${crew.length}`;
  return state === 'assigned' && crew.length === 0 ? 'No crew' : describeState(flight);
}

// "CK101 10:00Z"
export function flightAndTime(
  { flightNumber, etdUtc }: Pick<FlightHeader, 'flightNumber' | 'etdUtc'>,
  now: Instant,
): string {
  return `${flightNumber} ${formatTimeFrom(etdUtc, now)}`;
}

// "12,800 kg (+600)", against the plan
export function orderedFuel({ fuelOrder, massUnit }: JudgedFlight): string | null {
  if (!fuelOrder) return null;
  const { blockFuelKg, extraKg, isForCurrentPlan } = fuelOrder;
  const remark = isForCurrentPlan ? extraKg && formatBareMassDifference(extraKg, massUnit) : 'old plan';
  return `${formatMass(blockFuelKg, massUnit)}${remark ? ` (${remark})` : ''}`;
}

// Oldest first, ending with the last waypoint of a flight that is still in the air
export function recordedTimes({ times, lastWaypoint: point, massUnit }: JudgedFlight): string[] {
  const logged = TIME_FIELDS.map(
    (field) => times[field] && `${TIME_LABELS[field]} ${formatTime(times[field])}`,
  );
  const position =
    point &&
    compact([
      point.ident,
      orBlank(point.ataUtc, formatTime),
      point.fobKg !== null && formatMass(point.fobKg, massUnit),
    ]);
  return compact([...logged, !hasLanded(times) && position?.join(' ')]);
}

// A line for each warning, with the flights that have left or are signed first
export function describeHits(hits: FlightHit[]): string[] {
  return Object.entries(groupBy(hits, ({ warning }) => warning)).map(([warning, flights]) => {
    const [left, waiting] = partition(flights, ({ hasLeft }) => hasLeft);
    const [signed, unsigned] = partition(waiting, ({ isSigned }) => isSigned);
    const lists = Object.entries({
      'Already left': left,
      'Already signed': signed,
      'Not yet signed': unsigned,
    })
      .filter(([, listed]) => listed.length > 0)
      .map(
        ([label, listed]) =>
          `${label}: ${listed.map(({ flightNumber, etdUtc }) => `${flightNumber} ${formatDayAndTime(etdUtc)}`).join(', ')}.`,
      );
    return oneLine(`${warning} hits ${formatCount(flights.length, 'open flight')}. ${lists.join(' ')}`);
  });
}
