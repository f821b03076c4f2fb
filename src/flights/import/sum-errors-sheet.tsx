import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';

export function SumFaultsSheet({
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
      {document.plan.sumFaults.map((fault) => (
        <Banner key={fault} tone="caution" message={fault} />
      ))}
      <Button label="Understood" onPress={onClose} />
    </Sheet>
  );
}
