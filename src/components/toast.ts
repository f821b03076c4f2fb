import { createStore } from 'zustand';

import type { Tone } from '@/theme/tones';
import { messageOf } from '@/utils/error-message';
import { haptic } from '@/utils/haptics';

export type Toast = { message: string; tone: Tone; raisedAtMs: number };

// One toast at a time, kept outside the screens so that it outlives a form that closes.
export const currentToast = createStore<Toast | null>(() => null);

// A second line, after "\n", gives the cause.
export function showToast(message: string, tone: Tone = 'good'): void {
  currentToast.setState({ message, tone, raisedAtMs: performance.now() }, true);
}

export function hideToast(): void {
  currentToast.setState(null, true);
}

// Runs the work, and shows a toast if it throws. Resolves to whether it went through.
export async function attempt(work: () => unknown): Promise<boolean> {
  try {
    await work();
    return true;
  } catch (error) {
    haptic('danger');
    showToast(messageOf(error), 'warning');
    return false;
  }
}
