import { pick, sortBy } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';

import { isReadable, type OpsAnswers } from '@/core/api/ops-answers';
import type { FlightRecord, SignedParts } from '@/core/api/ops-archive-calls';
import type { OpsRequest } from '@/core/api/ops-requests';
import { chartDocSchema } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';
import { isSharedKind } from '@/core/records/entries/entry-kinds';
import { readableEntries } from '@/core/records/entries/entry-schema';
import { entriesOfKind } from '@/core/records/entries/merge';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';
import { readUploads } from '@/core/records/report/uploaded-entries';

import { accountsById } from '../backend/accounts';
import type { Backend } from '../backend/backend';
import { dataOf, whereIn } from '../backend/queries';
import { chartPath } from '../briefing/chart-store';
import { uploadsIn } from '../entries/entry-store';
import { readFlight, requireFlight } from '../flights/flight-store';
import { signedFetches } from '../flights/gatherings';
import { readPlanXml, revisionKeysOf } from '../flights/plan-store';
import { flightNoticesSigned, servedParts } from './flight-basis';
import { readFlights } from './read-reports';
import { readMarksOn } from './read-statuses';

async function flightNamed({ db }: Backend, flightId: string): Promise<Flight> {
  return requireFlight(await readFlight(db, flightId), flightId);
}

export async function readFlightRecord(
  backend: Backend,
  { flightId }: OpsRequest<'readFlightRecord'>,
): Promise<FlightRecord> {
  const [read] = await readFlights(backend, [flightId]);
  if (!read || !isReadable(read)) throw new Refusal(`${flightId} could not be read. ${read?.failure}`);
  const { flight, revisions, report } = read;
  const [stored, accounts] = await Promise.all([
    whereIn(uploadsIn(backend.db).where('kind', '!=', 'note'), 'flightId', flightIdsOf(flight)),
    accountsById(backend.auth, flight.everCrewIds),
  ]);
  const uploads = stored
    .filter(
      (upload) => flight.everCrewIds.includes(upload.get('ownerId')) && isSharedKind(upload.get('kind')),
    )
    .map((upload) => ({ receivedUtc: upload.createTime.toDate().toISOString(), entry: upload.data() }));
  return {
    readUtc: backend.now(),
    flight,
    report,
    revisions,
    uploads: sortBy(uploads, ['receivedUtc', ({ entry }) => entry.sequence]),
    accounts: [...accounts.values()].map((account) => pick(account, ['id', 'email', 'name'])),
  };
}

export async function readSignedParts(
  backend: Backend,
  { flightId, signOffId }: OpsRequest<'readSignedParts'>,
): Promise<SignedParts> {
  const uploads = uploadsIn(backend.db);
  const flight = await flightNamed(backend, flightId);
  const [signOff] = entriesOfKind(
    readUploads(flight, dataOf([await uploads.doc(signOffId).get()])).entries,
    'signOff',
  );
  if (!signOff) throw new HttpsError('not-found', `${flightId} has no such sign-off.`);
  const [parts, fetches, marks, minima] = await Promise.all([
    servedParts(backend, flight, signOff.partVersions ?? {}),
    signedFetches(backend.db, flight, signOff),
    readMarksOn(backend.db, flight.opsNotices, [signOff.ownerId]),
    uploads.where('ownerId', '==', signOff.ownerId).where('kind', '==', 'minima').get(),
  ]);
  return {
    parts,
    fetches,
    flightNotices: flightNoticesSigned(flight, signOff, marks),
    minimaEntries: readableEntries(dataOf(minima.docs)).filter(({ madeUtc }) => madeUtc <= signOff.madeUtc),
  };
}

export async function readKeptPlan(
  backend: Backend,
  { flightId, revisionId }: OpsRequest<'readKeptPlan'>,
): Promise<string> {
  const key = revisionKeysOf(await flightNamed(backend, flightId)).find(
    (kept) => kept.revisionId === revisionId,
  );
  if (!key) throw new HttpsError('not-found', `${flightId} has no such plan.`);
  return readPlanXml(backend, key);
}

// A format-1 sign-off has a chart's version and not its format, so each format is tried.
export async function readKeptChart(
  backend: Backend,
  { flightId, version }: OpsRequest<'readKeptChart'>,
): Promise<OpsAnswers['readKeptChart']> {
  for (const id of flightIdsOf(await flightNamed(backend, flightId))) {
    for (const format of chartDocSchema.shape.format.options) {
      const path = chartPath({ flightId: id, version, format });
      if (await backend.files.has(path))
        return { format, base64: (await backend.files.read(path)).toString('base64') };
    }
  }
  return null;
}
