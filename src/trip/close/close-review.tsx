import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FootBar } from '@/components/foot-bar';
import { QuestionSheet } from '@/components/question-sheet';
import { ScrollBody } from '@/components/scroll-body';
import { useToasts } from '@/components/toasts';
import { GapRows } from '@/trip/close/gap-rows';
import { gapsAtClose } from '@/trip/close/log-gaps';
import { ContradictionBanners } from '@/trip/flag-banners';
import { JourneyRows } from '@/trip/log/journey-rows';
import { LogTotals } from '@/trip/log/log-totals';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';
import { haptic } from '@/utils/haptics';

export function CloseReview(): ReactNode {
  const { runOrToast } = useToasts();
  const { header, offBlockPlan, revision, entries, log, record } = useOpenTrip();
  const { show } = useTripRoutes();
  const [isAsking, setIsAsking] = useState(false);
  const gaps = gapsAtClose(offBlockPlan, revision, entries);
  const blanks = gaps.length > 0 ? ' What is blank stays blank.' : '';

  async function close(): Promise<void> {
    if (await runOrToast(() => record({ kind: 'close' }))) haptic('done');
  }

  return (
    <>
      <ScrollBody>
        {log.onBlockUtc ? (
          <LogTotals log={log} />
        ) : (
          <Banner icon="clock" message="Closing needs the on-block time" onPress={() => show('log')} />
        )}
        <ContradictionBanners />
        <GapRows gaps={gaps} />
        <JourneyRows />
      </ScrollBody>
      <FootBar>
        {/* With no on-block time there is nothing to confirm: the attempt is refused, and says why. */}
        <Button icon="lock" label="Close flight" onPress={log.onBlockUtc ? () => setIsAsking(true) : close} />
      </FootBar>
      {isAsking && (
        <QuestionSheet
          title={`Close ${header.flightNumber}?`}
          detail={`The log goes to the ground and can’t be changed afterwards.${blanks}`}
          answers={[{ label: 'Close and send', onPress: close }]}
          cancelLabel="Not yet"
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
