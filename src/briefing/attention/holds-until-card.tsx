import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePageOpener } from '@/briefing/use-page-opener';
import { useShownReview } from '@/briefing/use-review';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { holdsUntil } from '@/core/review/holds-until';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// Never green and never ticked, since it is no verdict on the flight.
export function HoldsUntilCard(): ReactNode {
  const holds = holdsUntil(useShownReview());
  const { lastUpdatedUtc } = useBriefingStatus(useOpenFlight().flight.id);
  const { openLink } = usePageOpener();
  if (!holds || lastUpdatedUtc === null) return null;
  const { title, detail, link } = holds;

  return (
    <Card
      className="mt-3 flex-row items-center gap-3 px-4 py-2.5"
      onPress={link ? () => openLink(link) : undefined}
    >
      <Icon name="clock" tone="action" />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" tone="quiet">
          {detail}
        </AppText>
      </View>
      {link && <Icon name="chevron-right" tone="quiet" />}
    </Card>
  );
}
