import type { ReactNode } from 'react';

import { usePlanChanges } from '@/briefing/changes/use-changes';
import { FindingRow } from '@/briefing/finding-row';
import { RowsCard } from '@/components/card';
import { SectionLabel } from '@/components/section-label';

export function PlanChangesCard(): ReactNode {
  const changes = usePlanChanges();
  if (changes.length === 0) return null;
  return (
    <>
      <SectionLabel>What changed in the plan</SectionLabel>
      <RowsCard>
        {changes.map((change) => (
          <FindingRow key={change.key} isAtSource finding={change} />
        ))}
      </RowsCard>
    </>
  );
}
