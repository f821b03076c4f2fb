import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';

export function SumErrorsSheet({
  document,
  onClose,
}: {
  document: PlanDocument;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet
      title="This plan does not add up"
      detail={`${document.flight.flightNumber} is imported with its figures as written. Check them with dispatch.`}
      onClose={onClose}
    >
      {document.plan.sumFaults.map((error) => (
        <Banner key={error} tone="caution" message={error} />
      ))}
      <Button label="Understood" onPress={onClose} />
    </Sheet>
  );
}
