import * as Haptics from 'expo-haptics';

const PATTERNS = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  choice: () => Haptics.selectionAsync(),
  danger: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  done: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// A phone with no motor rejects the call, which must not fail the tap that asked.
export function haptic(pattern: keyof typeof PATTERNS): void {
  PATTERNS[pattern]().catch(() => {});
}
