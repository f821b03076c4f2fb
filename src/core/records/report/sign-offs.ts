import type { PartName } from '@/core/aviation/briefing/parts';
import { cutToMinute, type Instant } from '@/core/aviation/time';
import { entriesOfKind } from '@/core/records/entries/merge';
import { hasLeft } from '@/core/records/flight/flight-state';
import { offBlockRevision, type FlightHistory } from '@/core/records/flight/off-block-revision';
import { signOffBy } from '@/core/records/flight/sign-off';
import { tripLogOf } from '@/core/records/trip/trip-log';

export type ReportedSignOff = {
  pilotId: string;
  accountName: string;
  // As the pilot typed it
  name: string;
  crewRole: string;
  signedUtc: Instant;
  ofpNumber: string | null;
  // False when it is for another plan than the one that this pilot had at off-block, or has until then
  isForFlownPlan: boolean;
  isAfterOffBlock: boolean;
  staleParts: PartName[];
  missingParts: PartName[];
};

export type SignOffReport = {
  signOffs: ReportedSignOff[];
  // Assigned pilots who have not signed the plan that they fly
  unsignedCrewIds: string[];
  // The flight has left, and nobody had signed its plan by then.
  leftUnsigned: boolean;
};

export function signOffReport(history: FlightHistory): SignOffReport {
  const { flight, revisions, entries } = history;
  const { offBlockUtc } = tripLogOf(entries);

  const signOffs = entriesOfKind(entries, 'signOff').map((entry) => ({
    pilotId: entry.ownerId,
    accountName: entry.ownerName,
    name: entry.name,
    crewRole: entry.crewRole,
    signedUtc: entry.madeUtc,
    ofpNumber: revisions.find(({ revisionId }) => revisionId === entry.revisionId)?.plan.ofpNumber ?? null,
    isForFlownPlan: entry.revisionId === offBlockRevision(history, entry.ownerId).revisionId,
    isAfterOffBlock: offBlockUtc !== null && cutToMinute(entry.madeUtc) > offBlockUtc,
    staleParts: entry.staleParts,
    missingParts: entry.missingParts,
  }));

  return {
    signOffs,
    unsignedCrewIds: flight.crewIds.filter(
      (pilotId) => !signOffBy(entries, pilotId, offBlockRevision(history, pilotId).revisionId),
    ),
    leftUnsigned:
      hasLeft(entries) && !signOffs.some((signOff) => signOff.isForFlownPlan && !signOff.isAfterOffBlock),
  };
}
