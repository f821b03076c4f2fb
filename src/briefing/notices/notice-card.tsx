import { useRecyclingState } from '@shopify/flash-list';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LEVEL_LOOKS } from '@/briefing/level-looks';
import type { ListedNotice } from '@/briefing/notices/notice-rows';
import { RunwayThirds } from '@/briefing/notices/runway-thirds';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';
import { Tappable } from '@/components/tappable';
import { bodyOf, isTable, reflow } from '@/core/aviation/notices/notice-body';
import { describeValidity } from '@/core/aviation/notices/validity';

type NoticeCardProps = { listed: ListedNotice; isHighlighted: boolean };

export function NoticeCard({ listed, isHighlighted }: NoticeCardProps): ReactNode {
  const { message, label, name, alert, whyNotInForce, relevance, mark } = listed;
  const [isUnfolded, setIsUnfolded] = useRecyclingState(false, [message.id]);
  const [isWhole, setIsWhole] = useRecyclingState(false, [message.id]);
  const notice = 'location' in message ? message : null;
  if (mark === 'folded' && !isUnfolded)
    return <FoldedCard listed={listed} onPress={() => setIsUnfolded(true)} />;

  return (
    <Card isHighlighted={isHighlighted} className="gap-2 px-4 pb-1 pt-4">
      <View className="flex-row items-center gap-2">
        {alert && <Icon name={LEVEL_LOOKS[alert].icon} tone={alert} size={18} />}
        <AppText role="heading" variant="strong" tone={alert ?? 'plain'} className="flex-1">
          {label}
        </AppText>
        {mark && (mark === 'new' ? <Pill tone="action" label="New" /> : <Pill label="Signed for" />)}
      </View>
      {relevance !== null && <AppText variant="label">{relevance}</AppText>}
      <NoticeText text={notice?.type.endsWith('NOTAM') ? bodyOf(notice.text) : message.text} />
      {notice && <RunwayThirds notice={notice} />}
      {whyNotInForce !== null && <Pill icon="clock" label={whyNotInForce} />}
      <AppText variant="caption" tone="quiet">
        {compact([describeValidity(message), notice?.schedule]).join(' · ')}
      </AppText>
      <View className="border-t border-rule">
        <Tappable
          aria-label={`Whole message, ${name}`}
          aria-expanded={isWhole}
          className="min-h-target flex-row items-center gap-1"
          onPress={() => setIsWhole(!isWhole)}
        >
          <AppText variant="caption" tone="quiet" className="flex-1">
            {name}
          </AppText>
          <AppText variant="caption" tone="action">
            Whole message
          </AppText>
          <Icon name={isWhole ? 'chevron-up' : 'chevron-down'} tone="action" size={16} />
        </Tappable>
        {isWhole && (
          <AppText selectable variant="mono" className="pb-3">
            {message.text}
          </AppText>
        )}
      </View>
    </Card>
  );
}

function FoldedCard({
  listed: { label, name },
  onPress,
}: {
  listed: ListedNotice;
  onPress: () => void;
}): ReactNode {
  return (
    <Card
      aria-label={`${label}, ${name}, signed for`}
      aria-expanded={false}
      className="min-h-target flex-row items-center gap-2 px-4 py-2"
      onPress={onPress}
    >
      <AppText variant="small" className="flex-1">
        {label}
      </AppText>
      <AppText variant="caption" tone="quiet">
        Signed for
      </AppText>
      <Icon name="chevron-down" tone="quiet" size={16} />
    </Card>
  );
}

// A table keeps its lines and scrolls sideways.
function NoticeText({ text }: { text: string }): ReactNode {
  if (!isTable(text)) return <AppText variant="mono">{reflow(text)}</AppText>;
  return (
    <ScrollView horizontal persistentScrollbar>
      <AppText variant="mono">{text}</AppText>
    </ScrollView>
  );
}
