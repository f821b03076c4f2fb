import { sortBy } from 'es-toolkit';

import { foldText, versionOf } from '@/core/aviation/message-text';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { volcanoOf } from '@/core/aviation/notices/notice-text';

// A SNOWTAM replaces the last for its airfield, and an ASHTAM the last for its volcano.
// Null for a NOTAM, which names what it replaces.
export function seriesOf({ type, location, text }: Notice): string | null {
  if (type === 'SNOWTAM') return `SNOWTAM_${location}`;
  const volcano = type === 'ASHTAM' ? volcanoOf(text) : null;
  return volcano && `ASHTAM_${location}_${versionOf(volcano)}`;
}

// Of two notices in one series. Every tie is broken, so the order of arrival never matters.
function supersedes(candidate: Notice, held: Notice): boolean {
  const [, winner] = sortBy(
    [candidate, held],
    [
      'validFrom',
      (notice) => notice.number ?? '',
      (notice) => Number(/\b\d{8} \(?COR\b/.test(foldText(notice.text))),
      'text',
    ],
  );
  return winner !== held;
}

export function withoutSuperseded(notices: Notice[]): Notice[] {
  const newest = new Map<string, Notice>();
  for (const notice of notices) {
    const series = seriesOf(notice) ?? notice.id;
    const held = newest.get(series);
    if (!held || supersedes(notice, held)) newest.set(series, notice);
  }
  return [...newest.values()];
}
