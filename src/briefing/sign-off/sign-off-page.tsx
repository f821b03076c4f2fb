import type { ReactNode } from 'react';

import { useChangesSinceSignOff } from '@/briefing/changes/use-changes';
import { BasisCard } from '@/briefing/sign-off/basis-card';
import { SignOffForm } from '@/briefing/sign-off/sign-off-form';
import { useOwnSignOff } from '@/briefing/sign-off/use-sign-off';
import { usePageOpener } from '@/briefing/use-page-opener';
import { Banner } from '@/components/banner';
import { RowsCard } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { PageFrame } from '@/components/page-frame';
import { SectionLabel } from '@/components/section-label';
import { BlankState } from '@/components/states';
import { formatDayAndTime, formatFullInstant } from '@/core/aviation/time-format';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { crewSignOffs } from '@/core/records/flight/sign-off';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { usePilot } from '@/store/hooks/use-pilot';

export function SignOffPage(): ReactNode {
  const { header, state, revisionId } = useOpenFlight();
  const own = useOwnSignOff();
  // A plan that arrives while the form is open clears its tick.
  if (!own && state !== 'closed') return <SignOffForm key={revisionId} />;

  return (
    <PageFrame title="Sign off" subtitle={`${header.flightNumber} · read-only`}>
      {own ? (
        <Receipt signOff={own} />
      ) : (
        <BlankState
          icon="lock"
          tone="quiet"
          title="You did not sign this briefing"
          detail="The flight is closed."
        />
      )}
      <OtherSignOffs />
    </PageFrame>
  );
}

function Receipt({ signOff }: { signOff: EntryOf<'signOff'> }): ReactNode {
  const hasChanged = useChangesSinceSignOff()?.hasChanged;
  const isClosed = useOpenFlight().state === 'closed';
  const { openPage } = usePageOpener();

  return (
    <>
      {hasChanged && !isClosed && (
        <Banner
          tone="caution"
          message="Data changed since sign-off"
          onPress={() => openPage('changes', { since: 'signOff' })}
        />
      )}
      <BlankState
        icon="check"
        tone="good"
        title={`Signed ${formatFullInstant(signOff.madeUtc)}`}
        detail={`${signOff.name} · ${signOff.crewRole}`}
      />
      <SectionLabel>What you signed</SectionLabel>
      <BasisCard basis={signOff} />
    </>
  );
}

function OtherSignOffs(): ReactNode {
  const { entries, revisionId } = useOpenFlight();
  const pilot = usePilot();
  const others = crewSignOffs(entries, revisionId).filter(({ ownerId }) => ownerId !== pilot.id);
  if (others.length === 0) return null;

  return (
    <>
      <SectionLabel>Rest of the crew</SectionLabel>
      <RowsCard>
        {others.map(({ id, name, crewRole, madeUtc }) => (
          <ListRow
            key={id}
            icon="check"
            iconTone="good"
            title={name}
            detail={`${crewRole} · signed ${formatDayAndTime(madeUtc)}`}
          />
        ))}
      </RowsCard>
    </>
  );
}
