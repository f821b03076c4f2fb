import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { minutesBetween, type Instant } from '@/core/aviation/time';
import { formatDayAndTime, formatTime } from '@/core/aviation/time-format';
import { useUpdateData } from '@/flights/use-update-data';
import { useNow } from '@/store/hooks/use-app';
import { useBriefingStatus } from '@/store/hooks/use-briefing';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import type { UpdateProgress } from '@/store/pilot-stores';
import { useColours } from '@/theme/scheme';

// Past this, a time alone could be taken for today's.
const DATED_AFTER_MINUTES = 12 * 60;

function describeLastUpdate(lastUpdatedUtc: Instant | null, now: Instant): string {
  if (!lastUpdatedUtc) return 'Not updated yet';
  const isLongAgo = minutesBetween(lastUpdatedUtc, now) > DATED_AFTER_MINUTES;
  return `Last ${isLongAgo ? formatDayAndTime(lastUpdatedUtc) : formatTime(lastUpdatedUtc)}`;
}

// The reports are the first step, and each chart file is one more.
function describeProgress({ done, total }: UpdateProgress): string {
  return total === 1 ? 'Getting reports' : `File ${Math.min(done, total - 1)} of ${total - 1}`;
}

export function UpdateDataButton(): ReactNode {
  const { flight } = useOpenFlight();
  const { lastUpdatedUtc } = useBriefingStatus(flight.id);
  const { progress, update } = useUpdateData(flight.id);
  const now = useNow();
  const colours = useColours();
  const status = progress ? describeProgress(progress) : describeLastUpdate(lastUpdatedUtc, now);

  return (
    <Tappable
      aria-label="Update data"
      aria-valuetext={status}
      aria-busy={progress !== null}
      disabled={progress !== null}
      className="min-h-control items-center justify-center rounded-button bg-action-wash px-2"
      onPress={update}
    >
      <AppText variant="label" tone="action" className={progress ? 'opacity-0' : ''}>
        Update data
      </AppText>
      {progress && (
        <View className="absolute top-2">
          <ActivityIndicator color={colours.action} />
        </View>
      )}
      <AppText variant="caption" tone="quiet">
        {status}
      </AppText>
    </Tappable>
  );
}
