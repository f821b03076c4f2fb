import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AttentionItem, Change } from '@/aviation/review/review-types';
import { usePageOpener } from '@/briefing/use-page-opener';
import { AppText } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Tappable } from '@/components/tappable';
import type { Tone } from '@/theme/tones';

export type ListedFinding = AttentionItem | Change;

const LOOKS: Record<ListedFinding['level'], { tone: Tone; icon: IconName; word: string }> = {
  warning: { tone: 'warning', icon: 'alert-octagon', word: 'Warning' },
  caution: { tone: 'caution', icon: 'alert-triangle', word: 'Caution' },
  unknown: { tone: 'quiet', icon: 'help-circle', word: 'Not known' },
  info: { tone: 'quiet', icon: 'info', word: 'Information' },
};

// A brief row cuts its detail to one line. Its title is never cut.
export function FindingRow({ finding, isBrief }: { finding: ListedFinding; isBrief?: boolean }): ReactNode {
  const { openSource } = usePageOpener();
  const { tone, icon, word } = LOOKS[finding.level];

  return (
    <Tappable
      aria-label={[word, finding.title, finding.detail].filter(Boolean).join(', ')}
      className="min-h-control flex-row items-center gap-3 py-2.5"
      onPress={() => openSource(finding.source)}
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <AppText variant="label">{finding.title}</AppText>
        {finding.detail ? (
          <AppText variant="small" tone="quiet" numberOfLines={isBrief ? 1 : 3}>
            {finding.detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-right" tone="quiet" />
    </Tappable>
  );
}
