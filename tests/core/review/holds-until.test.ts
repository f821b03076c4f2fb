import fc from 'fast-check';

import { minutesBetween } from '@/core/aviation/time';
import { holdsUntil } from '@/core/review/holds-until';

import { at, notam } from '../readers/messages/messages';
import { attention, briefingWith, reviewOf, revisionWith, sigmet } from './flight';

const closure = (text, times, rest = {}) => notam({ place: 'LPFR', text, times, ...rest });
const holds = (...messages) => holdsUntil(reviewOf(briefingWith(...messages)));
const AFTERNOON = 'B) 2701151500 C) 2701151800';

test.each([
  ['10:44Z: LPFR aerodrome closed until 18:00Z', closure('AD CLSD', AFTERNOON)],
  [
    '11:44Z: LPFR aerodrome closed until 17:30Z',
    closure('AD CLSD', 'B) 2701100000 C) 2701200000 D) DAILY 1600-1730'),
  ],
  ['10:44Z: LPFR visibility 300 m from 15:00Z', 'TAF LPFR 150500Z 1506/1606 CAVOK BECMG 1515/1517 0300 FG'],
  ['11:44Z: EGPX volcanic ash from 16:00Z', sigmet('VA CLD', '151600/152000')],
  ['13:45Z: LPFR TAF runs out at 18:00Z', 'TAF LPFR 150500Z 1509/1518 CAVOK'],
])('says "Off-block after %s"', (words, message) => {
  expect(holds(message).title).toBe(`Off-block after ${words}`);
});

test('says when the last runway closes', () => {
  const closedAllDay = closure('RWY 01/19 CLSD', 'B) 2701150000 C) 2701160000', {
    number: 'A0002/27 NOTAMN',
  });
  expect(holds(closedAllDay, closure('RWY 10/28 CLSD', AFTERNOON)).title).toMatch(
    'LPFR runways closed until 18:00Z',
  );
});

test("counts the plan's minima", () => {
  const briefing = briefingWith('TAF LEZL 150500Z 1506/1606 CAVOK FM151600 3000 RA NSC');
  const review = reviewOf(briefing, { revision: revisionWith('LEZL', { requiredVisibilityM: 6000 }) });
  expect(holdsUntil(review).offBlockUtc).toBe(at('15 11:19'));
});

test.each([
  ['a warning that we have already', closure('AD CLSD', 'B) 2701150000 C) 2701160000')],
  ['a caution', closure('ILS RWY 28 U/S', AFTERNOON)],
  ['a closure over six hours away', closure('AD CLSD', 'B) 2701152016 C) 2701160000')],
])('passes over %s', (_, message) => {
  expect(holds(message).title).toBe('No new warning found for off-block up to 16:00Z');
});

test('with no TAF for an alternate it says so, and still names the closure', () => {
  expect(holds('TAF LEZL 150800Z 1506/1606 CNL', closure('AD CLSD', AFTERNOON))).toMatchObject({
    title: 'A delay can’t be judged: LEZL has no TAF for all of our time',
    detail: 'Off-block after 10:44Z: LPFR aerodrome closed until 18:00Z',
  });
});

test('says nothing once the flight has left', () => {
  expect(holdsUntil(reviewOf(briefingWith(), { timing: { offBlockUtc: at('15 10:00') } }))).toBeNull();
});

test('Needs attention gains its warning one minute after the time given', () => {
  const places = fc.constantFrom('EGPH', 'LPFR', 'LEZL', 'LEST');
  fc.assert(
    fc.property(
      places,
      fc.integer({ min: 15, max: 16 }),
      fc.integer({ min: 10, max: 59 }),
      (place, hour, minute) => {
        const briefing = briefingWith(
          closure('AD CLSD', `B) 2701100000 C) 2701200000 D) ${hour}${minute}-2300`, { place }),
        );
        const lastMinute = minutesBetween(at('15 10:00'), holdsUntil(reviewOf(briefing)).offBlockUtc);
        const countAt = (delayMinutes) =>
          attention(briefing, { review: reviewOf(briefing, { timing: { delayMinutes } }) }).length;
        expect([countAt(lastMinute), countAt(lastMinute + 1)]).toEqual([0, 1]);
      },
    ),
    { seed: 16, numRuns: 30 },
  );
});
