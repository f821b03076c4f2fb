import type { ReactNode } from 'react';

import { LoadResult } from '@/briefing/recalculate/load-result';
import { RecalculationForm } from '@/briefing/recalculate/recalculation-form';
import { SavedRecalculations } from '@/briefing/recalculate/saved-recalculations';
import { useCurrentLoad } from '@/briefing/recalculate/use-current-load';
import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { Banner } from '@/components/banner';
import { Footnote } from '@/components/footnote';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { TRIP_FUEL_CAVEAT } from '@/core/aviation/fuel/fuel-wording';
import { formatMass } from '@/core/aviation/mass';
import { planName } from '@/core/aviation/plan/plan-wording';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function RecalculatePage(): ReactNode {
  const { revision, state } = useOpenFlight();
  const isReadOnly = useOwnSignOff() !== null || state === 'closed';
  const subtitle = `${planName(revision.plan)} · trip fuel ${formatMass(revision.plan.tripFuelKg)}`;

  return (
    <PageFrame isBare title="Recalculate" subtitle={subtitle}>
      {isReadOnly ? <ReadOnlyLoad /> : <RecalculationForm />}
    </PageFrame>
  );
}

function ReadOnlyLoad(): ReactNode {
  const { revision, state } = useOpenFlight();
  const { figures, saved } = useCurrentLoad();
  const why =
    state === 'closed'
      ? 'Read-only: this flight is closed.'
      : 'Read-only since you signed off. For a late change, use Trip › Summary.';

  return (
    <ScrollBody>
      <Banner tone="quiet" icon="lock" message={why} />
      <SectionLabel>{saved.length > 0 ? 'Latest recalculation' : 'As planned'}</SectionLabel>
      <LoadResult figures={figures} plan={revision.plan} />
      {saved.length > 0 && <Footnote>{TRIP_FUEL_CAVEAT}</Footnote>}
      <SavedRecalculations />
    </ScrollBody>
  );
}
