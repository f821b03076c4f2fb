import { mapValues } from 'es-toolkit';

import { CallFailure } from '@/core/api/call-failure';
import { readPlan } from '@/core/readers/plan/read-plan';
import { flightStatusOf } from '@/store/flight-status';
import { heldVersions } from '@/store/pilot-stores';
import { runtimeOf } from '@/sync/app-runtime';
import { entriesOfFlight } from '@/sync/record';

import { planXml } from '../../dev/demo/plan-xml';
import { memoryDevice } from './memory-device';
import { memoryGround, type MemoryGround } from './memory-ground';
import { CAPTAIN, FIRST_OFFICER } from './people';

export const FLIGHT_ID = 'flight-1';

export function planFile(overrides = {}) {
  const xml = planXml(overrides);
  return { xml, document: readPlan(xml) };
}

export const PLAN = planFile();
export const REVISED_PLAN = planFile({ ofpNumber: '2' });

export function groundWithFlight() {
  const ground = memoryGround();
  ground.publish(FLIGHT_ID, PLAN, [CAPTAIN.id, FIRST_OFFICER.id]);
  return ground;
}

// The app's real stores and sync, with no screens, on a phone and a server that are both in memory.
export function testApp(ground: MemoryGround = groundWithFlight()) {
  const device = memoryDevice('2027-01-15T08:00:00.000Z');

  async function accept(person: typeof CAPTAIN) {
    if (ground.disabledIds.has(person.id)) throw new CallFailure('signedOut', 'Disabled');
    return { id: person.id, email: person.email, name: person.name, role: person.role };
  }
  const personWith = (key: 'id' | 'email', value: string) =>
    [CAPTAIN, FIRST_OFFICER].find((one) => one[key] === value);

  const app = {
    ground,
    device,
    runtime: null,
    services: null,
    diagnostics: [],
    position: { latitude: 56, longitude: -3 },
    // Every call to the ground passes through here. Replace it to put faults in the way.
    link: (_name: string, reachGround: () => Promise<unknown>) => reachGround(),

    launch(services = {}) {
      app.services = {
        ...device.services,
        accounts: {
          signIn: (email) => accept(personWith('email', email)),
          confirm: (id) => app.link('confirm', () => accept(personWith('id', id))),
          signOut: () => {},
        },
        apiFor: (userId) =>
          mapValues(
            ground.apiFor(userId),
            (call, name) =>
              (...args) =>
                app.link(name, () => call(...args)),
          ),
        sendDiagnostics: async (report) => void app.diagnostics.push(report),
        location: { roughPosition: async () => app.position },
        ...services,
      };
      app.runtime = runtimeOf(app.services);
    },
    async signIn(person = CAPTAIN) {
      await app.runtime.signIn(person.email, person.password);
      await app.sync.refreshFlights();
    },

    get session() {
      return app.runtime.state.getState().session;
    },
    get sync() {
      return app.session.sync;
    },
    get stores() {
      return app.session.stores;
    },
    jobs: () => app.stores.outbox.jobs(),
    entries: (flightId = FLIGHT_ID) => app.stores.entries.of(flightId),
    // The entries that count, as the screens have them
    counted: (flightId = FLIGHT_ID) => entriesOfFlight(app.stores, app.stores.flights.get(flightId)),
    async catchUp() {
      await app.sync.drain();
      await app.sync.refreshFlights();
    },
    status: (flightId = FLIGHT_ID) => flightStatusOf(app.stores, app.stores.flights.get(flightId)),

    record: (body, flightId = FLIGHT_ID) => app.sync.record(flightId, body)[0],
    recordUplift: (value = 4200) => app.record({ kind: 'fuel', field: 'upliftKg', value }),
    recordNote: (text: string) =>
      app.record({ kind: 'note', noteId: 'note-1', value: { kind: 'text', text } }),
    recordTime: (field, value, flightId = FLIGHT_ID) =>
      app.record({ kind: 'time', field, value, revisionId: app.status(flightId).revisionId }, flightId),
    signOff(flightId = FLIGHT_ID) {
      const signed = {
        name: 'A pilot',
        crewRole: 'Captain',
        recalcId: null,
        staleParts: [],
        missingParts: [],
        partVersions: heldVersions(app.stores, flightId),
      };
      return app.record(
        { kind: 'signOff', revisionId: app.status(flightId).revisionId, ...signed },
        flightId,
      );
    },
    close(flightId = FLIGHT_ID) {
      app.recordTime('onBlockUtc', '2027-01-15T13:20:00.000Z', flightId);
      return app.record({ kind: 'close' }, flightId);
    },
  };
  app.launch();
  return app;
}

export async function signedInApp(person = CAPTAIN, ground = groundWithFlight()) {
  const app = testApp(ground);
  await app.signIn(person);
  return app;
}

// Both pilots of one flight. Neither hears of the other until they `meet`.
export async function twoPilots(ground = groundWithFlight()) {
  const captain = await signedInApp(CAPTAIN, ground);
  const firstOfficer = await signedInApp(FIRST_OFFICER, ground);
  firstOfficer.device.passMinutes(1);
  async function meet() {
    for (const app of [captain, firstOfficer, captain]) await app.catchUp();
  }
  return { ground, captain, firstOfficer, meet };
}

export const workingLink = (_name, reachGround) => reachGround();
export const deadLink = () => Promise.reject(new CallFailure('unreachable', 'No answer'));

// Lets every promise that is ready run.
export const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
