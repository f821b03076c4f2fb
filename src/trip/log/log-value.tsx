import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { BLANK } from '@/core/aviation/figures';
import type { Entry } from '@/core/records/entries/entry-schema';
import { RecordedBy } from '@/trip/recorded-by';

type LogValueProps = {
  // For screen readers: "Takeoff time"
  name: string;
  value: string | null;
  // Stands in for a blank value that can still be entered
  prompt: string;
  detail: string | null;
  entry: Entry | null;
  // Without it the value is read-only.
  onPress?: () => void;
};

export function LogValue({ name, value, prompt, detail, entry, onPress }: LogValueProps): ReactNode {
  const spoken = {
    'aria-label': `${name}, ${value ?? 'not recorded'}`,
    accessibilityHint: detail ?? undefined,
  };
  const content = (
    <>
      {value === null && onPress ? (
        <AppText variant="strong" tone="action" className="py-[1.5px]">
          {prompt}
        </AppText>
      ) : (
        <AppText variant="figureTitle" numberOfLines={1} adjustsFontSizeToFit>
          {value ?? BLANK}
        </AppText>
      )}
      {detail && (
        <AppText variant="caption" tone="quiet">
          {detail}
        </AppText>
      )}
    </>
  );

  return (
    <View className="flex-1 gap-1">
      {onPress ? (
        <Tappable
          {...spoken}
          className="min-h-[58px] justify-center rounded-input bg-page px-2.5 py-2"
          onPress={onPress}
        >
          {content}
        </Tappable>
      ) : (
        <View accessible {...spoken}>
          {content}
        </View>
      )}
      <RecordedBy entry={entry} />
    </View>
  );
}
