import { useState, type ReactNode } from 'react';

import { Button } from '@/components/button';
import { QuestionSheet } from '@/components/question-sheet';
import { useToasts } from '@/components/toasts';
import { formatCount } from '@/core/aviation/figures';
import { useAccess } from '@/sync/use-access';

const WHAT_GOES = 'Flights and briefings leave this phone, and signing in again needs a connection.';

export function SignOutButton(): ReactNode {
  const { runOrToast } = useToasts();
  const { signOut, sendBeforeSignOut } = useAccess();
  const [isSending, setIsSending] = useState(false);
  const [unsentCount, setUnsentCount] = useState<number | null>(null);

  async function sendThenAsk(): Promise<void> {
    setIsSending(true);
    setUnsentCount(await sendBeforeSignOut());
    setIsSending(false);
  }

  return (
    <>
      <Button
        variant="outlined"
        icon="log-out"
        label={isSending ? 'Sending your entries' : 'Sign out'}
        isBusy={isSending}
        onPress={sendThenAsk}
      />
      {unsentCount !== null && (
        <QuestionSheet
          title={
            unsentCount > 0 ? `${formatCount(unsentCount, 'entry', 'entries')} not sent yet` : 'Sign out?'
          }
          detail={
            unsentCount > 0
              ? `Unsent entries stay on this phone, and reach the ground only when you sign in here again. ${WHAT_GOES}`
              : WHAT_GOES
          }
          answers={[
            {
              label: unsentCount > 0 ? 'Sign out anyway' : 'Sign out now',
              variant: unsentCount > 0 ? 'destructive' : 'filled',
              onPress: () => runOrToast(signOut),
            },
          ]}
          cancelLabel="Stay signed in"
          onClose={() => setUnsentCount(null)}
        />
      )}
    </>
  );
}
