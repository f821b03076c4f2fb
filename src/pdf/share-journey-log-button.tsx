import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { flightReport } from '@/core/records/report/flight-report';
import { makeJourneyLogPdf } from '@/pdf/make-pdf';
import { usePdfSharing } from '@/pdf/use-pdf-sharing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useServices } from '@/store/hooks/use-app';

export function ShareJourneyLogButton(): ReactNode {
  const { flight, revisions, entries } = useOpenFlight();
  const services = useServices();
  const { isMaking, share } = usePdfSharing(async () =>
    makeJourneyLogPdf(flightReport({ flight, revisions, entries }), services),
  );

  return (
    <Button variant="outlined" icon="share" label="Share journey log" isBusy={isMaking} onPress={share} />
  );
}
