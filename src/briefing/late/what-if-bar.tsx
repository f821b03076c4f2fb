import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWhatIfDelay } from '@/briefing/late/what-if-delay';
import { useShownReview } from '@/briefing/use-review';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { formatMinutes, formatTime } from '@/core/aviation/time-format';

// The app's only solid banner, so a supposed delay is never taken for the real briefing.
export function WhatIfBar(): ReactNode {
  const { basis, landingUtc } = useShownReview().times;
  const { minutes, choose } = useWhatIfDelay();
  if (basis !== 'delay') return null;

  return (
    <View className="flex-row items-center gap-3 rounded-button bg-action pl-3">
      <Icon name="clock" tone="inverse" />
      <View className="flex-1 py-1.5">
        <AppText variant="label" tone="inverse">
          As if {formatMinutes(minutes)} late
        </AppText>
        <AppText variant="caption" tone="inverse">
          Lands {formatTime(landingUtc)} · nothing is saved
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
