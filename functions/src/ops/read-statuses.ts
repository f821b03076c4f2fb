import { mapValues, pick, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { isReadable, type OpsAnswers } from '@/core/api/ops-answers';
import type { FlightProgress, PilotProgress } from '@/core/api/ops-day-calls';
import type { OpsRequest } from '@/core/api/ops-requests';
import type { OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { PART_NAMES } from '@/core/aviation/briefing/parts';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { minutesAfter, minutesBetween, type Instant } from '@/core/aviation/time';
import { entrySchema, type Entry } from '@/core/records/entries/entry-schema';
import { opsNoticesInForce } from '@/core/records/entries/personal';
import { opsNoticesFor } from '@/core/records/flight/flight-record';
import type { ReportedWaypoint } from '@/core/records/report/reported-waypoints';
import { hasLanded, type LogTimes } from '@/core/records/trip/trip-log';
import { flightTimesOf } from '@/core/review/flight-times';

import { accountsById, isActiveCrew } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { whereIn } from '../backend/queries';
import { currentOpsNotices } from '../briefing/company-store';
import { uploadsIn } from '../entries/entry-store';
import { daysAfter } from './find-flights';
import { basisOf } from './flight-basis';
import { isForCurrentPlan, readFlights, unreadable, type ReportedFlight } from './read-reports';

// By notice, so that marks on notices long ended cost no reads.
export async function readMarksOn(db: Firestore, notices: OpsNotice[], pilotIds: string[]): Promise<Entry[]> {
  const queries = uniq(notices.map(({ id }) => id)).map((id) =>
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

function estimatesOf(
  revision: PlanRevision,
  times: LogTimes,
  last: ReportedWaypoint | null,
): FlightProgress['estimates'] {
  const { offBlockUtc, takeoffUtc, landingUtc: byDeparture } = flightTimesOf(revision, times);
  const minutesLate = last?.differenceMinutes ?? null;
  const planned = flightTimesOf(revision, {}).landingUtc;
  const landingUtc =
    times.landingUtc ?? (minutesLate === null ? byDeparture : minutesAfter(planned, minutesLate));
  const taxiMinutes = minutesBetween(planned, revision.plan.estimated.onBlockUtc ?? planned);
  return {
    offBlockUtc,
    takeoffUtc,
    landingUtc,
    onBlockUtc: times.onBlockUtc ?? minutesAfter(landingUtc, taxiMinutes),
  };
}

export async function readStatuses(
  backend: Backend,
  { flightIds }: OpsRequest<'readStatuses'>,
): Promise<OpsAnswers['readStatuses']> {
  const { db, auth } = backend;
  const now = backend.now();
  const [flights, notices] = await Promise.all([readFlights(backend, flightIds), currentOpsNotices(db, now)]);
  const pilotIds = uniq(flights.filter(isReadable).flatMap(({ flight }) => flight.crewIds));
  const [accounts, companyMarks] = await Promise.all([
    accountsById(auth, pilotIds),
    readMarksOn(db, notices, pilotIds),
  ]);

  async function statusOf(reported: ReportedFlight): Promise<FlightProgress> {
    const { flight, revisions, report } = reported;
    const revision = revisions.find(
      ({ revisionId }) => revisionId === (report.laterPlan ?? report).revisionId,
    );
    if (!revision) throw new Error(`The plan of ${flight.id} is missing`);
    const marks = [...companyMarks, ...(await readMarksOn(db, flight.opsNotices, flight.crewIds))];
    const times = mapValues(report.times, ({ actual }) => actual);
    const lastWaypoint =
      report.navLog.findLast(({ status, ataUtc }) => status === 'recorded' && ataUtc) ?? null;
    const uncounted = report.listedEntries.filter(({ reason }) => reason === 'afterRemoval');
    const isOver =
      hasLanded(times) ||
      report.state === 'closed' ||
      flight.isCancelled ||
      flight.etdUtc < daysAfter(now, -1);
    return {
      ...pick(report, [
        'flightId',
        'flightNumber',
        'date',
        'depIcao',
        'destIcao',
        'etdUtc',
        'state',
        'isCancelled',
      ]),
      ...pick(report, [
        'ofpNumber',
        'registration',
        'aircraftType',
        'massUnit',
        'fuelOrder',
        'signOffs',
        'flags',
      ]),
      crew: flight.crewIds.map((id) => ({
        id,
        email: accounts.get(id)?.email ?? '',
        name: accounts.get(id)?.name ?? id,
        role: flight.crewRoles[id] ?? null,
        canSignIn: isActiveCrew(accounts.get(id)),
        unreadNotices: unreadBy(id, opsNoticesFor(flight, notices), marks, now),
        ...progressOf(id, reported),
      })),
      uncountedPilots: uniq(uncounted.map(({ entry }) => entry.ownerName)),
      times,
      estimates: estimatesOf(revision, times, lastWaypoint),
      lastWaypoint,
      basis: isOver ? null : await basisOf(backend, reported, revision, marks),
    };
  }

  return Promise.all(
    flights.map((read) =>
      isReadable(read) ? statusOf(read).catch((error) => unreadable(read.flight.id, error)) : read,
    ),
  );
}
