import { sortBy } from 'es-toolkit';

import { foldText, textHash } from '@/core/aviation/message-text';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { volcanoOf } from '@/core/aviation/notices/notice-text';

// A SNOWTAM replaces the last for its airfield, and an ASHTAM the last for its volcano.
// Null for a NOTAM, which names what it replaces.
export function seriesOf({ type, location, text }: Notice): string | null {
  if (type === 'SNOWTAM') return `SNOWTAM_${location}`;
  const volcano = type === 'ASHTAM' ? volcanoOf(text) : null;
  return volcano && `ASHTAM_${location}_${textHash(volcano)}`;
}

// Of two notices in one series. Every tie is broken, so the order of arrival never matters.
function supersedes(candidate: Notice, existing: Notice): boolean {
  const [, winner] = sortBy(
    [candidate, existing],
    [
      'validFrom',
      (notice) => notice.number ?? '',
      (notice) => Number(/\b\d{8} \(?COR\b/.test(foldText(notice.text))),
      'text',
    ],
  );
  return winner !== existing;
}

export function withoutSuperseded(notices: Notice[]): Notice[] {
  const newest = new Map<string, Notice>();
  for (const notice of notices) {
    const series = seriesOf(notice) ?? notice.id;
    const existing = newest.get(series);
    if (!existing || supersedes(notice, existing)) newest.set(series, notice);
  }
  return [...newest.values()];
}
