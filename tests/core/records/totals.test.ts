import { flightReport } from '@/core/records/report/flight-report';
import { reportTotals } from '@/core/records/report/totals';

import { at, delay, flightWith, fuel, ofp, recorded, time } from '../../support/trip-entries';

const published = flightWith({ revision: ofp(1) });

function totalsOf(...flights) {
  return reportTotals(flights.map((bodies) => flightReport({ ...published, entries: recorded(...bodies) })));
}

test('counts a departure as on time up to 15 minutes late', () => {
  const totals = totalsOf([time('offBlockUtc', at('10:15'))], [time('offBlockUtc', at('10:16'))]);

  expect(totals.departures).toEqual({ flights: 2, onTime: 1, onTimePercent: 50 });
});

test('gives no percentage when no flight has left', () => {
  expect(totalsOf([]).departures).toEqual({ flights: 0, onTime: 0, onTimePercent: null });
});

test('gives no total, rather than 0, for a figure that no flight has', () => {
  expect(totalsOf([])).toMatchObject({ blockMinutes: null, airMinutes: null, upliftKg: null });
});

test('adds up delay minutes by code, the worst first', () => {
  const totals = totalsOf([delay('a', '81', 30), delay('b', '93', 25)], [delay('c', '93', 10)]);

  expect(totals.delaysByCode).toEqual([
    { code: '93', meaning: 'Late inbound aircraft', count: 2, minutes: 35 },
    { code: '81', meaning: 'Slot for en-route demand', count: 1, minutes: 30 },
  ]);
});

test('leaves a flight with no fuel figures out of the fuel against plan', () => {
  const totals = totalsOf([fuel('fuelUsedKg', 8300)], []);

  expect(totals.fuelUsed).toEqual({ flights: 1, plannedKg: 8200, actualKg: 8300, differenceKg: 100 });
});

test('does not count an air return as fuel saved', () => {
  const airReturn = [fuel('fuelUsedKg', 1500), { kind: 'arrival', value: 'EGPH' }];
  expect(totalsOf([fuel('fuelUsedKg', 8300)], airReturn).fuelUsed).toMatchObject({
    flights: 1,
    differenceKg: 100,
  });
});
