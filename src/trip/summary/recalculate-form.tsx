import type { ReactNode } from 'react';

import { RecalculationForm } from '@/briefing/recalculate/recalculation-form';
import { PageFrame } from '@/components/page-frame';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// The briefing's form, which here still works after sign-off.
export function RecalculateForm(): ReactNode {
  const { header } = useOpenFlight();

  return (
    <PageFrame isBare isModal title="Recalculate" subtitle={header.flightNumber}>
      <RecalculationForm closesOnSave />
    </PageFrame>
  );
}
