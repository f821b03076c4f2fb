import { zipObject } from 'es-toolkit';

import type { Briefing } from '@/core/aviation/briefing/briefing-schema';
import {
  PART_NAMES,
  type PartName,
  type PartStatus,
  type PartStatuses,
} from '@/core/aviation/briefing/parts';
import { limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import { plannedFigures } from '@/core/aviation/fuel/recalculate';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Minima } from '@/core/aviation/weather/minima';
import type { Entry } from '@/core/records/entries/entry-schema';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { plannedTimesOf, timingOf } from '@/core/review/flight-times';
import { needsAttention } from '@/core/review/needs-attention';
import { reviewBriefing } from '@/core/review/review-briefing';
import type { AttentionItem, Review } from '@/core/review/review-types';

type FlightToJudge = {
  revision: PlanRevision;
  entries: Entry[];
  briefing: Briefing;
  minima: Minima[];
};

// For the ground: the review and the Needs attention list that a phone with this briefing shows at `now`
export function judgeFlight(
  { revision, entries, briefing, minima }: FlightToJudge,
  parts: PartStatuses,
  now: Instant,
  orderCautions: string[] = [],
): { review: Review; attention: AttentionItem[] } {
  const timing = timingOf(plannedTimesOf(revision), entries, now);
  const review = reviewBriefing({ revision, briefing, minima, timing });
  const load = savedRecalcs(entries, revision.revisionId)[0] ?? plannedFigures(revision.plan);
  const exceededLimits = limitWarnings(load, revision.plan);
  const cautions = [...orderCautions, ...loadCautions(load, revision.plan)];
  return {
    review,
    attention: needsAttention({ review, parts, exceededLimits, loadCautions: cautions, now }),
  };
}

export function partStatuses(statusOf: (name: PartName) => PartStatus): PartStatuses {
  return zipObject(PART_NAMES, PART_NAMES.map(statusOf));
}

// What a phone would show in red straight after Update data
export function warningsAfterUpdate(
  flight: FlightToJudge,
  now: Instant,
): { review: Review; warnings: AttentionItem[] } {
  const { review, attention } = judgeFlight(
    flight,
    partStatuses(() => ({ fetchedUtc: now, isStale: false })),
    now,
  );
  return { review, warnings: attention.filter(({ level }) => level === 'warning') };
}
