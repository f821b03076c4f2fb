import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWhatIfDelay } from '@/briefing/late/what-if-delay';
import { useShownReview } from '@/briefing/use-review';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { formatMinutes } from '@/core/aviation/time-format';
import { describeOverdue, formatTimeFrom } from '@/core/review/review-wording';
import { useNow } from '@/store/hooks/use-app';

// The app's only solid banner, so a supposed delay is never taken for the real briefing.
export function WhatIfBar(): ReactNode {
  const { times } = useShownReview();
  const now = useNow();
  const { minutes, choose } = useWhatIfDelay();
  if (times.basis === 'overdue') {
    return (
      <View className="pt-1">
        <Banner icon="clock" message={describeOverdue(times)} />
      </View>
    );
  }
  if (times.basis !== 'delay') return null;

  return (
    <View className="mt-1 flex-row items-center gap-3 rounded-button bg-action pl-3">
      <Icon name="clock" tone="inverse" />
      <View className="flex-1 py-1.5">
        <AppText variant="label" tone="inverse">
          As if {formatMinutes(minutes)} late
        </AppText>
        <AppText variant="caption" tone="inverse">
          Lands {formatTimeFrom(times.landingUtc, now)} · nothing is saved
        </AppText>
      </View>
      <Tappable
        aria-label="Back to planned times"
        className="h-control w-control items-center justify-center"
        onPress={() => choose(0)}
      >
        <Icon name="x" tone="inverse" />
      </Tappable>
    </View>
  );
}
