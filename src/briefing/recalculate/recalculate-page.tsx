import type { ReactNode } from 'react';

import { EstimatesCard } from '@/briefing/recalculate/estimates-card';
import { LoadResult } from '@/briefing/recalculate/load-result';
import { RecalculationForm } from '@/briefing/recalculate/recalculation-form';
import { SavedRecalculations } from '@/briefing/recalculate/saved-recalculations';
import { useCurrentLoad } from '@/briefing/recalculate/use-current-load';
import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { Banner } from '@/components/banner';
import { PageFrame } from '@/components/page-frame';
import { ScrollBody } from '@/components/scroll-body';
import { SectionLabel } from '@/components/section-label';
import { formatMass } from '@/core/aviation/mass';
import { planName } from '@/core/aviation/plan/plan-wording';
import type { FlightStatus } from '@/store/flight-status';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

export function RecalculatePage(): ReactNode {
  const { revision, isReadOnly } = useOpenFlight();
  const hasSigned = useOwnSignOff() !== null;
  const subtitle = `${planName(revision.plan)} · trip fuel ${formatMass(revision.plan.tripFuelKg, revision.plan.massUnit)}`;

  return (
    <PageFrame isBare title="Recalculate" subtitle={subtitle}>
      {isReadOnly || hasSigned ? <ReadOnlyLoad /> : <RecalculationForm />}
    </PageFrame>
  );
}

function whyReadOnly({ state, isReassigned }: FlightStatus): string {
  if (state === 'closed') return 'Read-only: this flight is closed.';
  if (isReassigned) return 'Read-only: you are no longer on this flight’s crew.';
  return 'Read-only since you signed off. For a late change, use Trip › Summary.';
}

function ReadOnlyLoad(): ReactNode {
  const openFlight = useOpenFlight();
  const { figures, saved } = useCurrentLoad();

  return (
    <ScrollBody>
      <Banner tone="quiet" icon="lock" message={whyReadOnly(openFlight)} />
      <SectionLabel>{saved.length > 0 ? 'Latest recalculation' : 'As planned'}</SectionLabel>
      <LoadResult figures={figures} plan={openFlight.revision.plan} />
      <EstimatesCard figures={figures} plan={openFlight.revision.plan} />
      <SavedRecalculations />
    </ScrollBody>
  );
}
