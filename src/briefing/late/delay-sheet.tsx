import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWhatIfDelay } from '@/briefing/late/what-if-delay';
import { useReview } from '@/briefing/use-review';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Tappable } from '@/components/tappable';
import { minutesAfter } from '@/core/aviation/time';
import { formatMinutes } from '@/core/aviation/time-format';
import { formatTimeFrom } from '@/core/review/review-wording';
import { useNow } from '@/store/hooks/use-app';
import { haptic } from '@/utils/haptics';

const DELAYS_IN_MINUTES = [30, 60, 90, 120, 180, 240, 360, 480, 720];

export function DelaySheet({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Sheet
      title="If we are late"
      detail="See forecasts and closures judged for a later departure. Nothing is saved."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Delay" className="gap-2">
        {chunk(DELAYS_IN_MINUTES, 3).map((row) => (
          <View key={row[0]} className="flex-row gap-2">
            {row.map((minutes) => (
              <DelayChoice key={minutes} furtherMinutes={minutes} onChosen={onClose} />
            ))}
          </View>
        ))}
      </View>
      <Button variant="outlined" label="Cancel" onPress={onClose} />
    </Sheet>
  );
}

// A flight that is already late is offered delays on top of that.
function DelayChoice({
  furtherMinutes,
  onChosen,
}: {
  furtherMinutes: number;
  onChosen: () => void;
}): ReactNode {
  const delay = useWhatIfDelay();
  const { landingUtc, shiftMinutes } = useReview().times;
  const minutes = shiftMinutes + furtherMinutes;
  const landing = `lands ${formatTimeFrom(minutesAfter(landingUtc, furtherMinutes), useNow())}`;
  const isChosen = delay.minutes === minutes;

  return (
    <Tappable
      grows
      role="radio"
      aria-label={`${formatMinutes(minutes)} late, ${landing}`}
      aria-checked={isChosen}
      className={`min-h-control items-center justify-center rounded-button py-2 ${isChosen ? 'bg-action' : 'bg-well'}`}
      onPress={() => {
        haptic('choice');
        delay.choose(minutes);
        onChosen();
      }}
    >
      <AppText variant="strong" tone={isChosen ? 'inverse' : 'plain'}>
        {formatMinutes(minutes)}
      </AppText>
      <AppText variant="caption" tone={isChosen ? 'inverse' : 'quiet'} className="text-center">
        {landing}
      </AppText>
    </Tappable>
  );
}
