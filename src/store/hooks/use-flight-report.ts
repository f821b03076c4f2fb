import { flightReport } from '@/core/records/report/flight-report';
import type { FlightReport } from '@/core/records/report/report-types';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { usePilot } from '@/store/hooks/use-pilot';

// The open flight's report, on the plans that this pilot flies
export function useFlightReport(): FlightReport {
  const { flight, revisions, allEntries } = useOpenFlight();
  const pilot = usePilot();
  return flightReport({ flight, revisions, entries: allEntries, pilotId: pilot.id });
}
