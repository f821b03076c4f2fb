import type { FlightState } from '@/core/records/flight/flight-state';
import { dayOf, openFlightsOfDay, rosterItems } from '@/flights/list/roster';
import { describeTimeToGo } from '@/flights/wording';
import { currentFlight } from '@/store/current-flight';
import type { FlightStatus } from '@/store/flight-status';

// '15T10:00' is 10:00Z on 15 January.
const at = (time: string) => `2027-01-${time}:00.000Z`;
const NOW = at('15T21:00');

function flight(std: string, state: FlightState = 'assigned') {
  return { flight: { id: std }, header: { etdUtc: at(std) }, state } as FlightStatus;
}

describe('the current flight', () => {
  test.each([
    [
      'is the one in progress, however long ago it left',
      [flight('15T03:00', 'inProgress'), flight('15T22:00')],
      0,
    ],
    ['is one that is running late', [flight('15T15:00'), flight('15T22:00')], 0],
    ['is one that is delayed by most of a day', [flight('15T00:00'), flight('15T22:00')], 0],
    ['is not one that never left, over 21 hours on', [flight('14T23:59'), flight('15T22:00')], 1],
    [
      'is not one that was passed over for a later flight',
      [flight('15T09:00'), flight('15T15:00', 'closed'), flight('15T22:00')],
      2,
    ],
    ['is not a closed one', [flight('15T18:00', 'closed'), flight('15T22:00')], 1],
    [
      'is the later of two in progress',
      [flight('14T08:00', 'inProgress'), flight('15T20:00', 'inProgress')],
      1,
    ],
  ])('%s', (_case, flights, expected) => {
    expect(currentFlight(flights, NOW)).toBe(flights[expected]);
  });
});

test('the day’s open flights run across midnight UTC', () => {
  const flights = ['14T23:00', '15T22:00', '16T01:00', '16T21:00'].map((std) => flight(std));

  expect(openFlightsOfDay(flights, NOW)).toEqual([flights[1], flights[2]]);
});

test('the list runs from today onwards, then back through history, under UTC days', () => {
  const flights = ['13T09:00', '14T23:59', '15T00:00', '15T23:59', '16T09:00'].map((std) => flight(std));

  const lines = rosterItems(flights, dayOf(NOW)).map((item) =>
    item.kind === 'day' ? `${item.dayUtc.slice(8, 10)}:` : item.key,
  );

  expect(lines.join(' ')).toBe('15: 15T00:00 15T23:59 16: 16T09:00 14: 14T23:59 13: 13T09:00');
});

test.each([
  ['15T22:20', 'in 1 h 20'],
  ['15T21:01', 'in 1 min'],
  ['15T21:00', 'now'],
  ['15T20:48', '12 min ago'],
  ['18T22:00', 'in 3 days'],
])('at 21:00:40Z, an STD of %s is %s', (std, words) => {
  expect(describeTimeToGo(at(std), '2027-01-15T21:00:40.000Z')).toBe(words);
});
