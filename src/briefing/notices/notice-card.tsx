import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEVEL_LOOKS } from '@/briefing/level-looks';
import type { ListedNotice } from '@/briefing/notices/notice-rows';
import { RunwayThirds } from '@/briefing/notices/runway-thirds';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { describeValidity } from '@/core/aviation/notices/validity';

type NoticeCardProps = { listed: ListedNotice; isHighlighted: boolean };

export function NoticeCard({ listed, isHighlighted }: NoticeCardProps): ReactNode {
  const { message, label, name, alert, whyNotInForce } = listed;

  return (
    <Card isHighlighted={isHighlighted}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          {alert && <Icon name={LEVEL_LOOKS[alert].icon} tone={alert} size={18} />}
          <AppText role="heading" variant="strong" tone={alert ?? 'plain'} className="flex-1">
            {label}
          </AppText>
        </View>
        <View className="flex-row flex-wrap gap-x-3">
          <AppText variant="caption" tone="quiet">
            {name}
          </AppText>
          <AppText variant="caption" tone="quiet">
            {describeValidity(message)}
          </AppText>
        </View>
      </View>
      {whyNotInForce !== null && <Pill icon="clock" label={whyNotInForce} />}
      {'location' in message && <RunwayThirds notice={message} />}
      <AppText variant="mono">{message.text}</AppText>
    </Card>
  );
}
