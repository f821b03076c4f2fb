import type { Instant } from '@/aviation/time/instant';

export type TimeWindow = { fromUtc: Instant; toUtc: Instant };

// Something that starts in the window's last minute counts. A null end is no end.
export function touches(window: TimeWindow, from: Instant, to: Instant | null): boolean {
  return from <= window.toUtc && (to === null || to > window.fromUtc);
}
