import { useIsFocused } from 'expo-router';
import { use, useEffect, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { ToastTarget } from '@/components/toasts';
import { WASH_CLASSES, type Tone } from '@/theme/tones';
import { useAnnouncement } from '@/utils/use-announcement';

// The foot of the screen makes room for a toast, so a toast never lies over a control.
export function ToastSlot(): ReactNode {
  return useIsFocused() && <FocusedSlot />;
}

function FocusedSlot(): ReactNode {
  const target = use(ToastTarget);
  const [height, setHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={{ height, marginBottom: height > 0 ? bottom : 0 }}>
      <ToastContainer
        ref={target}
        offset={0}
        swipeEnabled={false}
        renderToast={({ message, data: tone, onHide }) => (
          <ToastCard message={String(message)} tone={tone} onHide={onHide} onHeight={setHeight} />
        )}
      />
    </KeyboardStickyView>
  );
}

type ToastCardProps = { message: string; tone: Tone; onHide: () => void; onHeight: (height: number) => void };

function ToastCard({ message, tone, onHide, onHeight }: ToastCardProps): ReactNode {
  const [headline, ...cause] = message.split('\n');

  useAnnouncement(message);
  useEffect(() => () => onHeight(0), [onHeight]);

  return (
    <View className="w-full px-gutter py-2" onLayout={(event) => onHeight(event.nativeEvent.layout.height)}>
      <Pressable
        role="alert"
        accessibilityHint="Dismisses the message"
        className={`min-h-control flex-row items-center gap-3 rounded-button px-4 py-3 ${WASH_CLASSES[tone]}`}
        onPress={onHide}
      >
        <Icon name={tone === 'good' ? 'check-circle' : 'alert-circle'} tone={tone} />
        <View className="flex-1">
          <AppText variant="label" tone={tone}>
            {headline}
          </AppText>
          {cause.length > 0 && (
            <AppText variant="small" tone={tone}>
              {cause.join('\n')}
            </AppText>
          )}
        </View>
        <Icon name="x" tone={tone} size={16} />
      </Pressable>
    </View>
  );
}
