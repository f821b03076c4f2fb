import type { ChartDoc } from '@/aviation/briefing/briefing-schema';
import type { PartStatuses } from '@/aviation/briefing/parts';
import type { Entry } from '@/aviation/entries/entry-schema';
import type { MarkedOpsNotice } from '@/aviation/entries/personal';
import type { PlanRevision } from '@/aviation/plan/plan-schema';
import type { AttentionItem, Review } from '@/aviation/review/review-types';
import type { Instant } from '@/aviation/time/instant';

// What the briefing's screens have worked out. The PDF takes it as it is, so the two can't disagree.
export type Verdicts = { review: Review; attention: AttentionItem[]; hasChangedSinceSignOff: boolean };

// All that goes into a briefing PDF
export type BriefingPaper = Verdicts & {
  revision: PlanRevision;
  entries: Entry[];
  parts: PartStatuses;
  charts: ChartDoc[];
  opsNotices: MarkedOpsNotice[];
  isCancelled: boolean;
  // Whose minima, read marks and sign-off it goes by
  pilotName: string;
  now: Instant;
};
