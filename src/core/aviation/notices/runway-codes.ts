import { foldText } from '@/core/aviation/message-text';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import type { Colour } from '@/core/aviation/weather/weather-schema';

export type RunwayCodes = {
  runway: string;
  // By thirds, from that runway's threshold. Null means not reported.
  codes: (number | null)[];
};

// By runway condition code, 0 to 6
export const BRAKING_WORDS = [
  'Less than poor',
  'Poor',
  'Medium to poor',
  'Medium',
  'Good to medium',
  'Good',
  'Dry',
];

// "09L 5/3/2" or "C) 09L D) 5/3/2". A runway must come first, and not the last of three other figures,
// because depths and the older SNOWTAM's "F) 5/5/5" look like codes too.
const SNOWTAM_LINE =
  /(?:[^/] |C\)|RWY)([0-3]\d[LCR]?) (?:D\) ?)?((?:[0-6]|NR) ?\/ ?(?:[0-6]|NR) ?\/ ?(?:[0-6]|NR))\b/g;
// The United States issue "RWY 09 FICON 5/3/2" as a NOTAM, and Canada "RSC 09 5/3/2".
const NOTAM_LINE = /\b(?:RWY|RSC) (\d\d[LCR]?) (?:FICON |RWYCC )?([0-6]\/[0-6]\/[0-6])\b/g;

export function runwayCodesOf({ type, text }: Notice): RunwayCodes[] {
  const lines = foldText(text).matchAll(type === 'SNOWTAM' ? SNOWTAM_LINE : NOTAM_LINE);
  return [...lines].map(([, runway = '', thirds = '']) => ({
    runway,
    codes: thirds.split('/').map((third) => (third.includes('NR') ? null : Number(third))),
  }));
}

// "09L codes 5/NR/2"
export function describeRunwayCodes({ runway, codes }: RunwayCodes): string {
  return `${runway} codes ${codes.map((code) => code ?? 'NR').join('/')}`;
}

export function runwayCodeColour(code: number | null): Colour {
  if (code === null || code > 3) return 'none';
  return code > 1 ? 'amber' : 'red';
}
