import { useState, type ReactNode } from 'react';

import { DelaySheet } from '@/briefing/late/delay-sheet';
import { useReview } from '@/briefing/use-review';
import { Button } from '@/components/button';
import { Pill } from '@/components/pill';
import { formatTime } from '@/core/aviation/time-format';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

// Once an actual time is recorded there is nothing to suppose, so it names that time instead.
export function WhatIfButton(): ReactNode {
  const { basis, offBlockUtc, takeoffUtc } = useReview().times;
  const { state } = useOpenFlight();
  const [isChoosing, setIsChoosing] = useState(false);

  if (basis === 'takeoff') return <Pill icon="clock" label={`For takeoff at ${formatTime(takeoffUtc)}`} />;
  if (basis === 'offBlock')
    return <Pill icon="clock" label={`For off-block at ${formatTime(offBlockUtc)}`} />;
  if (state === 'closed') return null;
  return (
    <>
      <Button
        isCompact
        variant="text"
        icon="clock"
        label="If we are late"
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && <DelaySheet onClose={() => setIsChoosing(false)} />}
    </>
  );
}
