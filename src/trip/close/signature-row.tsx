import { useState, type ReactNode } from 'react';

import { useOwnRole } from '@/briefing/sign-off/use-sign-off';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { QuestionSheet } from '@/components/question-sheet';
import { useToasts } from '@/components/toasts';
import { COMMANDER_ROLE, logSignatureOf } from '@/core/records/flight/crew';
import { describeLogSignature } from '@/core/records/report/trip-wording';
import { usePilot } from '@/store/hooks/use-pilot';
import { useOpenTrip } from '@/trip/use-open-trip';

export function SignatureRow(): ReactNode {
  const { entries, log, isReadOnly, record } = useOpenTrip();
  const { runOrToast } = useToasts();
  const { role } = useOwnRole();
  const { name } = usePilot();
  const [isAsking, setIsAsking] = useState(false);
  const signature = logSignatureOf(entries);
  const isSigned = signature !== null && !signature.hasChangedSince;
  const maySign =
    !isSigned && !isReadOnly && log.onBlockUtc !== null && (role ?? COMMANDER_ROLE) === COMMANDER_ROLE;
  const unsigned = isReadOnly ? 'Not signed' : 'The captain signs here, or by closing.';

  return (
    <>
      <ListRow
        icon={isSigned ? 'check' : 'edit-3'}
        iconTone={isSigned ? 'good' : 'quiet'}
        title="Commander’s signature"
        detail={signature ? describeLogSignature(signature) : unsigned}
        trailing={
          maySign && <Button isCompact variant="soft" label="Sign" onPress={() => setIsAsking(true)} />
        }
      />
      {isAsking && (
        <QuestionSheet
          title="Sign the journey log?"
          detail={`You sign as ${name}, commander of this flight. This cannot be undone.`}
          answers={[
            { label: 'Sign as commander', onPress: () => runOrToast(() => record({ kind: 'logSignature' })) },
          ]}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
