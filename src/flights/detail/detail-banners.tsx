import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  useChangesFromLastUpdate,
  useChangesSinceSignOff,
  type ChangesSince,
} from '@/briefing/changes/use-changes';
import { Banner } from '@/components/banner';
import { useToasts } from '@/components/toasts';
import { isOld, oldestFetch } from '@/core/aviation/briefing/parts';
import { formatCount } from '@/core/aviation/figures';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatAge } from '@/core/aviation/time-format';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus, useEarlierSnapshot } from '@/store/hooks/use-briefing';
import { useNewPlanNotice, useOpenFlight } from '@/store/hooks/use-open-flight';

export function DetailBanners(): ReactNode {
  const { flight, state, isReassigned, upload } = useOpenFlight();
  const reopening = flight.reopenings.at(-1);

  return (
    <>
      {upload === 'failed' && (
        <Banner
          tone="warning"
          message="An upload failed. Retry in Settings."
          onPress={() => router.dismissTo('/settings')}
        />
      )}
      {state !== 'closed' && (
        <>
          {flight.isCancelled && (
            <Banner tone="caution" icon="slash" message="Operations cancelled this flight" />
          )}
          {isReassigned && (
            <Banner tone="caution" icon="user-x" message="You are no longer on this flight’s crew" />
          )}
          {reopening && <Banner icon="unlock" message={`Reopened by operations: ${reopening.reason}`} />}
          <NewPlanBanner />
          <ChangeBanners />
          <OldDataBanner />
        </>
      )}
    </>
  );
}

function NewPlanBanner(): ReactNode {
  const { runOrToast } = useToasts();
  const openFlight = useOpenFlight();
  const { flight, revision } = openFlight;
  const { isNew, dismiss } = useNewPlanNotice(openFlight);
  const { plan } = revision;

  function review(): void {
    router.navigate(`/flights/${flight.id}/plan`);
    void runOrToast(dismiss);
  }

  if (!isNew) return null;
  return (
    <Banner
      tone="caution"
      icon="file-text"
      message={plan.ofpNumber ? `New flight plan: ${planName(plan)}` : 'New flight plan'}
      onPress={review}
    />
  );
}

function ChangeBanners(): ReactNode {
  const { flight } = useOpenFlight();
  const sinceSignOff = useChangesSinceSignOff();
  const fromUpdate = useChangesFromLastUpdate();
  const isUpdateSeen = useEarlierSnapshot().snapshot?.isSeen;

  function open(since: ChangesSince): void {
    router.navigate(`/flights/${flight.id}/changes?since=${since}`);
  }

  return (
    <>
      {sinceSignOff?.hasChanged && (
        <Banner tone="caution" message="Data changed since sign-off" onPress={() => open('signOff')} />
      )}
      {fromUpdate?.hasChanged && !isUpdateSeen && (
        <Banner
          message={`The last update changed ${formatCount(fromUpdate.items.length, 'item')}`}
          onPress={() => open('update')}
        />
      )}
    </>
  );
}

function OldDataBanner(): ReactNode {
  const { parts } = useBriefingStatus(useOpenFlight().flight.id);
  const now = useNow();
  const oldest = oldestFetch(parts);

  if (!oldest || !isOld(oldest, now)) return null;
  return <Banner tone="caution" icon="clock" message={`Old data: fetched ${formatAge(oldest, now)}`} />;
}
