import { offBlockRevision } from '@/core/records/flight/off-block-revision';

import { CAPTAIN, FIRST_OFFICER } from '../../support/people';
import { at, flightWith, madeAt, ofp, recorded, reroute, time } from '../../support/trip-entries';

const first = { revision: ofp(1) };

function secondIssued(clock) {
  return { revision: ofp(2), issuedUtc: at(clock) };
}

function offBlock(clock, { holding, typedAt = clock }) {
  return madeAt(at(typedAt), time('offBlockUtc', at(clock), holding));
}

function flownWith(second, ...bodies) {
  return offBlockRevision({ ...flightWith(first, second), entries: recorded(...bodies) }, CAPTAIN.id)
    .revisionId;
}

test('is the newest plan until off-block', () => {
  expect(flownWith(secondIssued('09:00'))).toBe('ofp-2');
});

test('is the plan that came last before off-block', () => {
  expect(flownWith(secondIssued('09:00'), offBlock('10:00', { holding: 'ofp-2' }))).toBe('ofp-2');
});

test('is not a plan issued after off-block', () => {
  expect(flownWith(secondIssued('11:00'), offBlock('10:00', { holding: 'ofp-1' }))).toBe('ofp-1');
});

test('is not a later plan that the phone held when off-block was typed after landing', () => {
  expect(flownWith(secondIssued('11:00'), offBlock('10:00', { holding: 'ofp-2', typedAt: '13:30' }))).toBe(
    'ofp-1',
  );
});

test('is not a plan that had yet to reach the phone, even when off-block is corrected later', () => {
  const stamp = offBlock('10:00', { holding: 'ofp-1' });
  const correction = offBlock('10:01', { holding: 'ofp-2', typedAt: '13:30' });

  expect(flownWith(secondIssued('09:55'), stamp, correction)).toBe('ofp-1');
});

test('is the new plan when the flight returns to the stand and leaves again', () => {
  const leavings = [offBlock('10:00', { holding: 'ofp-1' }), offBlock('11:30', { holding: 'ofp-2' })];

  expect(flownWith(secondIssued('11:00'), ...leavings)).toBe('ofp-2');
});

test('is the newest plan again once a mistaken off-block is cleared', () => {
  expect(
    flownWith(secondIssued('09:00'), offBlock('08:00', { holding: 'ofp-1' }), time('offBlockUtc', null)),
  ).toBe('ofp-2');
});

test('is not a reroute when off-block was never recorded', () => {
  expect(flownWith({ revision: reroute(2), issuedUtc: at('11:40') })).toBe('ofp-1');
});

test('is not the other pilot’s own plan', () => {
  expect(flownWith({ ...secondIssued('09:00'), onlyForId: FIRST_OFFICER.id })).toBe('ofp-1');
});

test('is the plan that the pilot held when every plan was imported after the flight', () => {
  expect(flownWith(secondIssued('08:00'), offBlock('05:00', { holding: 'ofp-2', typedAt: '09:00' }))).toBe(
    'ofp-2',
  );
});
