import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LEVEL_LOOKS } from '@/briefing/level-looks';
import { usePageOpener } from '@/briefing/use-page-opener';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import type { AttentionItem, Change } from '@/core/review/review-types';

export type ListedFinding = AttentionItem | Change;

const ROW = 'min-h-control flex-row items-center gap-3 py-2.5';

type FindingRowProps = {
  finding: ListedFinding;
  // On the page that it would open
  isAtSource?: boolean;
};

export function FindingRow({ finding, isAtSource }: FindingRowProps): ReactNode {
  const { openLink } = usePageOpener();
  const { tone, icon, word } = LEVEL_LOOKS[finding.level];
  const spoken = [word, finding.title, finding.detail].filter(Boolean).join(', ');
  const content = (
    <>
      <Icon name={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        <AppText variant="label" tone={tone === 'warning' ? tone : 'plain'}>
          {finding.title}
        </AppText>
        {finding.detail ? (
          <AppText variant="caption" tone="quiet" numberOfLines={isAtSource ? undefined : 5}>
            {finding.detail}
          </AppText>
        ) : null}
      </View>
    </>
  );

  if (isAtSource)
    return (
      <View accessible aria-label={spoken} className={ROW}>
        {content}
      </View>
    );
  return (
    <Tappable aria-label={spoken} className={ROW} onPress={() => openLink(finding.link)}>
      {content}
      <Icon name="chevron-right" tone="quiet" />
    </Tappable>
  );
}
