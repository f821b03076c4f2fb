import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_MS = 400;
// In points: about a thumb's width
const SAME_SPOT = 40;

let lastTap = { control: '', atMs: 0, x: 0, y: 0 };

// True for the second tap of a double tap, when the first has put another control under the finger.
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
  // A screen reader or a keyboard presses at no position.
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) return false;

  const atMs = performance.now();
  const isSameSpot = Math.hypot(x - lastTap.x, y - lastTap.y) < SAME_SPOT;
  if (control !== lastTap.control && isSameSpot && atMs - lastTap.atMs < DOUBLE_TAP_MS) return true;
  lastTap = { control, atMs, x, y };
  return false;
}
