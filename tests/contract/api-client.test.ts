import { randomUUID } from 'node:crypto';

import { sortBy } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

import { newRevision } from '@/core/records/flight/revisions';
import { createApiClient } from '@/services/api-client';

import { planXml } from '../../dev/demo/plan-xml';
import { functionsUrl } from '../../dev/emulators/admin';
import { asOps, emulators, publishPlan, resetGround } from '../support/ground';
import { closeRequest, entryBy, importRequest, NOW } from '../support/ground-trip';
import { memoryGround } from '../support/memory-ground';
import { CAPTAIN, FIRST_OFFICER, OTHER_PILOT } from '../support/people';
import { PLAN } from '../support/test-app';
import { fuel } from '../support/trip-entries';

const FLIGHT = 'CK101_2027-01-15_EGPH_LPFR';
const NOTE = { kind: 'note', noteId: 'note-1', value: { kind: 'text', text: 'Stand 12' } };
const REFUSED = { kind: 'refused' };

async function inMemory() {
  const ground = memoryGround();
  ground.publish(FLIGHT, PLAN, [CAPTAIN.id, FIRST_OFFICER.id]);
  return {
    apiOf: async ({ id }) => ground.apiFor(id),
    unassignFirstOfficer: async () => ground.change(FLIGHT, { crewIds: [CAPTAIN.id] }),
    close: async () => {},
  };
}

async function onEmulators() {
  const { projectId, apiKey, host, authPort, firestorePort } = emulators();
  const apps = [];
  await resetGround(NOW);
  await publishPlan(PLAN.xml, [CAPTAIN, FIRST_OFFICER]);
  return {
    async apiOf({ id, email, password }) {
      const app = initializeApp({ projectId, apiKey }, randomUUID());
      apps.push(app);
      const clients = {
        auth: initializeAuth(app),
        firestore: getFirestore(app),
        functions: getFunctions(app),
        functionsUrl: functionsUrl(emulators()),
      };
      connectAuthEmulator(clients.auth, `http://${host}:${authPort}`, { disableWarnings: true });
      connectFirestoreEmulator(clients.firestore, host, firestorePort);
      await signInWithEmailAndPassword(clients.auth, email, password);
      return createApiClient(() => clients, id);
    },
    unassignFirstOfficer: () => asOps('unassign', { flightId: FLIGHT, crew: [FIRST_OFFICER.email] }),
    close: () => Promise.all(apps.map(deleteApp)),
  };
}

setLogLevel('silent');

