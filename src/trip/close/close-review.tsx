import { useEffect, useState, type ReactNode } from 'react';

import { useOwnRole } from '@/briefing/sign-off/use-sign-off';
import { Banner } from '@/components/banner';
import { Button, type ButtonProps } from '@/components/button';
import { RowsCard } from '@/components/card';
import { FootBar } from '@/components/foot-bar';
import { QuestionSheet } from '@/components/question-sheet';
import { ScrollBody } from '@/components/scroll-body';
import { useToasts } from '@/components/toasts';
import { formatCount } from '@/core/aviation/figures';
import type { EntryBody } from '@/core/records/entries/entry-schema';
import { COMMANDER_ROLE } from '@/core/records/flight/crew';
import type { ReportFlag } from '@/core/records/report/report-types';
import { useFlightReport } from '@/store/hooks/use-flight-report';
import { useSync } from '@/sync/use-sync';
import { GapRows } from '@/trip/close/gap-rows';
import { gapsAtClose } from '@/trip/close/log-gaps';
import { SignatureRow } from '@/trip/close/signature-row';
import { DifferenceCards } from '@/trip/difference-cards';
import { CONTRADICTIONS, FlagBanners } from '@/trip/flag-banners';
import { JourneyRows } from '@/trip/log/journey-rows';
import { LogTotals } from '@/trip/log/log-totals';
import { useOpenTrip } from '@/trip/use-open-trip';
import { useTripRoutes } from '@/trip/use-trip-routes';
import { haptic } from '@/utils/haptics';

// What a pilot can still put right, besides the blanks and the differences
const SHOWN_FLAGS: ReportFlag['kind'][] = [...CONTRADICTIONS, 'upliftGap', 'lowArrivalFuel', 'excessDelay'];

export function CloseReview(): ReactNode {
  const { runOrToast } = useToasts();
  const { checkFlight } = useSync();
  const report = useFlightReport();
  const { flags, fuelOrder, logSignature } = report;
  const { role } = useOwnRole();
  const { flight, header, offBlockPlan, revision, entries, log, record } = useOpenTrip();
  const { show } = useTripRoutes();
  const [isAsking, setIsAsking] = useState(false);
  const [isChecking, setIsChecking] = useState(false);
  const differences = flags.filter(({ kind }) => kind === 'disagreement' || kind === 'doubleDelay');
  const undecided =
    differences.length > 0
      ? ` ${formatCount(differences.length, 'difference')} between the pilots will be listed.`
      : '';
  const gaps = gapsAtClose(offBlockPlan, revision, entries, fuelOrder);
  const blanks = gaps.length > 0 ? ' What is blank stays blank.' : '';

  useEffect(() => void checkFlight(flight.id), [checkFlight, flight.id]);

  // The other pilot's last entries may be on the ground already.
  async function checkThenAsk(): Promise<void> {
    setIsChecking(true);
    await checkFlight(flight.id);
    setIsChecking(false);
    setIsAsking(true);
  }

  async function close(isSigning: boolean): Promise<void> {
    const bodies: EntryBody[] = isSigning
      ? [{ kind: 'logSignature' }, { kind: 'close' }]
      : [{ kind: 'close' }];
    if (await runOrToast(() => record(...bodies))) haptic('done');
  }

  const isUnsigned = !logSignature || logSignature.hasChangedSince;
  const signsByClosing = isUnsigned && role === COMMANDER_ROLE;
  const answers: ButtonProps[] = [{ label: 'Close and send', onPress: () => close(signsByClosing) }];
  if (isUnsigned && role === null)
    answers.push({ label: 'Sign as commander and close', variant: 'soft', onPress: () => close(true) });

  return (
    <>
      <ScrollBody>
        {log.onBlockUtc ? (
          <LogTotals log={log} />
        ) : (
          <Banner icon="clock" message="Closing needs the on-block time" onPress={() => show('log')} />
        )}
        <FlagBanners flags={flags} kinds={SHOWN_FLAGS} />
        <DifferenceCards />
        <RowsCard>
          <SignatureRow />
        </RowsCard>
        <GapRows gaps={gaps} />
        <JourneyRows report={report} />
      </ScrollBody>
      <FootBar>
        {/* With no on-block time there is nothing to confirm: the attempt is refused, and says why. */}
        <Button
          icon="lock"
          label="Close flight"
          isBusy={isChecking}
          onPress={log.onBlockUtc ? checkThenAsk : () => close(false)}
        />
      </FootBar>
      {isAsking && (
        <QuestionSheet
          title={`Close ${header.flightNumber}?`}
          detail={`The log goes to the ground and can’t be changed afterwards.${blanks}${undecided}`}
          answers={answers}
          cancelLabel="Not yet"
          onClose={() => setIsAsking(false)}
        >
          {signsByClosing && (
            <Banner icon="edit-3" message="Closing signs the journey log as its commander." />
          )}
          {isUnsigned && !signsByClosing && (
            <Banner
              tone="caution"
              message={`${logSignature ? 'The log has changed since the captain signed it' : 'The captain has not signed the journey log'}. The report will say so.`}
            />
          )}
        </QuestionSheet>
      )}
    </>
  );
}
