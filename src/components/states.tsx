import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button, type ButtonProps } from '@/components/button';
import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { useColours } from '@/theme/scheme';
import type { Tone } from '@/theme/tones';

type BlankStateProps = { icon: IconName; title: string; detail?: string; tone?: Tone; action?: ButtonProps };

export function BlankState({ icon, title, detail, tone, action }: BlankStateProps): ReactNode {
  return (
    <Card className="gap-4 p-6">
      <View className="items-center gap-1">
        <IconTile isLarge icon={icon} tone={tone} />
        <AppText variant="strong" className="pt-3 text-center">
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" tone="quiet" className="text-center">
            {detail}
          </AppText>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </Card>
  );
}

type FailedStateProps = { title: string; detail?: string; onRetry?: () => void };

export function FailedState({ title, detail, onRetry }: FailedStateProps): ReactNode {
  return (
    <BlankState
      icon="alert-octagon"
      tone="warning"
      title={title}
      detail={detail}
      action={onRetry && { label: 'Try again', variant: 'soft', onPress: onRetry }}
    />
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View accessible aria-busy className="items-center gap-3 py-12">
      <ActivityIndicator size="large" color={useColours().action} />
      <AppText tone="quiet">{label}</AppText>
    </View>
  );
}
