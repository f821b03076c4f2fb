import { tripPoints } from '@/core/records/trip/trip-points';
import { describeRedatings, redatingsFor } from '@/trip/forms/typed-time';

import { at, ofp, recorded, time, timeOver } from '../support/trip-entries';

function redatings(pointKey, newUtc, ...bodies) {
  return redatingsFor(tripPoints(ofp(1), recorded(...bodies)), pointKey, newUtc);
}

function movedTo(...trip) {
  return redatings(...trip).map(({ toUtc }) => toUtc);
}

test('moves an earlier time to the day of the new one', () => {
  expect(movedTo('takeoffUtc', at('10:20', 20), time('offBlockUtc', at('10:05')))).toEqual([at('10:05', 20)]);
});

test('keeps an earlier time before midnight', () => {
  expect(movedTo('takeoffUtc', at('00:10', 20), time('offBlockUtc', at('23:55')))).toEqual([at('23:55', 19)]);
});

test('keeps a later time after midnight', () => {
  expect(movedTo('takeoffUtc', at('22:00', 20), time('landingUtc', at('01:00', 16)))).toEqual([
    at('01:00', 21),
  ]);
});

test('moves a waypoint’s time too', () => {
  expect(movedTo('landingUtc', at('13:15', 20), timeOver('ALDER', at('11:00')))).toEqual([at('11:00', 20)]);
});

test('moves nothing that is less than a day away', () => {
  expect(movedTo('onBlockUtc', at('10:04', 16), time('offBlockUtc', at('10:05')))).toEqual([]);
});

test('does not move the time that is being replaced', () => {
  expect(movedTo('offBlockUtc', at('10:20', 20), time('offBlockUtc', at('10:05')))).toEqual([]);
});

test('says what moves, with both dates', () => {
  const departure = [time('offBlockUtc', at('10:05')), time('takeoffUtc', at('10:20'))];

  expect(describeRedatings(redatings('landingUtc', at('13:15', 20), ...departure))).toBe(
    'Off-block is recorded at 15 Jan 2027 10:05Z, a day or more from this time. Saving moves it to 20 Jan 2027 10:05Z, and 1 other time with it.',
  );
});

test('offers no move that would leave the times out of order', () => {
  const departure = [time('offBlockUtc', at('10:05')), time('takeoffUtc', at('10:20'))];
  expect(movedTo('landingUtc', at('10:10', 20), ...departure)).toEqual([]);
});
