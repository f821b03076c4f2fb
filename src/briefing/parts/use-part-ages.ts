import { describePartAges, type PartAges, type PartName } from '@/core/aviation/briefing/parts';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function usePartAges(names: readonly PartName[]): PartAges {
  const { parts } = useBriefingStatus(useOpenFlight().flight.id);
  return describePartAges(names, parts, useNow());
}
