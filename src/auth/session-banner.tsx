import type { ReactNode } from 'react';

import { Banner } from '@/components/banner';
import { formatDayAndTime } from '@/core/aviation/time-format';
import { useSessionWarning } from '@/store/hooks/use-pilot';
import { useAccess } from '@/sync/use-access';

export function SessionBanner(): ReactNode {
  const warning = useSessionWarning();
  const { checkSession } = useAccess();

  if (!warning) return null;
  if (warning.kind === 'rejected') {
    return (
      <Banner
        tone="caution"
        icon="log-in"
        message="Sign in again to reach the ground"
        onPress={checkSession}
      />
    );
  }
  return (
    <Banner
      tone="caution"
      icon="clock"
      message={`Connect by ${formatDayAndTime(warning.endUtc)} to stay signed in`}
    />
  );
}
