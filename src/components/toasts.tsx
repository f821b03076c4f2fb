import { createContext, use, useRef, type ReactNode, type RefObject } from 'react';
import type ToastContainer from 'react-native-toast-notifications';

import type { Tone } from '@/theme/tones';
import { useErrorMessage } from '@/utils/error-message';
import { haptic } from '@/utils/haptics';

const GOOD_NEWS_MS = 3000;
const BAD_NEWS_MS = 8000;
// A toast that is raised as its screen closes shows on the next one.
const HANDOVER_MS = 150;

// The library's container on the screen that is in front
export const ToastTarget = createContext<RefObject<ToastContainer | null> | null>(null);

// It ends at sign-out, so a late toast never reaches the next pilot.
export function ToastScope({ children }: { children: ReactNode }): ReactNode {
  const target = useRef<ToastContainer>(null);
  return <ToastTarget value={target}>{children}</ToastTarget>;
}

type Toasts = {
  // A second line, after "\n", gives the cause.
  showToast: (message: string, tone?: Tone) => void;
  hideToast: () => void;
  // Runs the work, and shows a toast if it throws. Resolves to whether it went through.
  runOrToast: (work: () => unknown) => Promise<boolean>;
};

export function useToasts(): Toasts {
  const target = use(ToastTarget);
  const errorMessage = useErrorMessage();

  function hideToast(): void {
    target?.current?.hideAll();
  }

  function showToast(message: string, tone: Tone = 'good'): void {
    const duration = tone === 'good' ? GOOD_NEWS_MS : BAD_NEWS_MS;
    setTimeout(() => {
      hideToast();
      target?.current?.show(message, { data: tone, duration });
    }, HANDOVER_MS);
  }

  async function runOrToast(work: () => unknown): Promise<boolean> {
    try {
      await work();
      return true;
    } catch (error) {
      haptic('danger');
      showToast(errorMessage(error), 'warning');
      return false;
    }
  }

  return { showToast, hideToast, runOrToast };
}
