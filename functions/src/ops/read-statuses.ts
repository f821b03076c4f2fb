import { mapValues, pick, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { isReadable, type OpsAnswers, type PilotProgress } from '@/core/api/ops-answers';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import { opsNoticesInForce } from '@/core/records/entries/personal';

import { accountsById, isActiveCrew } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { whereIn } from '../backend/queries';
import { currentOpsNotices } from '../briefing/company-store';
import { uploadsIn } from '../entries/entry-store';
import { isForCurrentPlan, readFlights, type ReportedFlight } from './read-reports';

// By notice, so that marks on notices long ended cost no reads.
async function readMarksOn(db: Firestore, notices: OpsNotice[], pilotIds: string[]): Promise<Entry[]> {
  const queries = notices.map(({ id }) =>
    whereIn(uploadsIn(db).where('noticeId', '==', id), 'ownerId', pilotIds),
  );
  return (await Promise.all(queries))
    .flat()
    .flatMap((upload) => entrySchema.safeParse(upload.data()).data ?? []);
}

function unreadBy(
  pilotId: string,
  notices: OpsNotice[],
  marks: Entry[],
  now: Instant,
): PilotProgress['unreadNotices'] {
  const own = marks.filter(({ ownerId }) => ownerId === pilotId);
  return opsNoticesInForce(notices, own, now)
    .filter(({ isRead }) => !isRead)
    .map(({ id, title }) => ({ id, title }));
}

function progressOf(
  pilotId: string,
  { flight, packages, report }: ReportedFlight,
): Pick<PilotProgress, 'briefing' | 'signedUtc'> {
  const gathered = packages.find((record) => record.pilotId === pilotId);
  const signOff = report.signOffs.find((signed) => signed.pilotId === pilotId && signed.isForFlownPlan);
  const briefing = gathered && {
    gatheredUtc: gathered.gatheredUtc,
    isForCurrentPlan: isForCurrentPlan(flight, gathered),
    failedParts: PART_NAMES.filter((name) => gathered.parts[name] === null),
  };
  return { briefing: briefing ?? null, signedUtc: signOff?.signedUtc ?? null };
}

export async function readStatuses(
  backend: Backend,
  { flightIds }: OpsRequest<'readStatuses'>,
): Promise<OpsAnswers['readStatuses']> {
  const { db, auth } = backend;
  const now = backend.now();
  const [flights, notices] = await Promise.all([readFlights(backend, flightIds), currentOpsNotices(db, now)]);
  const pilotIds = uniq(flights.filter(isReadable).flatMap(({ flight }) => flight.crewIds));
  const [accounts, marks] = await Promise.all([
    accountsById(auth, pilotIds),
    readMarksOn(db, notices, pilotIds),
  ]);

  return flights.map((reported) => {
    if (!isReadable(reported)) return reported;
    const { flight, report } = reported;
    const uncounted = report.listedEntries.filter(({ reason }) => reason === 'afterRemoval');
    return {
      ...pick(report, ['flightId', 'flightNumber', 'date', 'depIcao', 'destIcao', 'etdUtc']),
      ...pick(report, ['ofpNumber', 'state', 'isCancelled', 'massUnit']),
      crew: flight.crewIds.map((id) => ({
        id,
        email: accounts.get(id)?.email ?? '',
        name: accounts.get(id)?.name ?? id,
        canSignIn: isActiveCrew(accounts.get(id)),
        unreadNotices: unreadBy(id, notices, marks, now),
        ...progressOf(id, reported),
      })),
      uncountedPilots: uniq(uncounted.map(({ entry }) => entry.ownerName)),
      times: mapValues(report.times, ({ actual }) => actual),
      lastWaypoint: report.navLog.findLast(({ status, ataUtc }) => status === 'recorded' && ataUtc) ?? null,
    };
  });
}
