import { readPlan } from '@/core/readers/plan/read-plan';
import { flightReport } from '@/core/records/report/flight-report';
import { describeFlag } from '@/core/records/report/report-wording';

import { AT_END, criticalPosition, etopsSummary, planWith } from '../../support/plan-details';
import {
  at,
  delay,
  flightWith,
  fuel,
  fuelOver,
  madeAt,
  ofp,
  recorded,
  time,
  timeOver,
} from '../../support/trip-entries';

const published = flightWith({ revision: ofp(1) });

function flagsOfKind(kind, ...bodies) {
  const entries = recorded(...bodies.map((body) => ({ madeUtc: at('23:00', 16), ...body })));
  return flightReport({ ...published, entries })
    .flags.filter((flag) => flag.kind === kind)
    .map((flag) => describeFlag(flag, 'kg'));
}

describe('fuel below the final reserve', () => {
  test.each([
    ['at the destination', []],
    ['after a diversion', [{ kind: 'arrival', value: 'LEZL' }]],
    ['with the destination’s row filled', [fuelOver('LPFR', 4000)]],
  ])('is a warning at landing %s', (_when, others) => {
    expect(flagsOfKind('lowArrivalFuel', fuel('fobLandingKg', 900), ...others)).toEqual([
      expect.stringMatching(/^Fuel at landing 900 kg: Below final reserve/),
    ]);
  });

  test('is a warning at on-block', () => {
    expect(flagsOfKind('lowArrivalFuel', fuel('fobOnBlockKg', 900))).toEqual([
      expect.stringMatching(/^Fuel at on-block 900 kg/),
    ]);
  });
});

test('alternate fuel is not asked for after landing', () => {
  const report = flightReport({ ...published, entries: recorded(fuel('fobLandingKg', 2000)) });
  expect([report.flags, report.navLog.at(-1).shortfalls]).toEqual([[], []]);
});

test.each([
  ['Off-block is entered 9 h 00 ahead of the clock', [madeAt(at('10:00'), time('offBlockUtc', at('19:00')))]],
  [
    'ALDER is timed before takeoff (15 Jan 10:15Z)',
    [time('takeoffUtc', at('10:15')), timeOver('ALDER', at('10:10'))],
  ],
  [
    'BIRCH is timed before ALDER (15 Jan 11:00Z)',
    [timeOver('ALDER', at('11:00')), timeOver('BIRCH', at('10:45'))],
  ],
  [
    'Block time is 22 h 00, for 3 h 00 in the air',
    [time('offBlockUtc', at('10:00')), time('onBlockUtc', at('08:00', 16))],
  ],
])('flags that %s', (words, bodies) => {
  expect(flagsOfKind('unlikelyTime', ...bodies)).toEqual([words]);
});

test('flags delays that add up to more than the lateness', () => {
  expect(flagsOfKind('excessDelay', time('offBlockUtc', at('10:20')), delay('a', '93', 25))).toEqual([
    'Delays add up to 5 min more than the flight was late',
  ]);
});

test('a cleared off-block takes the flight back to where it was', () => {
  const entries = recorded(time('offBlockUtc', at('10:00')), time('offBlockUtc', null));
  expect(flightReport({ ...published, entries }).state).toBe('assigned');
});

test('flags fuel below what an ETOPS position needs, once for takeoff and its row', () => {
  const etops = {
    ...ofp(1),
    ...readPlan(planWith({ [AT_END]: etopsSummary(criticalPosition(7800, { LEST: 7100 })) })),
  };

  const { flags } = flightReport({
    ...flightWith({ revision: etops }),
    entries: recorded(fuel('fobTakeoffKg', 11_000)),
  });

  expect(flags.map((flag) => describeFlag(flag, 'kg'))).toEqual([
    'Fuel check at takeoff: Below the fuel needed for ETP1 (11,100 kg)',
  ]);
});

test('flags a burn that is well above plan', () => {
  expect(flagsOfKind('highBurn', fuel('fobTakeoffKg', 12_400), fuelOver('ALDER', 9893))).toEqual([
    'Fuel check at ALDER: Overburn +507 kg since takeoff',
  ]);
});
