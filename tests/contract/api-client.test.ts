import { sortBy } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';

import { newRevision } from '@/core/records/flight/revisions';
import { createApiClient } from '@/services/api-client';

import { planXml } from '../../dev/demo/plan-xml';
import { asOps, emulators, publishPlan, resetGround } from '../support/ground';
import { closeRequest, entryBy, importRequest, NOW } from '../support/ground-trip';
import { memoryGround } from '../support/memory-ground';
import { nodeClients } from '../support/node-clients';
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
    unassignFirstOfficer: async () => ground.unassign(FLIGHT, FIRST_OFFICER.id),
    reopen: async () => ground.reopen(FLIGHT),
    close: async () => {},
  };
}

async function onEmulators() {
  const apps = [];
  await resetGround(NOW);
  await publishPlan(PLAN.xml, [CAPTAIN, FIRST_OFFICER]);
  return {
    async apiOf({ id, email, password }) {
      const clients = nodeClients(emulators());
      apps.push(clients.auth.app);
      await signInWithEmailAndPassword(clients.auth, email, password);
      return createApiClient(() => clients, id);
    },
    unassignFirstOfficer: () => asOps('unassign', { flightId: FLIGHT, crew: [FIRST_OFFICER.email] }),
    reopen: () => asOps('reopen', { flightId: FLIGHT, reason: 'Wrong time' }),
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

  async function updateOf(api, known = {}) {
    const asked = { flightId: FLIGHT, knownUpdatedUtc: null, knownEntries: null, ...known };
    return (await api.fetchCrewUpdates({ known: {}, flights: [asked], own: null })).flights[0];
  }

  const crewEntries = async (api, knownEntries = null) => (await updateOf(api, { knownEntries })).crewEntries;
  const listed = async (api, from = null) =>
    (await api.listFlights({ by: 'lastUpdatedUtc', from, after: null })).flightIds;

  async function sentByCaptain(body = fuel('upliftKg', 4200)) {
    const entry = entryBy(CAPTAIN, FLIGHT, body);
    await captain.sendEntry(entry);
    return entry;
  }

  test('list a flight for its crew', async () => {
    expect(await listed(captain)).toEqual([FLIGHT]);
  });

  test('leave out a flight that has not changed since the time asked', async () => {
    expect(await listed(captain, '2027-01-16T00:00:00.000Z')).toEqual([]);
  });

  test('give a flight’s plan', async () => {
    const [{ revisionId }] = (await updateOf(captain)).flight.revisions;

    expect(await captain.getPlan(FLIGHT, revisionId)).toEqual(newRevision(PLAN, FLIGHT, revisionId));
  });

  test('refuse a flight to a pilot who was never on it', async () => {
    expect(await updateOf(await ground.apiOf(OTHER_PILOT))).toBeNull();
  });

  test('leave out a flight that the phone has as it is', async () => {
    const { flight } = await updateOf(captain);
    expect((await updateOf(captain, { knownUpdatedUtc: flight.lastUpdatedUtc })).flight).toBeNull();
  });

  test('still list a flight for a pilot who was taken off it', async () => {
    await ground.unassignFirstOfficer();
    expect(await listed(firstOfficer)).toEqual([FLIGHT]);
  });

  test('keep the present crew and their entries from a pilot who was taken off', async () => {
    await sentByCaptain();
    await ground.unassignFirstOfficer();
    expect(await updateOf(firstOfficer)).toMatchObject({
      flight: { crewIds: [] },
      crewEntries: { entries: [] },
    });
  });

  test('leave a flight open when a pilot who was taken off closes it', async () => {
    await ground.unassignFirstOfficer();
    await firstOfficer.sendClose(closeRequest(FIRST_OFFICER, FLIGHT).job, []);
    expect((await updateOf(captain)).flight.receivedUtc).toBeNull();
  });

  test('leave a reopened flight open when its first close is sent again', async () => {
    const { job } = closeRequest(CAPTAIN, FLIGHT);
    await captain.sendClose(job, []);
    await ground.reopen();
    expect((await captain.sendClose(job, [])).receivedUtc).toBeNull();
  });

  test('join an import to the same flight of ops’, with its entries', async () => {
    const { entry, xml } = importRequest(CAPTAIN, 'imported', PLAN.xml);
    const uplift = entryBy(CAPTAIN, 'imported', fuel('upliftKg', 4200));
    await captain.sendEntry(uplift);
    expect(await captain.sendImport(entry, xml)).toMatchObject({ id: FLIGHT, joinedIds: ['imported'] });
    expect((await crewEntries(firstOfficer)).entries).toContainEqual(uplift);
  });

  test('keep an outsider’s import of the flight apart from it', async () => {
    const { entry, xml } = importRequest(OTHER_PILOT, 'imported', PLAN.xml);
    expect(await (await ground.apiOf(OTHER_PILOT)).sendImport(entry, xml)).toMatchObject({ id: 'imported' });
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

  test('give no pieces for an empty part', async () => {
    const { sigmets } = await captain.fetchTripData({ flightId: FLIGHT, known: {}, knownEntries: null });
    const request = {
      flightId: FLIGHT,
      name: 'sigmets',
      version: sigmets.versions.items,
      baseVersion: null,
      offset: 0,
    };
    expect(await captain.fetchPartPage(request)).toEqual({ pieces: [], baseVersion: null, hasMore: false });
  });

  test('store an entry once when it is sent twice', async () => {
    const entry = await sentByCaptain();

    await captain.sendEntry(entry);

    expect((await crewEntries(captain)).entries).toEqual([entry]);
  });

  test('refuse another entry under the same id', async () => {
    const entry = await sentByCaptain();

    await expect(captain.sendEntry({ ...entry, value: 1 })).rejects.toMatchObject(REFUSED);
  });

  test('refuse an entry in another pilot’s name', async () => {
    await expect(firstOfficer.sendEntry(entryBy(CAPTAIN, FLIGHT, NOTE))).rejects.toMatchObject(REFUSED);
  });

  test('give an entry that was made early and sent late, on from the cursor', async () => {
    const early = entryBy(CAPTAIN, FLIGHT, NOTE);
    await sentByCaptain();
    const { cursor } = await crewEntries(captain);
    await captain.sendEntry(early);
    expect((await crewEntries(captain, cursor)).entries).toEqual([early]);
  });

  test('give a pilot’s read marks to that pilot alone', async () => {
    const mark = entryBy(CAPTAIN, null, {
      kind: 'readMark',
      noticeId: 'de-icing',
      version: 'v1',
      isRead: true,
    });
    const ownOf = async (api) =>
      (await api.fetchCrewUpdates({ known: {}, flights: [], own: { knownEntries: null } })).ownEntries
        .entries;
    await captain.sendEntry(mark);
    expect([await ownOf(captain), await ownOf(firstOfficer)]).toEqual([[mark], []]);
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

  test('send no entry twice', async () => {
    await sentByCaptain();
    const { cursor } = await crewEntries(firstOfficer);
    expect((await crewEntries(firstOfficer, cursor)).entries).toEqual([]);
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
