import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LEVEL_LOOKS } from '@/briefing/level-looks';
import { usePageOpener } from '@/briefing/use-page-opener';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import type { AttentionItem, Change } from '@/core/review/review-types';

export type ListedFinding = AttentionItem | Change;

export function FindingRow({ finding }: { finding: ListedFinding }): ReactNode {
  const { openLink } = usePageOpener();
  const { tone, icon, word } = LEVEL_LOOKS[finding.level];

  return (
    <Tappable
      aria-label={[word, finding.title, finding.detail].filter(Boolean).join(', ')}
      className="min-h-control flex-row items-center gap-3 py-2.5"
      onPress={() => openLink(finding.link)}
    >
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" tone={tone === 'warning' ? tone : 'plain'}>
          {finding.title}
        </AppText>
        {finding.detail ? (
          <AppText variant="caption" tone="quiet" numberOfLines={4}>
            {finding.detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Tappable>
  );
}
