import { mapValues, pick, uniqBy, zipObject } from 'es-toolkit';

import { itemsOf, type ServedParts } from '@/core/api/ops-archive-calls';
import type { FetchedBriefing, FlightBasis, SignedBriefing } from '@/core/api/ops-day-calls';
import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES, type PartName } from '@/core/aviation/briefing/parts';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { isNoticeInForce, minimaInUse } from '@/core/records/entries/personal';
import { countEntries } from '@/core/records/flight/counting';
import { opsNoticesFor, type Flight } from '@/core/records/flight/flight-record';
import { signOffBy } from '@/core/records/flight/sign-off';
import { readUploads } from '@/core/records/report/uploaded-entries';
import { isOnStand, tripLogOf } from '@/core/records/trip/trip-log';
import { snapshotOf } from '@/core/review/snapshot';

import type { Backend } from '../backend/backend';
import { chartsOf } from '../briefing/chart-store';
import type { PackageRecord } from '../briefing/package-record';
import { servedItems } from '../briefing/served-parts';
import { uploadsIn } from '../entries/entry-store';
import { briefedPlaces } from './held-places';
import type { ReportedFlight } from './read-reports';

// A part is null when it was never received, or its version is not kept.
export async function servedParts(
  backend: Backend,
  flight: Flight,
  versions: Partial<Record<PartName, string>>,
): Promise<ServedParts> {
  const items = PART_NAMES.map((name) => {
    const version = versions[name];
    return version ? servedItems(backend, flight, name, version) : null;
  });
  return zipObject(PART_NAMES, await Promise.all(items)) as ServedParts;
}

async function fetchedBriefing(
  backend: Backend,
  flight: Flight,
  { pilotId, parts }: PackageRecord,
): Promise<FetchedBriefing> {
  const versions = mapValues(pick(parts, ['weather', 'notices', 'area', 'sigmets']), (part) => part?.version);
  const { weather, notices, sigmets } = itemsOf(await servedParts(backend, flight, versions));
  return { pilotId, weather, ids: [...notices, ...sigmets].map(({ id }) => id) };
}

// The wordings of the flight's own notices that this pilot had read, as they had to before signing
export function flightNoticesSigned(
  flight: Flight,
  { ownerId, madeUtc }: EntryOf<'signOff'>,
  marks: Entry[],
): OpsNotice[] {
  const own = entriesOfKind(marks, 'readMark').filter(
    (mark) => mark.ownerId === ownerId && mark.madeUtc <= madeUtc,
  );
  const inForceIds = flight.opsNotices
    .filter((notice) => isNoticeInForce(notice, madeUtc))
    .map(({ id }) => id);
  const read = flight.opsNotices.filter(
    ({ id, version }) =>
      inForceIds.includes(id) && own.some((mark) => mark.noticeId === id && mark.version === version),
  );
  return uniqBy(read.reverse(), ({ id }) => id);
}

export async function basisOf(
  backend: Backend,
  { flight, uploads, packages }: ReportedFlight,
  revision: PlanRevision,
  marks: Entry[],
): Promise<FlightBasis> {
  const entries = countEntries(flight, readUploads(flight, uploads).entries).counted;

  async function signedBriefing(signOff: EntryOf<'signOff'>): Promise<SignedBriefing> {
    if (!signOff.partVersions) {
      return {
        signOff,
        itemsJson: (await uploadsIn(backend.db).doc(signOff.id).get()).get('itemsJson') ?? '',
      };
    }
    const parts = await servedParts(backend, flight, signOff.partVersions);
    const itemsJson = snapshotOf({
      briefing: { ...itemsOf(parts), airfields: revision.airfields, firs: [], coverage: [] },
      opsNotices: [...flightNoticesSigned(flight, signOff, marks), ...(parts.opsNotices ?? [])],
      minima: minimaInUse(parts.minima ?? [], []),
    });
    return { signOff, itemsJson };
  }

  const signOffs = isOnStand(tripLogOf(entries))
    ? flight.crewIds.flatMap((pilotId) => signOffBy(entries, pilotId, revision.revisionId) ?? [])
    : [];
  const [fetched, signed, charts] = await Promise.all([
    Promise.all(packages.map((gathered) => fetchedBriefing(backend, flight, gathered))),
    Promise.all(signOffs.map(signedBriefing)),
    signOffs.length > 0 ? chartsOf(backend.db, flight.id) : [],
  ]);
  return {
    revision,
    entries,
    places: briefedPlaces(revision),
    opsNotices: opsNoticesFor(flight, []),
    fetched,
    signed,
    charts,
  };
}
