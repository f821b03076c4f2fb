import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastContainer from 'react-native-toast-notifications';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { currentToast, hideToast, type Toast } from '@/components/toast';
import { WASH_CLASSES } from '@/theme/tones';
import { useAnnouncement } from '@/utils/use-announcement';

const GOOD_NEWS_MS = 3000;
const BAD_NEWS_MS = 8000;
// A toast raised as its screen closes shows on the next one. An older one leaves with its screen.
const HANDOVER_MS = 500;

// The foot of the screen makes room for a toast, so a toast never lies over a control.
export function ToastSlot(): ReactNode {
  const toast = useStore(currentToast);
  const isFocused = useIsFocused();
  return toast && isFocused ? <OpenSlot key={toast.message} toast={toast} /> : null;
}

function OpenSlot({ toast }: { toast: Toast }): ReactNode {
  const container = useRef<ToastContainer>(null);
  const [height, setHeight] = useState(0);
  const { bottom } = useSafeAreaInsets();
  useAnnouncement(toast.message);

  useEffect(() => {
    container.current?.show(toast.message);
  }, [toast.message]);

  useEffect(() => {
    const timer = setTimeout(hideToast, toast.tone === 'good' ? GOOD_NEWS_MS : BAD_NEWS_MS);
    return () => {
      clearTimeout(timer);
      const wasSeen = performance.now() - toast.raisedAtMs > HANDOVER_MS;
      if (wasSeen && currentToast.getState() === toast) hideToast();
    };
  }, [toast]);

  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={{ height, marginBottom: bottom }}>
      <ToastContainer
        ref={container}
        duration={0}
        offset={0}
        swipeEnabled={false}
        renderToast={() => (
          <View
            className="w-full px-gutter py-2"
            onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
          >
            <ToastCard toast={toast} />
          </View>
        )}
      />
    </KeyboardStickyView>
  );
}

function ToastCard({ toast: { message, tone } }: { toast: Toast }): ReactNode {
  const [headline, ...cause] = message.split('\n');

  return (
    <Pressable
      role="alert"
      accessibilityHint="Dismisses the message"
      className={`min-h-control flex-row items-center gap-3 rounded-button px-4 py-3 ${WASH_CLASSES[tone]}`}
      onPress={hideToast}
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
  );
}
