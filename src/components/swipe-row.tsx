import type { ReactNode } from 'react';
import { Pressable, type AccessibilityProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useToasts } from '@/components/toasts';
import { haptic } from '@/utils/haptics';

type SwipeRowProps = {
  // "Delete delay 93"
  deleteLabel: string;
  onDelete: () => unknown;
  // A screen reader offers only the actions of the element in focus, so the card itself must take these.
  children: (deleteAction: AccessibilityProps) => ReactNode;
};

// Swiping left uncovers Delete. The library lays its right-hand panel over the left one, which then gets no taps.
export function SwipeRow({ deleteLabel, onDelete, children }: SwipeRowProps): ReactNode {
  const { runOrToast } = useToasts();
  return (
    <Swipeable
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      onSwipeableWillOpen={() => haptic('danger')}
      renderRightActions={(_progress, _offset, row) => (
        <Pressable
          role="button"
          aria-label={deleteLabel}
          className="ml-2 w-24 items-center justify-center gap-1 rounded-card bg-warning active:opacity-70"
          onPress={() => {
            row.close();
            void runOrToast(onDelete);
          }}
        >
          <Icon name="trash-2" tone="inverse" />
          <AppText variant="label" tone="inverse">
            Delete
          </AppText>
        </Pressable>
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: deleteLabel }],
        onAccessibilityAction: ({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') void runOrToast(onDelete);
        },
      })}
    </Swipeable>
  );
}
