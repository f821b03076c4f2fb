import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { UploadStatus } from '@/store/flight-status';

// Only the icon takes a colour, so a closed flight's row keeps its one font colour.
export function UploadMark({ upload }: { upload: UploadStatus }): ReactNode {
  if (upload === 'sent') return null;
  const hasFailed = upload === 'failed';

  return (
    <View className="flex-row items-center gap-1 pr-2">
      <Icon
        name={hasFailed ? 'alert-octagon' : 'upload-cloud'}
        tone={hasFailed ? 'warning' : 'quiet'}
        size={14}
      />
      <AppText variant="caption" tone="quiet">
        {hasFailed ? 'Upload failed' : 'Not sent yet'}
      </AppText>
    </View>
  );
}
