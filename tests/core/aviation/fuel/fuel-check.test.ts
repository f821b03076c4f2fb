import { describeShortfall } from '@/core/aviation/fuel/fuel-wording';
import { readPlan } from '@/core/readers/plan/read-plan';
import { latestFuelCheck } from '@/core/records/trip/fuel-checks';

import {
  AT_ALDER,
  AT_END,
  criticalPosition,
  etopsSummary,
  figure,
  planWith,
} from '../../../support/plan-details';
import { at, fuel, fuelOver, madeAt, ofp, recorded, reroute, timeOver } from '../../../support/trip-entries';

// 7,800 kg over BIRCH and 3,800 kg at landing. Contingency is 400 kg, the alternate 1,100 and final reserve 1,000.
const plan = ofp(1);

function latest(revision, ...bodies) {
  return latestFuelCheck(revision, recorded(...bodies));
}

function levelLandingWith(kg, revision = plan) {
  return latest(revision, fuelOver('BIRCH', kg + 4000)).shortfalls[0]?.level ?? 'nothing';
}

function withReserve(parts) {
  return { ...plan, plan: { ...plan.plan, reserveParts: { ...plan.plan.reserveParts, ...parts } } };
}

test('gives the difference from plan and the fuel expected at landing', () => {
  expect(latest(plan, fuelOver('BIRCH', 7650))).toMatchObject({
    differenceKg: -150,
    expectedLandingKg: 3650,
  });
});

test('counts taxi fuel in the burn to go from off-block', () => {
  expect(latest(plan, fuel('fobOffBlockKg', 12500)).expectedLandingKg).toBe(4300);
});

test('checks against a reroute’s own burn', () => {
  expect(latest(reroute(2), fuelOver('DELTA', 5100))).toMatchObject({
    differenceKg: -100,
    expectedLandingKg: 2900,
  });
});

test('does not hold takeoff fuel against the fuel at the start of a reroute', () => {
  expect(latest(reroute(2), fuel('fobTakeoffKg', 11800))).toBeNull();
});

test.each([
  [2100, 'nothing'],
  [2099, 'caution'],
  [1000, 'caution'],
  [999, 'warning'],
])('landing with %i kg raises %s', (kg, level) => {
  expect(levelLandingWith(kg)).toBe(level);
});

describe.each([
  ['of 0 kg', { finalReserveKg: 0, finalReserveMinutes: 30, contingencyKg: 1400 }],
  ['of 113 kg', { finalReserveKg: 113, finalReserveMinutes: 3, contingencyKg: 1287 }],
  ['that lasts 29 minutes', { finalReserveMinutes: 29 }],
  ['of unknown length', { finalReserveMinutes: null }],
  ['that is absent', { finalReserveKg: null, finalReserveMinutes: null, contingencyKg: 1400 }],
])('a final reserve %s', (_case, parts) => {
  test('raises nothing at the whole reserve', () => {
    expect(levelLandingWith(2500, withReserve(parts))).toBe('nothing');
  });

  test('cautions below the whole reserve', () => {
    expect(levelLandingWith(2499, withReserve(parts))).toBe('caution');
  });

  test('warns once the alternate’s share of it has gone', () => {
    expect(levelLandingWith(1399, withReserve(parts))).toBe('warning');
  });

  test('warns below the whole reserve when there is no alternate', () => {
    expect(levelLandingWith(2499, withReserve({ ...parts, alternateKg: null }))).toBe('warning');
  });
});

describe('the time of the last check', () => {
  test('stays with the furthest waypoint when an earlier one is corrected', () => {
    const bodies = [
      timeOver('BIRCH', at('11:46')),
      fuelOver('BIRCH', 7700),
      madeAt(at('12:10'), fuelOver('ALDER', 9700)),
    ];

    expect(latest(plan, ...bodies).checkedUtc).toBe(at('11:46'));
  });

  test('is when the fuel was typed if the waypoint has no time', () => {
    expect(latest(plan, madeAt(at('11:47'), fuelOver('BIRCH', 7700))).checkedUtc).toBe(at('11:47'));
  });
});

describe('after a new plan drops a waypoint that was checked', () => {
  const lowOverDropped = [timeOver('OAKEN', at('11:20')), fuelOver('OAKEN', 5000)];

  test('does not fall back on an older, better reading', () => {
    expect(
      latest(plan, timeOver('ALDER', at('11:00')), fuelOver('ALDER', 9800), ...lowOverDropped),
    ).toBeNull();
  });

  test('uses the next reading', () => {
    const check = latest(plan, ...lowOverDropped, timeOver('BIRCH', at('11:45')), fuelOver('BIRCH', 4500));

    expect(check.expectedLandingKg).toBe(500);
  });
});

describe('the plan’s own figures', () => {
  // ETP1 is over BIRCH, where 7,800 kg is planned.
  const etops = readPlan(planWith({ [AT_END]: etopsSummary(criticalPosition(7800, { LEST: 7100 })) }));
  const withMinimum = readPlan(planWith({ [AT_ALDER]: figure('MinimumFuelOnBoard', 8500, 'kg') }));
  const shortfalls = (revision, body) =>
    latest(revision, body).shortfalls.map((limit) => describeShortfall(limit, 'kg'));

  test('caution below the waypoint’s minimum', () => {
    expect(shortfalls(withMinimum, fuelOver('ALDER', 8499))).toEqual([
      'Below the waypoint’s minimum (8,500 kg)',
    ]);
  });

  test('name the ETOPS position ahead that needs more', () => {
    expect(shortfalls(etops, fuelOver('ALDER', 9099))).toEqual(['Below the fuel needed for ETP1 (9,100 kg)']);
  });

  test('show the critical fuel beside a warning about the reserve', () => {
    expect(shortfalls(etops, fuelOver('BIRCH', 4900))).toEqual([
      'Below final reserve (1,000 kg)',
      'Below the critical fuel at ETP1 (7,100 kg)',
    ]);
  });

  test('apply on the stand, while more fuel can still be had', () => {
    expect(shortfalls(etops, fuel('fobOffBlockKg', 11_200))).toEqual([
      'Below the fuel needed for ETP1 (11,300 kg)',
    ]);
  });

  test('raise nothing at exactly the fuel needed', () => {
    expect(shortfalls(etops, fuelOver('ALDER', 9100))).toEqual([]);
  });
});
