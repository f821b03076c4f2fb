import { differenceBy } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';
import { flightIdsOf, opsFlightId } from '@/core/records/flight/flight-record';
import { recalcBody } from '@/core/records/flight/recalculations';
import { tripLogOf } from '@/core/records/trip/trip-log';

import { memoryGround } from '../support/memory-ground';
import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { flushPromises, planFile } from '../support/test-app';
import { at, time } from '../support/trip-entries';
import { faultyPhone } from './faulty-phone';

// The captain has two phones.
const OWNERS = [CAPTAIN, FIRST_OFFICER, CAPTAIN];
const GUESTS = [FIRST_OFFICER, CAPTAIN, FIRST_OFFICER];
const PLANS = ['1', '2', '3'].map((ofpNumber) =>
  planFile({ ofpNumber, computedUtc: at(`0${ofpNumber}:00`) }),
);
const OPS_ID = opsFlightId(PLANS[0].document.header);

const isClosed = (ground) => ground.flights.get(OPS_ID).receivedUtc !== null;

// What ops do and what happens to the phone, whoever is or is not signed in.
const EVENTS = {
  async decideCalls(phone, { position, fates }) {
    for (const fate of fates) {
      phone.decide(position, fate);
      await flushPromises();
    }
  },
  revise: ({ app: { ground } }, { ofp }) => isClosed(ground) || ground.publish(OPS_ID, PLANS[ofp]),
  setCancelled: ({ app: { ground } }, { isCancelled }) =>
    isClosed(ground) || ground.setCancelled(OPS_ID, isCancelled),
  setAssigned({ app: { ground, device } }, { phone, isAssigned }) {
    if (isAssigned) ground.assign(OPS_ID, OWNERS[phone].id);
    else if (!isClosed(ground)) ground.unassign(OPS_ID, OWNERS[phone].id, device.now);
  },
  reopen: ({ app: { ground } }) => isClosed(ground) && ground.reopen(OPS_ID),
  deliverLate: (phone) => phone.deliverLate(),
  setOnline: ({ app }, { isOnline }) => app.device.setOnline(isOnline),
  kill: (phone, { writes, isAfterWrite }) => phone.killAt(writes, isAfterWrite),
  restart: (phone) => phone.restart(),
  jumpClock: ({ app }, { minutes }) => app.device.passMinutes(minutes),
  signOut: ({ app }) => app.runtime.signOut(),
  async signIn({ app }, { phone, isOwner }) {
    if (!app.session) await app.runtime.signIn((isOwner ? OWNERS : GUESTS)[phone].email, '');
  },
};

// What a signed-in pilot does
const DEEDS = {
  record: ({ app }, { body }, flightId) => app.record(body, flightId),
  setMinima: ({ app }, { value }) => app.record({ kind: 'minima', icao: 'LPFR', value }, null),
  signOff: ({ app }, _, flightId) => app.signOff(flightId),
  orderFuel({ app }, { blockFuelKg }, flightId) {
    const revision = { ...PLANS[0].document, revisionId: app.status(flightId).revisionId };
    app.record(recalcBody({ zfwKg: 60_000, blockFuelKg, taxiFuelKg: 200 }, revision, 'Weather'), flightId);
  },
  signLog: ({ app }, _, flightId) =>
    app.sync.record(flightId, time('onBlockUtc', at('13:20'), app.status(flightId).revisionId), {
      kind: 'logSignature',
    }),
  close: ({ app }, _, flightId) => app.close(flightId),
  import: ({ app }, { ofp, isReplacing }, flightId) =>
    app.sync.importPlan(PLANS[ofp], isReplacing ? flightId : null),
  async catchUp(phone) {
    void phone.app.sync.drain().then(phone.app.sync.refreshFlights);
    await flushPromises();
    await phone.answerAll();
  },
  drain: ({ app }) => void app.sync.drain(),
  refresh: ({ app }) => void app.sync.refreshFlights(),
  update: ({ app }, _, flightId) => void app.sync.updateData(flightId),
  async longOutage(phone) {
    for (let call = 0; call < 25; call++) {
      phone.app.device.passMinutes(30);
      void phone.app.sync.drain();
      await EVENTS.decideCalls(phone, { position: 0, fates: ['dropped'] });
    }
  },
};

