import type { ReactNode } from 'react';
import { View } from 'react-native';

import { feedName } from '@/aviation/briefing/held-wording';
import { isWorstHazard } from '@/aviation/notices/hazard';
import type { Notice, Sigmet } from '@/aviation/notices/notice-schema';
import type { RankedNotice } from '@/aviation/notices/rank-notices';
import { describeValidity } from '@/aviation/notices/validity';
import { alertOfNotice } from '@/aviation/review/wording';
import { RunwayThirds } from '@/briefing/notices/runway-thirds';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Pill } from '@/components/pill';

const ALERT_ICONS = { warning: 'alert-octagon', caution: 'alert-triangle' } as const;

type Highlight = { isHighlighted: boolean };

export function NoticeCard({ ranked, isHighlighted }: { ranked: RankedNotice } & Highlight): ReactNode {
  const { notice, label, whyNotInForce } = ranked;

  return (
    <MessageCard
      message={notice}
      label={label}
      name={[feedName(notice.type), notice.number].filter(Boolean).join(' ')}
      alert={whyNotInForce ? null : alertOfNotice(ranked)}
      isHighlighted={isHighlighted}
    >
      {whyNotInForce !== null && <Pill icon="clock" label={whyNotInForce} />}
      <RunwayThirds notice={notice} />
    </MessageCard>
  );
}

export function SigmetCard(props: { sigmet: Sigmet; isInForce: boolean } & Highlight): ReactNode {
  const { sigmet, isInForce, isHighlighted } = props;
  const alert = isWorstHazard(sigmet.hazard) ? 'warning' : 'caution';

  return (
    <MessageCard
      message={sigmet}
      label={sigmet.hazard}
      name="SIGMET"
      alert={isInForce ? alert : null}
      isHighlighted={isHighlighted}
    />
  );
}

type MessageCardProps = Highlight & {
  message: Notice | Sigmet;
  label: string;
  name: string;
  alert: keyof typeof ALERT_ICONS | null;
  children?: ReactNode;
};

function MessageCard({ message, label, name, alert, isHighlighted, children }: MessageCardProps): ReactNode {
  return (
    <Card isHighlighted={isHighlighted}>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          {alert && <Icon name={ALERT_ICONS[alert]} tone={alert} size={18} />}
          <AppText role="heading" variant="strong" tone={alert ?? 'plain'} className="flex-1">
            {label}
          </AppText>
        </View>
        <AppText variant="small" tone="quiet">
          {name} · {describeValidity(message)}
        </AppText>
      </View>
      {children}
      <AppText variant="mono">{message.text}</AppText>
    </Card>
  );
}
