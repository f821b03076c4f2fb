import { create } from 'zustand';

import type { Tone } from '@/theme/tones';
import { messageOf } from '@/utils/error-message';
import { haptic } from '@/utils/haptics';

export type Toast = { message: string; tone: Tone };

// One toast at a time, kept outside the screens so that it outlives a form that closes.
export const useCurrentToast = create<Toast | null>(() => null);

// A second line, after "\n", gives the cause.
export function showToast(message: string, tone: Tone = 'good'): void {
  useCurrentToast.setState({ message, tone }, true);
}

export function hideToast(): void {
  useCurrentToast.setState(null, true);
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
