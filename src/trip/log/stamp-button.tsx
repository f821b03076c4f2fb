import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { QuestionSheet } from '@/components/question-sheet';
import { useToasts } from '@/components/toasts';
import { cutToMinute } from '@/core/aviation/time';
import { tripPoints, type TripPoint } from '@/core/records/trip/trip-points';
import { useServices } from '@/store/hooks/use-app';
import { usePilot } from '@/store/hooks/use-pilot';
import { redatingBodies, timeBody } from '@/trip/forms/point-entries';
import { redatingsFor, timeWarning } from '@/trip/forms/typed-time';
import { stampQuestion, type Stamp } from '@/trip/log/stamp-question';
import { useOpenTrip } from '@/trip/use-open-trip';
import { haptic } from '@/utils/haptics';

export function StampButton({ point, isDue }: { point: TripPoint; isDue: boolean }): ReactNode {
  const { runOrToast } = useToasts();
  const { revision, revisionId, entries, record } = useOpenTrip();
  const services = useServices();
  const pilot = usePilot();
  // Holds the time of the press, which is the one to record however long the question stays open
  const [asked, setAsked] = useState<Stamp | null>(null);
  const question = asked && stampQuestion(asked, pilot.id);
  const restingVariant = point.actualUtc ? 'text' : 'soft';

  async function save({ pressedUtc, redatings }: Stamp): Promise<void> {
    const bodies = [timeBody(point, pressedUtc, revisionId), ...redatingBodies(redatings, revisionId)];
    if (await runOrToast(() => record(...bodies))) haptic('done');
  }

  function press(): void {
    const pressedUtc = cutToMinute(services.now());
    if (pressedUtc === point.actualUtc) return;
    const points = tripPoints(revision, entries);
    const redatings = redatingsFor(points, point.key, pressedUtc);
    const stamp = {
      point,
      pressedUtc,
      redatings,
      warning: timeWarning(points, point.key, pressedUtc, pressedUtc),
    };
    if (stampQuestion(stamp, pilot.id)) setAsked(stamp);
    else void save(stamp);
  }

  return (
    <>
      <Button
        label="Set current time"
        spokenLabel={`Set current time for ${point.label.toLowerCase()}`}
        icon="clock"
        variant={isDue ? 'filled' : restingVariant}
        onPress={press}
      />
      {question && (
        <QuestionSheet
          leadsWithCancel
          title={question.title}
          detail={question.detail}
          answers={[{ label: question.stampLabel, onPress: () => save(asked) }]}
          cancelLabel={question.cancelLabel}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
