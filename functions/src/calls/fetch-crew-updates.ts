import { zip } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';

import { crewUpdatesRequestSchema, type CrewUpdates, type CrewUpdatesRequest } from '@/core/api/crew-calls';

import { callableFor, readRequest, type Callable } from '../backend/access';
import { nullOnFailure, type Backend } from '../backend/backend';
import { readEach } from '../backend/queries';
import { companyMinima } from '../briefing/minima-store';
import { currentOpsNotices } from '../briefing/ops-notice-store';
import { answerPart, withoutCoverage } from '../briefing/part-answer';
import { crewEntriesOf } from '../entries/crew-entries';
import { flightsIn } from '../flights/flight-store';

async function entriesByFlight(
  db: Firestore,
  pilotId: string,
  asked: CrewUpdatesRequest['flights'],
): Promise<CrewUpdates['crewEntries']> {
  const references = asked.map(({ flightId }) => flightsIn(db).doc(flightId));
  const answers = zip(await readEach(db, references), asked).map(async ([stored, { knownEntries }]) => {
    const flight = stored.data();
    if (!flight?.crewIds.includes(pilotId)) return [];
    return [[flight.id, await crewEntriesOf(db, flight, knownEntries)] as const];
  });
  return Object.fromEntries((await Promise.all(answers)).flat());
}

export function fetchCrewUpdates(backend: Backend): Callable {
  const { db } = backend;
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId): Promise<CrewUpdates> => {
    const { known, flights } = readRequest(crewUpdatesRequestSchema, data);
    const [opsNotices, minima, crewEntries] = await Promise.all([
      nullOnFailure(withoutCoverage(currentOpsNotices(db, backend.now()))),
      nullOnFailure(withoutCoverage(companyMinima(db))),
      entriesByFlight(db, pilotId, flights),
    ]);
    return {
      opsNotices: answerPart(opsNotices, known.opsNotices),
      minima: answerPart(minima, known.minima),
      crewEntries,
    };
  });
}
