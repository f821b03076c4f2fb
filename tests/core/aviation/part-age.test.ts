import { describePartAge, describePartAges } from '@/core/aviation/briefing/parts';

const FETCHED = { fetchedUtc: '2027-01-15T08:00:00.000Z', isStale: false };
const STALE = { ...FETCHED, isStale: true };
const NEVER = { fetchedUtc: null, isStale: true };
const SOON_AFTER = '2027-01-15T08:12:00.000Z';

test.each([
  ['2027-01-15T09:00:00.000Z', 'fresh'],
  ['2027-01-15T09:00:00.001Z', 'old'],
])('at %s a part fetched at 08:00 is %s', (now, state) => {
  expect(describePartAge(FETCHED, now).state).toBe(state);
});

test('a part whose last fetch failed is stale, aged from the last one that worked', () => {
  expect(describePartAge(STALE, SOON_AFTER)).toEqual({ state: 'stale', text: 'Stale · updated 12 min ago' });
});

test('a part that has only ever failed is not received, and not stale', () => {
  expect(describePartAge(NEVER, SOON_AFTER)).toEqual({ state: 'missing', text: 'Not received' });
});

describe('parts shown together', () => {
  const agesOf = (area, sigmets) => describePartAges(['area', 'sigmets'], { area, sigmets }, SOON_AFTER);

  test('share one mark when they are alike', () => {
    expect(agesOf(STALE, STALE).marks).toEqual(['Stale · updated 12 min ago']);
  });

  test('are named when they differ', () => {
    expect(agesOf(FETCHED, NEVER).marks).toEqual(['SIGMET: not received']);
  });

  test('are not called fresh while one of them is stale', () => {
    expect(agesOf(FETCHED, STALE).freshText).toBeNull();
  });

  test('are still shown when only one was received', () => {
    expect(agesOf(NEVER, FETCHED).isNoneReceived).toBe(false);
  });
});
