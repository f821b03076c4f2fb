import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useAnnouncement } from '@/utils/use-announcement';

// Why the thing just pressed did not happen. It stays until the next try.
export function FailureNote({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View accessible role="alert" className="flex-row items-center gap-3 rounded-button bg-warning-wash p-3">
      <Icon name="alert-octagon" tone="warning" size={18} />
      <AppText variant="label" tone="warning" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
