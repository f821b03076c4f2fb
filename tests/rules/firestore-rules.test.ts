import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize, pickBy } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';

import { recalcBody } from '@/core/records/flight/recalculations';

import { asOps, emulators, resetGround, storeDocument } from '../support/ground';
import { entryBy, NOW } from '../support/ground-trip';
import { CAPTAIN, FIRST_OFFICER, NO_ROLE, OPS, OTHER_PILOT } from '../support/people';
import { fuel, line, ofp } from '../support/trip-entries';

type Person = { id: string; role: string | null } | null;

const NOT_CREW: [string, Person][] = [
  ['a stranger', null],
  ['an account with no role', NO_ROLE],
  ['ops', OPS],
];
const NOT_THE_OWNER: [string, Person][] = [...NOT_CREW, ['another pilot', OTHER_PILOT]];
const ANYONE: [string, Person][] = [...NOT_THE_OWNER, ['the owner', CAPTAIN]];

const SERVER_ONLY = [
  ...['weather', 'notices', 'sigmets', 'charts', 'opsNotices', 'minima'],
  ...['places', 'diagnostics', 'formerCrew', 'flights/flight/packages'],
];

// Names the captain in every way that a rule might look for
const CAPTAINS = { ownerId: CAPTAIN.id, crewIds: [CAPTAIN.id], flightId: 'flight', lastUpdatedUtc: NOW };
const ENTRY = entryBy(CAPTAIN, 'flight', fuel('upliftKg', 5000));

let environment: RulesTestEnvironment;

const as = memoize((person: Person) => {
  if (!person) return environment.unauthenticatedContext().firestore();
  return environment
    .authenticatedContext(person.id, pickBy({ role: person.role, auth_time: person.signedInAt }, Boolean))
    .firestore();
});

function expectRefusal(attempt: Promise<unknown>) {
  return expect(attempt).rejects.toMatchObject({ code: 'permission-denied' });
}

async function seed() {
  await resetGround(NOW);
  await storeDocument('flights/flight', { ...CAPTAINS, everCrewIds: [CAPTAIN.id, FIRST_OFFICER.id] });
  await storeDocument(`uploads/${ENTRY.id}`, ENTRY);
  for (const name of ['plans', ...SERVER_ONLY]) await storeDocument(`${name}/flight`, CAPTAINS);
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: emulators().projectId });
  await seed();
});

afterAll(() => environment.cleanup());

describe('flights', () => {
  const assignedTo = (reader: Person, pilotId: string) =>
    as(reader)
      .collection('flights')
      .where('crewIds', 'array-contains', pilotId)
      .where('lastUpdatedUtc', '>=', NOW)
      .get();

  test('a pilot reads a flight assigned to them', async () => {
    expect((await as(CAPTAIN).doc('flights/flight').get()).exists).toBe(true);
  });

  test('a pilot lists the flights assigned to them', async () => {
    expect((await assignedTo(CAPTAIN, CAPTAIN.id)).size).toBe(1);
  });

  test('a pilot cannot list every flight', () => expectRefusal(as(CAPTAIN).collection('flights').get()));

  test('a pilot taken off a flight cannot read it', () =>
    expectRefusal(as(FIRST_OFFICER).doc('flights/flight').get()));

  test('being assigned is not enough without the crew role', () =>
    expectRefusal(
      as({ ...CAPTAIN, role: null })
        .doc('flights/flight')
        .get(),
    ));

  test.each(NOT_THE_OWNER)('%s cannot read the flight', (_, person) =>
    expectRefusal(as(person).doc('flights/flight').get()),
  );

  test.each(NOT_THE_OWNER)("%s cannot list a pilot's flights", (_, person) =>
    expectRefusal(assignedTo(person, CAPTAIN.id)),
  );
});

describe('plans', () => {
  test('a pilot reads the plan of a flight assigned to them', async () => {
    expect((await as(CAPTAIN).doc('plans/flight').get()).exists).toBe(true);
  });

  test.each(NOT_THE_OWNER)('%s cannot read the plan', (_, person) =>
    expectRefusal(as(person).doc('plans/flight').get()),
  );

  test.each(ANYONE)('%s cannot list plans', (_, person) =>
    expectRefusal(as(person).collection('plans').get()),
  );
});

