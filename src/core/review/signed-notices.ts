import { groupBy } from 'es-toolkit';

import type { Notice } from '@/core/aviation/notices/notice-schema';
import { isInForce, type RankedNotice } from '@/core/aviation/notices/rank-notices';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { minutesBetween, type Instant } from '@/core/aviation/time';
import { airfieldUses, isKeyAirfield } from '@/core/review/airfield-use';
import { flightTimesOf, plannedTimesOf, timingOf } from '@/core/review/flight-times';
import { mattersAt } from '@/core/review/notice-findings';
import type { AirfieldReview, Review } from '@/core/review/review-types';
import { readSnapshot } from '@/core/review/snapshot';
import { noticeVersion } from '@/core/review/snapshot-items';

export const REMEMBERED_MINUTES = 24 * 60;

// A briefing as one pilot signed it
export type SignedBriefing = { revision: PlanDocument; signedUtc: Instant; itemsJson: string };

// "signed" was signed for too, but matters too much to fold.
export type NoticeMark = 'new' | 'signed' | 'folded';

// By notice id, for every airfield notice of the review
export function markNotices(
  { airfields }: Review,
  briefings: SignedBriefing[],
  now: Instant,
): Map<string, NoticeMark> {
  const signedTests = briefings
    .filter(({ signedUtc }) => Math.abs(minutesBetween(signedUtc, now)) < REMEMBERED_MINUTES)
    .map(signedTestOf);

  function markOf(ranked: RankedNotice, roles: AirfieldReview[]): NoticeMark {
    if (!signedTests.some((wasSigned) => wasSigned(ranked.notice))) return 'new';
    return ranked.plannedRunway || roles.some(({ ranksAs }) => mattersAt(ranked, ranksAs))
      ? 'signed'
      : 'folded';
  }

  return new Map(
    Object.values(groupBy(airfields, ({ airfield }) => airfield.icao)).flatMap((roles) =>
      roles
        .flatMap(({ notices }) => [...notices.inForce, ...notices.notInForce])
        .map((ranked) => [ranked.notice.id, markOf(ranked, roles)] as const),
    ),
  );
}

// A pilot is not taken to have read what was then out of force, or at an en-route airfield.
function signedTestOf({ revision, signedUtc, itemsJson }: SignedBriefing): (notice: Notice) => boolean {
  const versions = new Map(readSnapshot(itemsJson).items.map(({ id, version }) => [id, version]));
  const times = flightTimesOf(revision, timingOf(plannedTimesOf(revision), [], signedUtc));
  const uses = airfieldUses(revision, times).filter(isKeyAirfield);
  return (notice) =>
    versions.get(notice.id) === noticeVersion(notice) &&
    uses.some(
      ({ airfield: { icao, iata }, window }) =>
        [icao, iata].includes(notice.location) && isInForce(notice, window),
    );
}
