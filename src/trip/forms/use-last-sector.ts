import { minutesInDay } from 'date-fns/constants';

import { minutesAfter, type Instant } from '@/core/aviation/time';
import { tripLogOf } from '@/core/records/trip/trip-log';
import { usePilotStores } from '@/store/hooks/contexts';
import { useFlightStatuses } from '@/store/hooks/use-flight-list';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { entriesOfFlight } from '@/sync/record';

// After longer, the aircraft has surely flown or been worked on since.
const MAX_DAYS_BEFORE = 3;

type LastSector = { flightNumber: string; onBlockUtc: Instant; fobOnBlockKg: number };

// This pilot's last flight on the open flight's aircraft, if it ended here with its fuel recorded
export function useLastSector(): LastSector | null {
  const stores = usePilotStores();
  const { header, revision } = useOpenFlight();
  const { registration } = revision.plan;
  const earliestUtc = minutesAfter(header.etdUtc, -MAX_DAYS_BEFORE * minutesInDay);

  const last = useFlightStatuses(false)
    .filter(
      ({ flight, isReassigned, header: { etdUtc } }) =>
        !flight.isCancelled && !isReassigned && etdUtc >= earliestUtc && etdUtc < header.etdUtc,
    )
    .findLast(
      ({ flight, revisionId }) => stores.plans.get(flight.id, revisionId)?.plan.registration === registration,
    );
  if (!last || !registration) return null;

  const { arrivalIcao, onBlockUtc, fobOnBlockKg } = tripLogOf(entriesOfFlight(stores, last.flight));
  if ((arrivalIcao ?? last.header.destIcao) !== header.depIcao || !onBlockUtc || fobOnBlockKg === null)
    return null;
  return { flightNumber: last.header.flightNumber, onBlockUtc, fobOnBlockKg };
}
