import { Refusal } from '@/core/aviation/refusal';
import { tripLogOf } from '@/core/records/trip/trip-log';

import { CAPTAIN, FIRST_OFFICER } from '../support/people';
import { flushPromises, groundWithFlight, PLAN } from '../support/test-app';
import { faultyPhone } from './faulty-phone';

const CREW = [CAPTAIN, FIRST_OFFICER];

// What happens to the phone, whoever is or is not signed in.
const EVENTS = {
  async decideCalls(phone, { position, fates }) {
    for (const fate of fates) {
      phone.decide(position, fate);
      await flushPromises();
    }
  },
  deliverLate: (phone) => phone.deliverLate(),
  setOnline: ({ app }, { isOnline }) => app.device.setOnline(isOnline),
  kill: (phone, { writes, isAfterWrite }) => phone.killAt(writes, isAfterWrite),
  restart: (phone) => phone.restart(),
  jumpClock: ({ app }, { minutes }) => app.device.passMinutes(minutes),
  signOut: ({ app }) => app.runtime.signOut(),
  async signIn({ app }, { phone, isOwner }) {
    if (!app.session) await app.runtime.signIn(CREW[isOwner ? phone : 1 - phone].email, '');
  },
};

// What a signed-in pilot does. `sawSaved` is told of each entry that the screen would show as saved.
const DEEDS = {
  record: ({ app }, { body }, flightId, sawSaved) => sawSaved(app.record(body, flightId)),
  close: ({ app }, _, flightId, sawSaved) => sawSaved(app.close(flightId)),
  import({ app }, { isReplacing }, flightId, sawSaved) {
    app.sync.importPlan(PLAN, isReplacing ? flightId : null);
    sawSaved(app.jobs().at(-1).entry);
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
    if (guests.has(seat)) await sendAllAs(app, CREW[1 - seat]);
    await sendAllAs(app, CREW[seat]);
  }
  for (const { app } of phones) await app.sync.refreshFlights();
}

// Two pilots fly with a phone each while the steps go wrong around them.
export async function fly(steps) {
  const ground = groundWithFlight();
  const phones = CREW.map(() => faultyPhone(ground));
  // No two clocks agree, so the same tap on both phones never looks like one entry sent twice.
  phones[1].app.device.passMinutes(0.5);
  const outcome = { ground, apps: phones.map(({ app }) => app), saved: [], leaked: [], notShown: [] };
  await recover(phones, new Set());
  for (const phone of phones) phone.sicken();

  for (const step of steps) {
    const phone = phones[step.phone];
    const { app } = phone;
    const flights = app.session?.stores.flights.all() ?? [];
    const sawSaved = (entry) => {
      outcome.saved.push(entry);
      const isInLog = entry.kind === 'time' || entry.kind === 'fuel';
      if (isInLog && tripLogOf(app.entries(entry.flightId))[entry.field] !== entry.value)
        outcome.notShown.push(entry);
    };
    try {
      if (step.action in EVENTS) await EVENTS[step.action](phone, step);
      else if (flights.length > 0)
        await DEEDS[step.action](phone, step, flights[(step.flight ?? 0) % flights.length].id, sawSaved);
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
