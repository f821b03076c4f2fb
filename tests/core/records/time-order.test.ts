import { describeOrderError, mergedOrderError, timeOrderError } from '@/core/records/trip/time-order';
import { logFigures } from '@/core/records/trip/trip-comparison';
import { tripLogOf } from '@/core/records/trip/trip-log';

import { at, byFirstOfficer, recorded, time } from '../../support/trip-entries';

const offBlock = recorded(time('offBlockUtc', at('10:05')));

test('refuses a takeoff before off-block', () => {
  expect(describeOrderError(timeOrderError(offBlock, 'takeoffUtc', at('10:04')))).toBe(
    "Takeoff can't be before off-block (15 Jan 10:05Z)",
  );
});

test('refuses an off-block after takeoff', () => {
  const takeoff = recorded(time('takeoffUtc', at('10:15')));

  expect(describeOrderError(timeOrderError(takeoff, 'offBlockUtc', at('10:16')))).toBe(
    "Off-block can't be after takeoff (15 Jan 10:15Z)",
  );
});

test('compares times across blank ones', () => {
  expect(describeOrderError(timeOrderError(offBlock, 'onBlockUtc', at('09:00')))).toMatch(
    /^On-block can't be before off-block/,
  );
});

test('accepts two times in the same minute', () => {
  expect(timeOrderError(offBlock, 'takeoffUtc', at('10:05'))).toBeNull();
});

test('accepts an earlier clock time on the next day', () => {
  expect(timeOrderError(offBlock, 'landingUtc', at('00:30', 16))).toBeNull();
});

test('does not hold a correction against the time that it replaces', () => {
  expect(timeOrderError(offBlock, 'offBlockUtc', at('09:55'))).toBeNull();
});

test('always lets a time be cleared', () => {
  expect(timeOrderError(offBlock, 'takeoffUtc', null)).toBeNull();
});

test('finds times from two phones that are out of order together', () => {
  const entries = recorded(time('offBlockUtc', at('10:20')), byFirstOfficer(time('takeoffUtc', at('10:15'))));

  expect(describeOrderError(mergedOrderError(tripLogOf(entries)))).toBe(
    "Off-block can't be after takeoff (15 Jan 10:15Z)",
  );
});

test('accepts a flight of just under a day', () => {
  expect(timeOrderError(offBlock, 'onBlockUtc', at('10:04', 16))).toBeNull();
});

test('refuses a time that is a whole day from another', () => {
  expect(describeOrderError(timeOrderError(offBlock, 'onBlockUtc', at('10:05', 16)))).toBe(
    "On-block can't be a day or more from off-block (15 Jan 2027 10:05Z)",
  );
});

test('gives no block time for times from two phones that are days apart', () => {
  const entries = recorded(
    time('offBlockUtc', at('10:00')),
    byFirstOfficer(time('onBlockUtc', at('13:20', 18))),
  );

  expect(logFigures(tripLogOf(entries)).blockMinutes).toBeNull();
});