describe('uploads', () => {
  const upload = (writer: Person, entry: { id: string }) => as(writer).doc(`uploads/${entry.id}`).set(entry);
  const captainsUploads = (reader: Person) =>
    as(reader)
      .collection('uploads')
      .where('ownerId', '==', CAPTAIN.id)
      .orderBy('sequence')
      .orderBy('id')
      .get();

  test.each([
    ['their flight', 'flight'],
    ['a flight that is not registered yet', 'imported-offline'],
    ['no flight', null],
  ])('a pilot uploads an entry for %s', async (_, flightId) => {
    await expect(upload(CAPTAIN, entryBy(CAPTAIN, flightId, fuel('upliftKg', 1)))).resolves.toBeUndefined();
  });

  describe.each([
    ['a fuel order', recalcBody({ zfwKg: 60_000, blockFuelKg: 12_600, taxiFuelKg: 200 }, ofp(1), 'Weather')],
    ['a line of the flight’s record', line('first', 'clearance', NOW, 'Squawk 4421')],
    ['the commander’s signature', { kind: 'logSignature' }],
  ])('%s', (_, body) => {
    test('is written by its owner', async () => {
      await expect(upload(CAPTAIN, entryBy(CAPTAIN, 'flight', body))).resolves.toBeUndefined();
    });

    test('cannot be written in their name by the other pilot', () =>
      expectRefusal(upload(FIRST_OFFICER, entryBy(CAPTAIN, 'flight', body))));
  });

  test('the owner can send the same entry again', async () => {
    await expect(upload(CAPTAIN, ENTRY)).resolves.toBeUndefined();
  });

  test('the owner lists their own entries', async () => {
    expect((await captainsUploads(CAPTAIN)).docs[0].data()).toEqual(ENTRY);
  });

  test.each([
    ['an id that is not its own', { id: 'another-id' }],
    ['a sequence that is not a whole number', { sequence: '7' }],
    ['a flight id that is not text', { flightId: 7 }],
    ['no kind', { kind: null }],
  ])('an entry with %s is refused', (_, fault) =>
    expectRefusal(
      as(CAPTAIN)
        .doc('uploads/faulty')
        .set({ ...ENTRY, id: 'faulty', ...fault }),
    ),
  );

  test('a pilot cannot take over an entry by writing their own name on it', () =>
    expectRefusal(upload(OTHER_PILOT, { ...ENTRY, ownerId: OTHER_PILOT.id })));

  test.each(NOT_CREW)('%s cannot upload an entry of their own', (_, person) =>
    expectRefusal(upload(person, { ...ENTRY, id: 'own', ownerId: person?.id ?? null })),
  );

  test.each(NOT_THE_OWNER)("%s cannot upload an entry in a pilot's name", (_, person) =>
    expectRefusal(upload(person, { ...ENTRY, id: 'forged' })),
  );

  test.each(NOT_THE_OWNER)("%s cannot send a pilot's entry again", (_, person) =>
    expectRefusal(upload(person, ENTRY)),
  );

  test.each(NOT_THE_OWNER)("%s cannot read a pilot's entry", (_, person) =>
    expectRefusal(as(person).doc(`uploads/${ENTRY.id}`).get()),
  );

  test.each(NOT_THE_OWNER)("%s cannot list a pilot's entries", (_, person) =>
    expectRefusal(captainsUploads(person)),
  );

  test.each(ANYONE)('%s cannot change an entry', (_, person) =>
    expectRefusal(upload(person, { ...ENTRY, value: 1 })),
  );

  test.each(ANYONE)('%s cannot delete an entry', (_, person) =>
    expectRefusal(as(person).doc(`uploads/${ENTRY.id}`).delete()),
  );
});

describe.each(ANYONE)('%s', (_, person) => {
  const written = ['flights', 'plans', ...SERVER_ONLY];

  test.each(SERVER_ONLY)('cannot read %s', (name) => expectRefusal(as(person).doc(`${name}/flight`).get()));

  test.each(written)('cannot add to %s', (name) =>
    expectRefusal(as(person).doc(`${name}/new`).set(CAPTAINS)),
  );

  test.each(written)('cannot change %s', (name) =>
    expectRefusal(as(person).doc(`${name}/flight`).update({ isChanged: true })),
  );

  test.each(written)('cannot delete from %s', (name) =>
    expectRefusal(as(person).doc(`${name}/flight`).delete()),
  );
});

describe('a token that has not run out', () => {
  afterEach(seed);

  test('reads no flight once its pilot is disabled', async () => {
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
    await expectRefusal(as(CAPTAIN).doc('flights/flight').get());
  });

  test('uploads nothing once its pilot has another role', async () => {
    await asOps('changeUser', { email: CAPTAIN.email, role: 'ops' });
    await expectRefusal(
      as(CAPTAIN)
        .doc('uploads/late')
        .set({ ...ENTRY, id: 'late' }),
    );
  });

  test('is followed by one that reads again, once its pilot is enabled and has signed in', async () => {
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: true });
    await asOps('changeUser', { email: CAPTAIN.email, isDisabled: false });
    const signedInAgain = { ...CAPTAIN, signedInAt: Math.ceil(Date.now() / 1000) };
    expect((await as(signedInAgain).doc('flights/flight').get()).exists).toBe(true);
  });

  test('reads nothing once its pilot has a new password', async () => {
    await asOps('changeUser', { email: CAPTAIN.email, password: 'another-password' });
    await expectRefusal(as(CAPTAIN).doc('flights/flight').get());
  });
});
