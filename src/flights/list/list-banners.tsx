import { useState, type ReactNode } from 'react';

import { SessionBanner } from '@/auth/session-banner';
import { Banner } from '@/components/banner';
import { QuestionSheet } from '@/components/question-sheet';
import { useToasts } from '@/components/toasts';
import { formatCount } from '@/core/aviation/figures';
import { useDamage, useIsOnline } from '@/store/hooks/use-app';
import { useActivity } from '@/store/hooks/use-flight-list';
import { useSessionWarning } from '@/store/hooks/use-pilot';

export function ListBanners(): ReactNode {
  return (
    <>
      <DamageBanner />
      <SessionBanner />
      <ConnectionBanner />
    </>
  );
}

function ConnectionBanner(): ReactNode {
  const isOnline = useIsOnline();
  const { refreshFailure } = useActivity();
  const isAskedToSignIn = useSessionWarning()?.kind === 'rejected';

  if (!isOnline)
    return <Banner tone="quiet" icon="wifi-off" message="Offline. Entries are saved and sent later." />;
  if (!refreshFailure || isAskedToSignIn) return null;
  return <Banner tone="caution" icon="cloud-off" message={`List not refreshed. ${refreshFailure}`} />;
}

function DamageBanner(): ReactNode {
  const { runOrToast } = useToasts();
  const { count, dismiss } = useDamage();
  const [isExplaining, setIsExplaining] = useState(false);

  if (count === 0) return null;
  return (
    <>
      <Banner
        tone="warning"
        message={`${formatCount(count, 'saved record')} could not be read`}
        onPress={() => setIsExplaining(true)}
      />
      {isExplaining && (
        <QuestionSheet
          title="Some storage is damaged"
          detail="The rest is safe, and whatever had reached the ground comes back with a refresh. Check your open flights, and enter again anything that is missing."
          answers={[{ label: 'I have checked', onPress: () => runOrToast(dismiss) }]}
          cancelLabel="Keep the reminder"
          onClose={() => setIsExplaining(false)}
        />
      )}
    </>
  );
}
