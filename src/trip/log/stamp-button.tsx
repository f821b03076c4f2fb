import { useState, type ReactNode } from 'react';

import { formatTime } from '@/aviation/time/format';
import { cutToMinute, type Instant } from '@/aviation/time/instant';
import { timeBody } from '@/aviation/trip/point-form';
import type { TripPoint } from '@/aviation/trip/trip-points';
import { Button } from '@/components/button';
import { QuestionSheet } from '@/components/question-sheet';
import { attempt } from '@/components/toast';
import { useServices } from '@/store/hooks/use-phone';
import { usePilot } from '@/store/hooks/use-pilot';
import { useOpenTrip } from '@/trip/use-open-trip';
import { haptic } from '@/utils/haptics';

export function StampButton({ point, isDue }: { point: TripPoint; isDue: boolean }): ReactNode {
  const { revisionId, record } = useOpenTrip();
  const services = useServices();
  const pilot = usePilot();
  // The time of the press, which is the one to record however long the question stays open
  const [pressedUtc, setPressedUtc] = useState<Instant | null>(null);
  const { actualUtc, timeEntry } = point;
  const name = point.label.toLowerCase();
  const restingVariant = actualUtc ? 'text' : 'soft';
  const author = timeEntry?.ownerId === pilot.id ? 'You' : timeEntry?.ownerName;

  async function stamp(instant: Instant): Promise<void> {
    if (await attempt(() => record(timeBody(point, instant, revisionId)))) haptic('done');
  }

  function press(): void {
    const now = cutToMinute(services.now());
    if (actualUtc === null) void stamp(now);
    else if (actualUtc !== now) setPressedUtc(now);
  }

  return (
    <>
      <Button
        label="Set current time"
        spokenLabel={`Set current time for ${name}`}
        icon="clock"
        variant={isDue ? 'filled' : restingVariant}
        onPress={press}
      />
      {pressedUtc && actualUtc && (
        <QuestionSheet
          title={`Replace the ${name} time?`}
          detail={`${author} recorded ${formatTime(actualUtc)}.`}
          answers={[{ label: `Replace with ${formatTime(pressedUtc)}`, onPress: () => stamp(pressedUtc) }]}
          cancelLabel={`Keep ${formatTime(actualUtc)}`}
          onClose={() => setPressedUtc(null)}
        />
      )}
    </>
  );
}
