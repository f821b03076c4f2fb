import { useScheme } from '@/theme/scheme';

const BRIGHTNESS = { light: 1, dark: 0.65 };

// Charts are drawn for paper, and some leave their background clear. At night full white would dazzle.
export function usePaper(): { backgroundColor: string; opacity: number } {
  return { backgroundColor: 'white', opacity: BRIGHTNESS[useScheme()] };
}
