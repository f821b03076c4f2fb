import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { Instant } from '@/core/aviation/time';
import { ANY_AIRFIELD, DEFAULT_MINIMA, type Minima } from '@/core/aviation/weather/minima';
import type { Entry } from '@/core/records/entries/entry-schema';
import { standingEntries } from '@/core/records/entries/merge';

export type MarkedOpsNotice = OpsNotice & { isRead: boolean };

export function isNoticeInForce({ expiresUtc }: OpsNotice, now: Instant): boolean {
  return expiresUtc === null || expiresUtc > now;
}

// A read mark is for one version, so a notice that ops have changed is unread again.
export function opsNoticesInForce(
  notices: readonly OpsNotice[],
  ownEntries: readonly Entry[],
  now: Instant,
): MarkedOpsNotice[] {
  const marks = standingEntries(ownEntries, 'readMark');
  return notices
    .filter((notice) => isNoticeInForce(notice, now))
    .map((notice) => ({ ...notice, isRead: marks.get(`${notice.id}/${notice.version}`)?.isRead ?? false }));
}

// The company's minima, which always cover every airfield, then the pilot's overrides.
export function minimaInUse(company: readonly Minima[], ownEntries: readonly Entry[]): Minima[] {
  const defaults = company.some(({ icao }) => icao === ANY_AIRFIELD) ? [] : [DEFAULT_MINIMA];
  const overrides = [...standingEntries(ownEntries, 'minima').values()].flatMap(
    ({ icao, value }): Minima[] => (value ? [{ ...value, scope: 'user', icao }] : []),
  );
  return [...defaults, ...company, ...overrides];
}
