import { z } from 'zod';

import type { PartItem } from '@/core/api/part-pages';
import type { Briefing, ChartFormat, Coverage, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { PartName } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Instant } from '@/core/aviation/time';
import type { User } from '@/core/aviation/user';
import type { Entry } from '@/core/records/entries/entry-schema';
import type { Flight } from '@/core/records/flight/flight-record';
import type { FlightReport } from '@/core/records/report/report-types';

const oneFlightSchema = z.object({ flightId: idSchema });

// The ops actions that give back all that is kept of one flight. Files come one to a call, since they are large.
export const archiveRequestSchemas = {
  readFlightRecord: oneFlightSchema,
  readSignedParts: oneFlightSchema.extend({ signOffId: idSchema }),
  readKeptPlan: oneFlightSchema.extend({ revisionId: idSchema }),
  readKeptChart: oneFlightSchema.extend({ version: idSchema }),
};

export type ServedParts = { [Name in PartName]: PartItem<Name>[] | null };

export function itemsOf(parts: ServedParts): Pick<Briefing, 'weather' | 'notices' | 'sigmets' | 'charts'> {
  return {
    weather: parts.weather ?? [],
    notices: [...(parts.notices ?? []), ...(parts.area ?? [])],
    sigmets: parts.sigmets ?? [],
    charts: parts.charts ?? [],
  };
}

export type FlightRecord = {
  readUtc: Instant;
  flight: Flight;
  report: FlightReport;
  revisions: PlanRevision[];
  // The crew's shared entries as they were sent, in the order that the ground received them
  uploads: { receivedUtc: Instant; entry: Record<string, unknown> }[];
  accounts: Pick<User, 'id' | 'email' | 'name'>[];
};

export type SignedParts = {
  parts: ServedParts;
  // The Update data that last brought each part
  fetches: Partial<Record<PartName, { fetchedUtc: Instant; coverage: Coverage[] }>>;
  flightNotices: OpsNotice[];
  // The pilot's own, as they had set them by then
  minimaEntries: Entry[];
};

export type ArchiveAnswers = {
  readFlightRecord: FlightRecord;
  readSignedParts: SignedParts;
  readKeptPlan: string;
  // Null when no such file is kept
  readKeptChart: { format: ChartFormat; base64: string } | null;
};
