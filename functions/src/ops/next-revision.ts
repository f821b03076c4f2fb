import { difference, differenceBy, isSubset, union } from 'es-toolkit';

import type { Airfield, PlanDocument } from '@/core/aviation/plan/plan-schema';
import { withFurtherAirfields } from '@/core/readers/plan/airfields';
import { opsFlightId, type Flight } from '@/core/records/flight/flight-record';

import { jsonDigest } from '../backend/digest';
import type { AddedPlaces, StoredRevision } from '../flights/plan-store';

function icaoOf(airfield: Airfield): string {
  return airfield.icao;
}

// An id is the plan's version and then that of the places added to it.
function planVersionIn(revisionId: string): string | undefined {
  return revisionId.split('-')[0];
}

// Places added to one revision stay with the next, so a bare plan after a folder loses no NOTAMs.
function addedPlaces(
  document: PlanDocument,
  named: AddedPlaces,
  earlier: AddedPlaces | undefined,
): AddedPlaces {
  const airfields = withFurtherAirfields(document.airfields, [
    ...named.airfields,
    ...(earlier?.airfields ?? []),
  ]);
  return {
    airfields: differenceBy(airfields, document.airfields, icaoOf),
    firs: difference(union(named.firs, earlier?.firs ?? []), document.firs),
  };
}

// The id comes from what was read and not from the XML, so the same plan saved another way is no revision.
export function nextRevision(
  document: PlanDocument,
  named: AddedPlaces,
  current: StoredRevision | undefined,
): StoredRevision {
  const added = addedPlaces(document, named, current?.added);
  const addedCodes = [added.airfields.map(icaoOf).sort(), [...added.firs].sort()];
  return {
    ...document,
    flightId: opsFlightId(document.flight),
    revisionId: `${jsonDigest(document)}-${jsonDigest(addedCodes).slice(0, 6)}`,
    airfields: [...document.airfields, ...added.airfields],
    // A folder's list, which takes in the plan's, is the one in flying order.
    firs: union(isSubset(named.firs, document.firs) ? named.firs : document.firs, added.firs),
    added,
  };
}

// True for a plan that was computed before the current one, or that the current one has replaced.
export function isSuperseded(revision: StoredRevision, current: StoredRevision, flight: Flight): boolean {
  const version = planVersionIn(revision.revisionId);
  if (version === planVersionIn(current.revisionId)) return false;
  const { computedUtc } = revision.plan;
  const isOlder = computedUtc !== null && computedUtc < (current.plan.computedUtc ?? '');
  return isOlder || flight.revisions.some(({ revisionId }) => planVersionIn(revisionId) === version);
}
