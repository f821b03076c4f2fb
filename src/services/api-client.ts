import { FirebaseError } from 'firebase/app';
import { doc, setDoc } from 'firebase/firestore/lite';
import { httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';

import {
  crewUpdatesSchema,
  flightAnswerSchema,
  flightListSchema,
  packXml,
  tripDataSchema,
} from '@/core/api/crew-calls';
import { partPageSchema } from '@/core/api/part-pages';
import { withProtocol } from '@/core/api/protocol';
import { planRevisionSchema } from '@/core/aviation/plan/plan-schema';
import type { Entry } from '@/core/records/entries/entry-schema';
import { signedInAs } from '@/services/accounts';
import { downloadChart } from '@/services/chart-download';
import type { FirebaseClients } from '@/services/firebase';
import { timedCall } from '@/services/timed-call';
import type { ApiClient } from '@/services/types';

export async function callFunction(
  clients: FirebaseClients,
  name: string,
  request: unknown,
): Promise<unknown> {
  const { data } = await httpsCallableFromURL(
    clients.functions,
    `${clients.functionsUrl}/${name}`,
  )(withProtocol(request));
  return data;
}

export function createApiClient(firebase: () => FirebaseClients, userId: string): ApiClient {
  function asPilot<Answer>(work: (clients: FirebaseClients) => Promise<Answer>): Promise<Answer> {
    return timedCall(async () => {
      await signedInAs(firebase().auth, userId);
      return work(firebase());
    });
  }

  function call<Answer>(name: string, request: unknown, schema: z.ZodType<Answer>): Promise<Answer> {
    return asPilot(async (clients) => schema.parse(await callFunction(clients, name, request)));
  }

  async function writeEntry(clients: FirebaseClients, entry: Entry): Promise<void> {
    try {
      await setDoc(doc(clients.firestore, 'uploads', entry.id), entry);
    } catch (error) {
      // The rules don't say why they refuse. A function does, if it is the session that has ended.
      const isDenied = error instanceof FirebaseError && error.code === 'permission-denied';
      if (isDenied) await callFunction(clients, 'fetchCrewUpdates', { known: {}, flights: [] });
      throw error;
    }
  }

  return {
    listFlights: (request) => call('listFlights', request, flightListSchema),
    getPlan: (flightId, revisionId) => call('fetchPlan', { flightId, revisionId }, planRevisionSchema),
    fetchTripData: (request) => call('fetchTripData', request, tripDataSchema),
    fetchPartPage: (request) => call('fetchPartPage', request, partPageSchema),
    fetchCrewUpdates: (request) => call('fetchCrewUpdates', request, crewUpdatesSchema),
    downloadChart: (chart) => downloadChart(firebase, userId, chart),
    sendEntry: (entry) => asPilot((clients) => writeEntry(clients, entry)),
    sendImport: async (entry, xml) =>
      (await call('importPlan', { entry, packedXml: packXml(xml) }, flightAnswerSchema)).flight,
    sendClose: async (job, entries) =>
      (await call('ingestTripUpload', { job, entries }, flightAnswerSchema)).flight,
  };
}
