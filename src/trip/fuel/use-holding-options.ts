import type { FuelOutlook } from '@/core/records/trip/fuel-outlook';
import { holdingOptions, type HoldingOption } from '@/core/records/trip/holding-options';
import { hasLanded } from '@/core/records/trip/trip-log';
import { isAirborne } from '@/core/records/trip/trip-points';
import { useNow } from '@/store/hooks/use-app';
import { useOpenTrip } from '@/trip/use-open-trip';

// None once the flight is down, or while the only figures are those of a plan that the last check may contradict.
export function useHoldingOptions(outlook: FuelOutlook): HoldingOption[] {
  const { revision, entries, log } = useOpenTrip();
  const now = useNow();
  if (hasLanded(log) || outlook.needsNewCheck) return [];
  return holdingOptions(revision, outlook, isAirborne(entries) ? now : null);
}
