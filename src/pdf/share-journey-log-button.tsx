import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { makeJourneyLogPdf } from '@/pdf/make-pdf';
import { usePdfSharing } from '@/pdf/use-pdf-sharing';
import { useServices } from '@/store/hooks/use-app';
import { useFlightReport } from '@/store/hooks/use-flight-report';

export function ShareJourneyLogButton(): ReactNode {
  const report = useFlightReport();
  const services = useServices();
  const { isMaking, share } = usePdfSharing(async () => makeJourneyLogPdf(report, services));

  return (
    <Button variant="outlined" icon="share" label="Share journey log" isBusy={isMaking} onPress={share} />
  );
}
