import { foldText } from '@/core/aviation/message-text';
import type { RankedNotice } from '@/core/aviation/notices/rank-notices';

// A search for any word of a row finds them all.
const SYNONYMS = [
  ['AD', 'AERODROME', 'AIRPORT', 'AIRFIELD'],
  ['APCH', 'APPROACH'],
  ['APN', 'APRON'],
  ['AVBL', 'AVAILABLE'],
  ['CLSD', 'CLOSED'],
  ['FREQ', 'FREQUENCY'],
  ['GNSS', 'GPS'],
  ['GP', 'GLIDE', 'GLIDEPATH', 'GLIDESLOPE'],
  ['LGT', 'LIGHT', 'LIGHTS'],
  ['LOC', 'LLZ', 'LOCALIZER', 'LOCALISER'],
  ['OBST', 'OBSTACLE'],
  ['RWY', 'RUNWAY'],
  ['THR', 'THRESHOLD'],
  ['TWR', 'TOWER'],
  ['TWY', 'TAXIWAY'],
  ['U/S', 'UNSERVICEABLE'],
];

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
    .every((word) => upper.includes(word) || otherWordsFor(word).some((other) => hasWord(upper, other)));
}

function otherWordsFor(word: string): string[] {
  // A notice about half of an ILS need not name the whole.
  if (word === 'ILS') return [...otherWordsFor('LOC'), ...otherWordsFor('GP')];
  return SYNONYMS.find((row) => row.includes(word)) ?? [];
}

function hasWord(text: string, word: string): boolean {
  return text.includes(word) && new RegExp(`\\b${word}\\b`).test(text);
}
