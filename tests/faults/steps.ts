import { omit } from 'es-toolkit';
import fc from 'fast-check';

import { minutesAfter } from '@/core/aviation/time';
import { DEFAULT_MINIMA } from '@/core/aviation/weather/minima';
import { TIME_FIELDS } from '@/core/records/entries/trip-bodies';

import { FATES } from './faulty-phone';

const step = (action: string, details = {}) =>
  fc.record({ phone: fc.nat(2), action: fc.constant(action), ...details });
const body = (kind: string, fields = {}) => fc.record({ kind: fc.constant(kind), ...fields });

const kg = fc.option(fc.nat(20_000));
const time = fc.nat(240).map((minutes) => minutesAfter('2027-01-15T10:00:00.000Z', minutes));
const waypoint = { ident: fc.constantFrom('ALDER', 'BIRCH'), occurrence: fc.constant(1) };
const delay = fc.record({
  code: fc.constant('93'),
  minutes: fc.constantFrom(10, 25, 40),
  remark: fc.constantFrom('', 'Late inbound'),
});
const event = fc.record({
  type: fc.constantFrom('clearance', 'defect'),
  atUtc: time,
  text: fc.constantFrom('Squawk 4421', 'Left pack'),
});
const minima = fc
  .integer({ min: 100, max: 1400 })
  .map((redVisM) => ({ ...omit(DEFAULT_MINIMA, ['icao', 'scope']), redVisM }));
const note = fc.nat(999).map((number) => ({ kind: 'text', text: `Stand ${number}` }));

const entryBody = fc.oneof(
  body('time', {
    field: fc.constantFrom(...TIME_FIELDS),
    value: fc.option(time),
    revisionId: fc.constant('revision-1'),
  }),
  body('fuel', { field: fc.constantFrom('fobOffBlockKg', 'fobTakeoffKg', 'fobBeforeUpliftKg'), value: kg }),
  body('waypointTime', { ...waypoint, value: fc.option(time) }),
  body('waypointFuel', { ...waypoint, value: kg }),
  body('waypointLevel', { ...waypoint, value: fc.option(fc.constantFrom(330, 350, 370)) }),
  body('directTo', {
    ident: fc.constant('BIRCH'),
    occurrence: fc.constant(1),
    value: fc.option(fc.constant({ ident: 'ALDER', occurrence: 1 })),
  }),
  body('event', { eventId: fc.constantFrom('first', 'second'), value: fc.option(event) }),
  body('persons', { value: fc.option(fc.nat(180)) }),
  body('remark', {
    field: fc.constant('landingBy'),
    value: fc.option(fc.constantFrom('Captain', 'First officer')),
  }),
  body('delay', { delayId: fc.constantFrom('first', 'second'), value: fc.option(delay) }),
  body('note', { noteId: fc.constantFrom('first', 'second'), value: fc.option(note) }),
);

const fate = fc.oneof({ arbitrary: fc.constant('answered'), weight: 2 }, fc.constantFrom(...FATES));
const flight = fc.nat(3);
const ofp = fc.nat(2);

const WEIGHTED_STEPS = [
  [16, step('record', { flight, body: entryBody })],
  [2, step('setMinima', { value: fc.option(minima) })],
  [1, step('signOff', { flight })],
  [2, step('orderFuel', { flight, blockFuelKg: fc.constantFrom(12_000, 12_600, 13_000) })],
  [1, step('signLog', { flight })],
  [1, step('close', { flight })],
  [1, step('import', { flight, ofp, isReplacing: fc.boolean() })],
  [1, step('revise', { ofp })],
  [1, step('setCancelled', { isCancelled: fc.boolean() })],
  [1, step('setAssigned', { isAssigned: fc.boolean() })],
  [1, step('reopen')],
  [3, step('catchUp')],
  [6, step('drain')],
  [3, step('refresh')],
  [2, step('update', { flight })],
  [14, step('decideCalls', { position: fc.nat(3), fates: fc.array(fate, { minLength: 1, maxLength: 5 }) })],
  [1, step('longOutage')],
  [2, step('deliverLate')],
  [2, step('setOnline', { isOnline: fc.constantFrom(true, true, false) })],
  [3, step('kill', { writes: fc.nat(8), isAfterWrite: fc.boolean() })],
  [1, step('restart')],
  [3, step('jumpClock', { minutes: fc.constantFrom(1, 5, 90, -30, -2000, 8 * 1440) })],
  [1, step('signOut')],
  [3, step('signIn', { isOwner: fc.constantFrom(true, true, false) })],
];

export const steps = fc.array(
  fc.oneof(...WEIGHTED_STEPS.map(([weight, arbitrary]) => ({ weight, arbitrary }))),
  {
    maxLength: 100,
    size: 'max',
  },
);
