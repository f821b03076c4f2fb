import { compact, flow } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import {
  useChangesFromLastUpdate,
  useChangesSinceSignOff,
  type ChangesSince,
} from '@/briefing/changes/use-changes';
import { Banner, type BannerProps } from '@/components/banner';
import { Button } from '@/components/button';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { useToasts } from '@/components/toasts';
import { isOld, oldestFetch } from '@/core/aviation/briefing/parts';
import { formatCount } from '@/core/aviation/figures';
import { planName } from '@/core/aviation/plan/plan-wording';
import { formatAge } from '@/core/aviation/time-format';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus, useEarlierSnapshot, useIsReadyOffline } from '@/store/hooks/use-briefing';
import { useNewPlanNotice, useOpenFlight } from '@/store/hooks/use-open-flight';

type DetailBannersProps = { showsReadiness: boolean };

const FAILED_UPLOAD: BannerProps = {
  tone: 'warning',
  message: 'An upload failed. Retry in Settings.',
  onPress: () => router.dismissTo('/settings'),
};

function useNewPlanBanner(): BannerProps | false {
  const { runOrToast } = useToasts();
  const openFlight = useOpenFlight();
  const { flight, revision } = openFlight;
  const { isNew, dismiss } = useNewPlanNotice(openFlight);
  const { plan } = revision;

  function review(): void {
    router.navigate(`/flights/${flight.id}/plan`);
    void runOrToast(dismiss);
  }

  const message = plan.ofpNumber ? `New flight plan: ${planName(plan)}` : 'New flight plan';
  return isNew && { tone: 'caution', icon: 'file-text', message, onPress: review };
}

// Worst first
function useBanners(): BannerProps[] {
  const { flight, isReassigned, upload } = useOpenFlight();
  const newPlan = useNewPlanBanner();
  const sinceSignOff = useChangesSinceSignOff();
  const fromUpdate = useChangesFromLastUpdate();
  const isUpdateSeen = useEarlierSnapshot().snapshot?.isSeen;
  const oldest = oldestFetch(useBriefingStatus(flight.id).parts);
  const now = useNow();
  const reopening = flight.reopenings.at(-1);

  const openChanges = (since: ChangesSince): void =>
    router.navigate(`/flights/${flight.id}/changes?since=${since}`);

  return compact<BannerProps | false | null | undefined>([
    upload === 'failed' && FAILED_UPLOAD,
    flight.isCancelled && { tone: 'caution', icon: 'slash', message: 'Operations cancelled this flight' },
    isReassigned && { tone: 'caution', icon: 'user-x', message: 'You are no longer on this flight’s crew' },
    newPlan,
    sinceSignOff?.hasChanged && {
      tone: 'caution',
      message: 'Data changed since sign-off',
      onPress: () => openChanges('signOff'),
    },
    oldest !== null &&
      isOld(oldest, now) && {
        tone: 'caution',
        icon: 'clock',
        message: `Old data: fetched ${formatAge(oldest, now)}`,
      },
    reopening && { icon: 'unlock', message: `Reopened by operations: ${reopening.reason}` },
    fromUpdate?.hasChanged &&
      !isUpdateSeen && {
        message: `The last update changed ${formatCount(fromUpdate.items.length, 'item')}`,
        onPress: () => openChanges('update'),
      },
  ]);
}

// The worst has the line, and a count beside it opens them all.
function BannerLine({ showsReadiness }: DetailBannersProps): ReactNode {
  const banners = useBanners();
  const isReadyOffline = useIsReadyOffline();
  const [isOpen, setIsOpen] = useState(false);
  const [worst, ...others] = banners;
  if (!worst) return showsReadiness && isReadyOffline && <Pill icon="download" label="Ready offline" />;

  const close = (): void => setIsOpen(false);
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <Banner {...worst} />
      </View>
      {others.length > 0 && (
        <Button
          isCompact
          variant="soft"
          label={`+${others.length}`}
          spokenLabel={formatCount(others.length, 'more message')}
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title="About this flight" onClose={close}>
          <View className="gap-2">
            {banners.map(({ onPress, ...banner }) => (
              <Banner key={banner.message} {...banner} onPress={onPress && flow(close, onPress)} />
            ))}
          </View>
          <Button variant="outlined" label="Done" onPress={close} />
        </Sheet>
      )}
    </View>
  );
}

export function DetailBanners(props: DetailBannersProps): ReactNode {
  const { state, upload } = useOpenFlight();
  if (state !== 'closed') return <BannerLine {...props} />;
  return upload === 'failed' && <Banner {...FAILED_UPLOAD} />;
}
