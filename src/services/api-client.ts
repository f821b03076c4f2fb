import { FirebaseError } from 'firebase/app';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
} from 'firebase/firestore/lite';
import { httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';

import {
  crewUpdatesSchema,
  importAnswerSchema,
  tripDataSchema,
  tripUploadAnswerSchema,
} from '@/core/api/crew-calls';
import { withProtocol } from '@/core/api/protocol';
import { planRevisionSchema } from '@/core/aviation/plan/plan-schema';
import { storedFlightSchema } from '@/core/records/flight/flight-record';
import { crewMember, signedInAs } from '@/services/accounts';
import { downloadChart } from '@/services/chart-download';
import type { FirebaseClients } from '@/services/firebase';
import { timedCall } from '@/services/timed-call';
import type { ApiClient } from '@/services/types';

// Drawings and sign-offs are large, and a page has to arrive within one call's time.
const ENTRIES_PER_PAGE = 100;

// How the rules and the functions refuse a disabled account, which is no fault of the entry or the link
const MAY_BE_THE_ACCOUNT = ['permission-denied', 'functions/unauthenticated'];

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
      const { auth } = firebase();
      const account = await signedInAs(auth, userId);
      try {
        return await work(firebase());
      } catch (error) {
        if (error instanceof FirebaseError && MAY_BE_THE_ACCOUNT.includes(error.code))
          await crewMember(auth, account);
        throw error;
      }
    });
  }

  function call<Answer>(name: string, request: unknown, schema: z.ZodType<Answer>): Promise<Answer> {
    return asPilot(async (clients) => schema.parse(await callFunction(clients, name, request)));
  }

  return {
    listFlights: (sinceUtc) =>
      asPilot(async ({ firestore }) => {
        const assigned = query(collection(firestore, 'flights'), where('crewIds', 'array-contains', userId));
        const { docs } = await getDocs(
          sinceUtc ? query(assigned, where('lastUpdatedUtc', '>=', sinceUtc)) : assigned,
        );
        return docs.map((flight) => storedFlightSchema.parse(flight.data()));
      }),
    getFlight: (flightId) =>
      asPilot(async ({ firestore }) =>
        storedFlightSchema.parse((await getDoc(doc(firestore, 'flights', flightId))).data()),
      ),
    getPlan: (flightId, revisionId) => call('fetchPlan', { flightId, revisionId }, planRevisionSchema),
    listOwnEntries: (after) =>
      asPilot(async ({ firestore }) => {
        const own = query(
          collection(firestore, 'uploads'),
          where('ownerId', '==', userId),
          orderBy('sequence'),
          orderBy('id'),
          limit(ENTRIES_PER_PAGE),
        );
        const { docs } = await getDocs(after ? query(own, startAfter(after.sequence, after.id)) : own);
        const last = docs.at(-1);
        return {
          entries: docs.map((entry) => entry.data()),
          next: last ? { sequence: Number(last.get('sequence')), id: last.id } : null,
        };
      }),
    fetchTripData: (request) => call('fetchTripData', request, tripDataSchema),
    fetchCrewUpdates: (request) => call('fetchCrewUpdates', request, crewUpdatesSchema),
    downloadChart: (chart) => downloadChart(firebase, userId, chart),
    sendEntry: (entry) => asPilot(({ firestore }) => setDoc(doc(firestore, 'uploads', entry.id), entry)),
    sendImport: async (entry, xml) => (await call('importPlan', { entry, xml }, importAnswerSchema)).flight,
    sendClose: async (job, entries) =>
      (await call('ingestTripUpload', { job, entries }, tripUploadAnswerSchema)).receivedUtc,
  };
}