// The sync and fault tests prove something only while the server in memory behaves as the real one does.
describe.each([
  ['the server in memory', inMemory],
  ['the emulators', onEmulators],
])('%s', (_name, start) => {
  let ground, captain, firstOfficer;

  beforeEach(async () => {
    ground = await start();
    captain = await ground.apiOf(CAPTAIN);
    firstOfficer = await ground.apiOf(FIRST_OFFICER);
  });

  afterEach(() => ground.close());

  async function crewEntries(api, knownEntries = null) {
    const updates = await api.fetchCrewUpdates({ known: {}, flights: [{ flightId: FLIGHT, knownEntries }] });
    return updates.crewEntries[FLIGHT];
  }

  async function sentByCaptain(body = fuel('upliftKg', 4200)) {
    const entry = entryBy(CAPTAIN, FLIGHT, body);
    await captain.sendEntry(entry);
    return entry;
  }

  test('list a flight for its crew', async () => {
    expect(await captain.listFlights(null)).toMatchObject([{ id: FLIGHT }]);
  });

  test('leave out a flight that has not changed since the time asked', async () => {
    expect(await captain.listFlights('2027-01-16T00:00:00.000Z')).toEqual([]);
  });

  test('give a flight’s plan', async () => {
    const [{ revisionId }] = (await captain.getFlight(FLIGHT)).revisions;

    expect(await captain.getPlan(FLIGHT, revisionId)).toEqual(newRevision(PLAN, FLIGHT, revisionId));
  });

  test('refuse a flight to a pilot who was never on it', async () => {
    await expect((await ground.apiOf(OTHER_PILOT)).getFlight(FLIGHT)).rejects.toMatchObject(REFUSED);
  });

  test('refuse a briefing to a pilot who was taken off the flight', async () => {
    await ground.unassignFirstOfficer();

    await expect(
      firstOfficer.fetchTripData({ flightId: FLIGHT, known: {}, knownEntries: null }),
    ).rejects.toMatchObject(REFUSED);
  });

  test('leave out a part that the phone already has', async () => {
    const request = { flightId: FLIGHT, known: {}, knownEntries: null };
    const { weather } = await captain.fetchTripData(request);

    const again = await captain.fetchTripData({ ...request, known: { weather: weather.versions } });

    expect(again.weather.items).toBeNull();
  });

  test('store an entry once when it is sent twice', async () => {
    const entry = await sentByCaptain();

    await captain.sendEntry(entry);

    expect((await captain.listOwnEntries(null)).entries).toEqual([entry]);
  });

  test('refuse another entry under the same id', async () => {
    const entry = await sentByCaptain();

    await expect(captain.sendEntry({ ...entry, value: 1 })).rejects.toMatchObject(REFUSED);
  });

  test('refuse an entry in another pilot’s name', async () => {
    await expect(firstOfficer.sendEntry(entryBy(CAPTAIN, FLIGHT, NOTE))).rejects.toMatchObject(REFUSED);
  });

  test('list a pilot’s own entries on from the cursor', async () => {
    await sentByCaptain();
    const { next } = await captain.listOwnEntries(null);

    const later = await sentByCaptain(NOTE);

    expect((await captain.listOwnEntries(next)).entries).toEqual([later]);
  });

  test('give one pilot’s entry to the other', async () => {
    const entry = await sentByCaptain();

    expect((await crewEntries(firstOfficer)).entries).toEqual([entry]);
  });

  test('keep a note from the other pilot', async () => {
    await sentByCaptain(NOTE);

    expect((await crewEntries(firstOfficer)).entries).toEqual([]);
  });

  test('keep an outsider’s entry from the crew', async () => {
    await (await ground.apiOf(OTHER_PILOT)).sendEntry(entryBy(OTHER_PILOT, FLIGHT, fuel('upliftKg', 1)));

    expect((await crewEntries(captain)).entries).toEqual([]);
  });

  test('send no entries for a version that the phone has', async () => {
    await sentByCaptain();
    const { version } = await crewEntries(firstOfficer);

    expect((await crewEntries(firstOfficer, version)).entries).toBeNull();
  });

  test('make an import a flight of that pilot’s own', async () => {
    const { entry, xml } = importRequest(CAPTAIN, 'imported', planXml({ flightNumber: 'CK900' }));

    expect(await captain.sendImport(entry, xml)).toMatchObject({
      id: 'imported',
      ownerId: CAPTAIN.id,
      crewIds: [CAPTAIN.id],
    });
  });

  test('make one revision of an import that is sent twice', async () => {
    const { entry, xml } = importRequest(CAPTAIN, FLIGHT, planXml({ ofpNumber: '2' }));
    await captain.sendImport(entry, xml);

    expect((await captain.sendImport(entry, xml)).revisions).toMatchObject([
      { onlyForId: null },
      { onlyForId: CAPTAIN.id },
    ]);
  });

  test('store the entries that come with a close', async () => {
    const { job, entries } = closeRequest(CAPTAIN, FLIGHT, fuel('upliftKg', 4200));

    await captain.sendClose(job, entries);

    expect(sortBy((await crewEntries(firstOfficer)).entries, ['sequence'])).toEqual([...entries, job]);
  });

  test('answer a second close as they did the first', async () => {
    const { job } = closeRequest(CAPTAIN, FLIGHT);

    expect(await captain.sendClose(job, [])).toEqual(await captain.sendClose(job, []));
  });

  test('let a close be tried again while its import is still on its way', async () => {
    await expect(captain.sendClose(closeRequest(CAPTAIN, 'imported').job, [])).rejects.toMatchObject({
      kind: 'broken',
    });
  });

  test('refuse a close from a pilot who was never on the flight', async () => {
    const outsider = await ground.apiOf(OTHER_PILOT);

    await expect(outsider.sendClose(closeRequest(OTHER_PILOT, FLIGHT).job, [])).rejects.toMatchObject(
      REFUSED,
    );
  });
});
