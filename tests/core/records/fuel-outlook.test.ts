import { planAsJson } from '@/core/api/json';
import { latestFuelCheck } from '@/core/records/trip/fuel-checks';
import { fuelOutlook, isCheckOverdue } from '@/core/records/trip/fuel-outlook';
import { holdingOptions } from '@/core/records/trip/holding-options';

import { at, fuel, fuelOver, ofp, ofpWith, recorded, time, timeOver } from '../../support/trip-entries';

// It lands at 13:15Z with 3,800 kg. LEZL takes 1,100 kg and LPPT 1,500, and final reserve is 1,000.
const plan = ofpWith({ holdingFlowKgPerHour: 2400 }, { alternates: ['LEZL', 'LPPT'] });

const outlookOf = (...bodies) => fuelOutlook(plan, recorded(...bodies));

describe('burn against plan', () => {
  const tookOff = fuel('fobTakeoffKg', 12_400);

  test('shows a loss that extra fuel hides', () => {
    expect(outlookOf(tookOff, fuelOver('ALDER', 9893))).toMatchObject({
      check: { differenceKg: 93 },
      burns: [{ since: 'takeoff', overPlanKg: 507, isHigh: true }],
    });
  });

  test('is given since takeoff and since the check before', () => {
    expect(outlookOf(tookOff, fuelOver('ALDER', 10_300), fuelOver('BIRCH', 8330)).burns).toEqual([
      { since: 'takeoff', overPlanKg: 70, isHigh: false },
      { since: 'ALDER', overPlanKg: -30, isHigh: false },
    ]);
  });

  test('does not take a long taxi for a leak', () => {
    expect(outlookOf(fuel('fobOffBlockKg', 12_000), fuelOver('ALDER', 9300)).burns).toEqual([
      { since: 'off-block', overPlanKg: 500, isHigh: false },
    ]);
  });
});

describe('a check is overdue', () => {
  const longHaul = ofp(1, {
    waypoints: [
      { ident: 'EGPH', minutes: 0 },
      { ident: 'LPFR', minutes: 181 },
    ],
  });
  function isOverdue(revision, clock, ...bodies) {
    const entries = recorded(time('takeoffUtc', at('10:15')), ...bodies);
    return isCheckOverdue(revision, entries, latestFuelCheck(revision, entries), at(clock));
  }

  test('30 minutes after takeoff', () => {
    expect([isOverdue(plan, '10:45'), isOverdue(plan, '10:46')]).toEqual([false, true]);
  });

  test('after 60 on a flight of over three hours', () => {
    expect([isOverdue(longHaul, '11:15'), isOverdue(longHaul, '11:16')]).toEqual([false, true]);
  });

  test('no longer once fuel is recorded', () => {
    expect(isOverdue(plan, '11:20', timeOver('ALDER', at('11:00')), fuelOver('ALDER', 9800))).toBe(false);
  });

  test('still when a waypoint has only its time', () => {
    expect(isOverdue(plan, '11:20', timeOver('ALDER', at('11:00')))).toBe(true);
  });

  test('never after landing', () => {
    expect(isOverdue(plan, '14:00', time('landingUtc', at('13:15')))).toBe(false);
  });
});

describe('holding', () => {
  function optionsAt(clock, bodies, revision = plan) {
    return holdingOptions(revision, fuelOutlook(revision, recorded(...bodies)), at(clock));
  }
  const overCedar = (kg, clock = '12:30') => [timeOver('CEDAR', at(clock)), fuelOver('CEDAR', kg)];

  test('is given for each alternate and then for staying, rounded down', () => {
    expect(optionsAt('12:35', overCedar(5800))).toMatchObject([
      { icao: 'LEZL', reach: { neededKg: 2100 }, minutesLeft: 42, leaveUtc: at('13:57') },
      { icao: 'LPPT', reach: { neededKg: 2500 }, minutesLeft: 32, leaveUtc: at('13:47') },
      { icao: 'LPFR', reach: { neededKg: 1000 }, minutesLeft: 70, leaveUtc: at('14:25') },
    ]);
  });

  test('is negative for an alternate that is a kilogram out of reach', () => {
    expect(optionsAt('12:35', overCedar(4499))[1]).toMatchObject({ minutesLeft: -1, leaveUtc: null });
  });

  test('runs down once the flight should have arrived', () => {
    expect(optionsAt('13:45', overCedar(5800))[0]).toMatchObject({ minutesLeft: 12, leaveUtc: at('13:57') });
  });

  test('does not last longer because a waypoint after the check was late', () => {
    const late = [timeOver('BIRCH', at('11:45')), fuelOver('BIRCH', 7800), timeOver('CEDAR', at('12:50'))];

    expect(optionsAt('12:55', late)[0].leaveUtc).toBe(at('13:57'));
  });

  test('keeps what stands in for a final reserve of 0', () => {
    const noFinalReserve = ofpWith(
      { holdingFlowKgPerHour: 2400 },
      { finalReserveKg: 0, contingencyKg: 1800, extraKg: 0 },
    );

    expect(optionsAt('10:00', [], noFinalReserve)[0].minutesLeft).toBe(0);
  });

  test('takes its flow from the final reserve where the plan gives none', () => {
    expect(optionsAt('10:00', [], ofp(1))[0].minutesLeft).toBe(51);
  });

  test('judges an alternate for when the flight would get there', () => {
    expect(optionsAt('13:00', overCedar(5800, '12:50'))[0].window.fromUtc).toBe(at('14:00'));
  });

  test('is in the plan’s JSON for each destination alternate', () => {
    const alternates = planAsJson(plan).airfields.filter(({ role }) => role === 'alt');

    expect(alternates.map(({ holdMinutes }) => holdMinutes)).toEqual([42, 32]);
  });
});

describe('after a diversion', () => {
  const to = (value) => ({ kind: 'arrival', value });

  test('the fuel and the ETA are for the alternate', () => {
    expect(outlookOf(fuelOver('CEDAR', 5700), to('LEZL'))).toMatchObject({
      icao: 'LEZL',
      landingKg: 2600,
      etaUtc: at('13:40'),
    });
  });

  test('no fuel is asked for another alternate', () => {
    expect(outlookOf(fuelOver('CEDAR', 4100), to('LEZL')).check.shortfalls).toEqual([]);
  });

  test('nothing is estimated for an airfield that the plan does not know', () => {
    expect(outlookOf(fuelOver('BIRCH', 7700), to('LEST'))).toMatchObject({
      icao: 'LEST',
      landingKg: null,
      etaUtc: null,
    });
  });
});

test('an alternate that is too far from the destination is not estimated by way of it', () => {
  const distant = ofp(1, { alternates: ['LEZL', { icao: 'EGPF', kg: 7900 }] });

  expect(fuelOutlook(distant, recorded({ kind: 'arrival', value: 'EGPF' })).landingKg).toBeNull();
});
