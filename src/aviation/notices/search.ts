import { invert } from 'es-toolkit';

import { foldText } from '@/aviation/feeds/message-text';
import type { RankedNotice } from '@/aviation/notices/rank-notices';

const ABBREVIATIONS = {
  AERODROME: 'AD',
  APPROACH: 'APCH',
  APRON: 'APN',
  AVAILABLE: 'AVBL',
  CLOSED: 'CLSD',
  FREQUENCY: 'FREQ',
  GNSS: 'GPS',
  LIGHT: 'LGT',
  LIGHTS: 'LGT',
  OBSTACLE: 'OBST',
  RUNWAY: 'RWY',
  TAXIWAY: 'TWY',
  THRESHOLD: 'THR',
  TOWER: 'TWR',
  UNSERVICEABLE: 'U/S',
};
const OTHER_SPELLINGS: Partial<Record<string, string>> = { ...ABBREVIATIONS, ...invert(ABBREVIATIONS) };

// Keeps the order, so the worst match is still first.
export function searchNotices(notices: RankedNotice[], query: string): RankedNotice[] {
  if (query.trim() === '') return notices;
  return notices.filter(({ notice, label }) =>
    matchesQuery(`${label} ${notice.location} ${notice.number ?? ''} ${notice.text}`, query),
  );
}

// Every word must be there, in any order and case. "runway closed" also finds RWY CLSD.
export function matchesQuery(text: string, query: string): boolean {
  const upper = text.toUpperCase();
  return foldText(query)
    .split(' ')
    .every((word) => {
      const other = OTHER_SPELLINGS[word];
      return upper.includes(word) || (other !== undefined && new RegExp(`\\b${other}\\b`).test(upper));
    });
}
