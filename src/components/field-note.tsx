import type { ReactNode } from 'react';

import { AppText } from '@/components/app-text';
import { useAnnouncement } from '@/utils/use-announcement';

// The line under a field. An error takes the hint's place.
export function FieldNote({ hint, error }: { hint?: string; error?: string }): ReactNode {
  useAnnouncement(error);
  if (!error && !hint) return null;

  return (
    <AppText variant={error ? 'label' : 'small'} tone={error ? 'warning' : 'quiet'}>
      {error || hint}
    </AppText>
  );
}