// Does the deed, and notes each entry that the screen would show as saved.
function act(phone, step, flight, outcome) {
  const { app } = phone;
  const jobsBefore = app.jobs();
  const held = app.stores.entries.of(...flightIdsOf(flight), app.stores.pilot.id);
  // Noted as the id is made, since a kill can follow the very write that saves it.
  phone.onNewId = (id) => outcome.seen.set(id, held);
  const done = DEEDS[step.action](phone, step, flight.id);
  for (const { entry } of differenceBy(app.jobs(), jobsBefore, ({ id }) => id)) {
    outcome.saved.push(entry);
    const isInLog = (entry.kind === 'time' || entry.kind === 'fuel') && entry.value !== null;
    if (isInLog && tripLogOf(app.counted(flight.id))[entry.field] !== entry.value)
      outcome.notShown.push(entry);
  }
  return done;
}

// Another pilot's notes, or entries of theirs that the ground does not have.
function leakedEntries(app, ground) {
  if (!app.session) return [];
  const shown = [
    ...app.stores.flights.all().flatMap(({ id }) => app.entries(id)),
    ...app.jobs().map(({ entry }) => entry),
  ];
  return shown.filter(
    ({ id, ownerId, kind }) =>
      ownerId !== app.stores.pilot.id && (kind === 'note' || !ground.uploads.has(id)),
  );
}

async function sendAllAs(app, pilot) {
  if (app.session?.stores.pilot.id !== pilot.id) await app.runtime.signIn(pilot.email, '');
  await app.sync.retry(app.jobs().flatMap(({ id, status }) => (status === 'failed' ? id : [])));
  // Longer than any backoff
  app.device.passMinutes(60);
  await app.sync.drain();
}

// The network returns, and every pilot who used a phone signs in on it and retries.
async function recover(phones, guests: Set<number>) {
  for (const phone of phones) phone.heal();
  await flushPromises();
  for (const [seat, { app }] of phones.entries()) {
    if (guests.has(seat)) await sendAllAs(app, GUESTS[seat]);
    await sendAllAs(app, OWNERS[seat]);
  }
  for (const { app } of phones) {
    await app.sync.refreshFlights();
    // A clock may have jumped past the 30 days that a new sign-in fetches.
    while (app.stores.cursors.flights.get().older) await app.sync.fetchOlderFlights();
  }
}

// Two pilots fly with three phones while the steps go wrong around them.
export async function fly(steps) {
  const ground = memoryGround();
  ground.publish(OPS_ID, PLANS[0], [CAPTAIN.id, FIRST_OFFICER.id]);
  const phones = OWNERS.map((_, seat) => faultyPhone(ground, `phone-${seat}`));
  // `seen` has, by entry, what its phone held when it was made.
  const outcome = {
    ground,
    apps: phones.map(({ app }) => app),
    saved: [],
    seen: new Map(),
    leaked: [],
    notShown: [],
  };
  // No two clocks agree, so the same tap on two phones never looks like one entry sent twice.
  for (const [seat, { app }] of phones.entries()) app.device.passMinutes(seat / 4);
  await recover(phones, new Set());
  for (const phone of phones) phone.sicken();

  for (const step of steps) {
    const phone = phones[step.phone];
    const { app } = phone;
    const flights = app.session?.stores.flights.all() ?? [];
    try {
      if (step.action in EVENTS) await EVENTS[step.action](phone, step);
      else if (flights.length > 0)
        await act(phone, step, flights[(step.flight ?? 0) % flights.length], outcome);
      else void app.session?.sync.refreshFlights();
    } catch (error) {
      if (phone.isAlive() && !(error instanceof Refusal)) throw error;
    }
    await flushPromises();
    if (!phone.isAlive()) phone.restart();
    outcome.leaked.push(...leakedEntries(app, ground));
  }

  await recover(
    phones,
    new Set(steps.filter((step) => step.action === 'signIn' && !step.isOwner).map(({ phone }) => phone)),
  );
  return outcome;
}
