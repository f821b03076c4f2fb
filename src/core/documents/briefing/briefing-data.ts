import type { ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import type { PartStatuses } from '@/core/aviation/briefing/parts';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { Entry } from '@/core/records/entries/entry-schema';
import type { MarkedOpsNotice } from '@/core/records/entries/personal';
import type { AttentionItem, Review } from '@/core/review/review-types';

// What the briefing's screens have worked out. The PDF takes it as it is, so the two can't disagree.
export type ReviewResults = { review: Review; attention: AttentionItem[]; hasChangedSinceSignOff: boolean };

// All that goes into a briefing PDF
export type BriefingPdfData = ReviewResults & {
  revision: PlanRevision;
  // With the earlier plans that were signed or flown
  revisions: PlanRevision[];
  entries: Entry[];
  parts: PartStatuses;
  charts: ChartDoc[];
  opsNotices: MarkedOpsNotice[];
  isCancelled: boolean;
  // Whose minima, read marks and sign-off it goes by
  pilotName: string;
  now: Instant;
};

// A text document is often a line or two, so it runs on in the briefing and takes no page of its own.
export type ChartAttachment = { pageCount: number } | { text: string } | { whyLeftOut: string };
export type AttachedChart = ChartDoc & ChartAttachment;
