import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';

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
      detail={`${document.header.flightNumber} is imported with its figures as written. Check them with dispatch.`}
      onClose={onClose}
    >
      {describeSumErrors(document.plan).map((error) => (
        <Banner key={error} tone="caution" message={error} />
      ))}
      <Button label="Understood" onPress={onClose} />
    </Sheet>
  );
}
