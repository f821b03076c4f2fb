import { navLogOf, revisedEstimate } from '@/core/records/trip/nav-log';

import { at, fuel, fuelOver, ofp, recorded, reroute, time, timeOver } from '../../support/trip-entries';

const plan = ofp(1);

function rowsOf(revision, ...bodies) {
  return Object.fromEntries(navLogOf(revision, recorded(...bodies)).map((row) => [row.label, row]));
}

function statusesOf(revision, ...bodies) {
  return navLogOf(revision, recorded(...bodies)).map(({ status }) => status);
}

describe('times', () => {
  test('gives a negative difference for an early waypoint', () => {
    expect(rowsOf(plan, timeOver('ALDER', at('10:56'))).ALDER.differenceMinutes).toBe(-4);
  });

  test('holds the actual against the planned estimate after a late takeoff', () => {
    const { ALDER } = rowsOf(plan, time('takeoffUtc', at('10:45')), timeOver('ALDER', at('11:28')));

    expect(ALDER).toMatchObject({ plannedUtc: at('11:00'), differenceMinutes: 28 });
  });

  test('revises no estimate before takeoff', () => {
    expect(revisedEstimate(rowsOf(plan, time('offBlockUtc', at('10:30'))).ALDER)).toBeNull();
  });

  test('revises the estimates from the takeoff', () => {
    expect(revisedEstimate(rowsOf(plan, time('takeoffUtc', at('10:45'))).CEDAR)).toBe(at('13:00'));
  });

  test('revises the estimates from the last waypoint recorded', () => {
    const { CEDAR } = rowsOf(plan, time('takeoffUtc', at('10:45')), timeOver('ALDER', at('11:25')));

    expect(revisedEstimate(CEDAR)).toBe(at('12:55'));
  });
});

describe('progress along the route', () => {
  test('starts at the first waypoint', () => {
    expect(statusesOf(plan)).toEqual(['next', 'ahead', 'ahead', 'ahead', 'ahead']);
  });

  test('moves on from the departure airport at takeoff', () => {
    expect(rowsOf(plan, time('takeoffUtc', at('10:15'))).ALDER.status).toBe('next');
  });

  test('shows waypoints passed without an entry as skipped', () => {
    expect(statusesOf(plan, fuelOver('BIRCH', 7700))).toEqual([
      'skipped',
      'skipped',
      'recorded',
      'next',
      'ahead',
    ]);
  });

  test('steps back when the last record is cleared', () => {
    const bodies = [timeOver('ALDER', at('11:00')), timeOver('CEDAR', at('11:45')), timeOver('CEDAR', null)];

    expect(rowsOf(plan, ...bodies).BIRCH.status).toBe('next');
  });

  test('has no next waypoint after landing', () => {
    expect(statusesOf(plan, time('landingUtc', at('13:15')))).not.toContain('next');
  });

  test('keeps two passes of one ident apart', () => {
    const waypoints = ['EGPH', 'ALDER', 'BIRCH', 'ALDER', 'LPFR'].map((ident, index) => ({
      ident,
      minutes: index * 45,
    }));
    const rows = rowsOf(ofp(1, { waypoints }), fuelOver('ALDER', 5700, 2));

    expect([rows.ALDER.actualKg, rows['ALDER (2)'].actualKg]).toEqual([null, 5700]);
  });
});

describe('the airports at each end', () => {
  test('take the departure from the logged takeoff', () => {
    const { EGPH } = rowsOf(plan, time('takeoffUtc', at('10:20')), fuel('fobTakeoffKg', 11750));

    expect(EGPH).toMatchObject({ status: 'recorded', actualUtc: at('10:20'), actualKg: 11750 });
  });

  test('take the destination from the logged landing', () => {
    expect(rowsOf(plan, time('landingUtc', at('13:10'))).LPFR.actualUtc).toBe(at('13:10'));
  });

  test('do not show a diverted flight as having reached its destination', () => {
    const { LPFR } = rowsOf(plan, time('landingUtc', at('13:40')), { kind: 'arrival', value: 'LEZL' });

    expect(LPFR).toMatchObject({ status: 'skipped', actualUtc: null });
  });
});

describe('a plan that starts at the gate', () => {
  const gate = { ...plan.waypoints[0], ident: 'GATE', etoUtc: at('10:00'), plannedFobKg: 12000 };
  const fromGate = { ...plan, waypoints: [gate, ...plan.waypoints] };

  test('takes the gate from off-block and the runway from takeoff', () => {
    const { GATE, EGPH } = rowsOf(
      fromGate,
      time('offBlockUtc', at('10:02')),
      time('takeoffUtc', at('10:20')),
    );

    expect([GATE.actualUtc, EGPH.actualUtc]).toEqual([at('10:02'), at('10:20')]);
  });

  test('does not count the taxi time as running late', () => {
    expect(revisedEstimate(rowsOf(fromGate, time('takeoffUtc', at('10:15'))).ALDER)).toBe(at('11:00'));
  });

  test('revises no estimate from the time at the gate', () => {
    expect(revisedEstimate(rowsOf(fromGate, timeOver('GATE', at('10:30'))).ALDER)).toBeNull();
  });
});

describe('after a reroute', () => {
  const rerouted = reroute(2);

  test('keeps an actual with its waypoint', () => {
    expect(rowsOf(rerouted, timeOver('BIRCH', at('11:52'))).BIRCH).toMatchObject({
      actualUtc: at('11:52'),
      differenceMinutes: 2,
    });
  });

  test('lists first an actual whose waypoint has gone', () => {
    const [first] = navLogOf(rerouted, recorded(timeOver('ALDER', at('11:02')), fuelOver('ALDER', 9700)));

    expect(first).toMatchObject({
      label: 'ALDER',
      status: 'unmatched',
      actualUtc: at('11:02'),
      actualKg: 9700,
    });
  });

  test('still compares a flown waypoint with the plan that it was flown on', () => {
    const [first] = navLogOf(rerouted, recorded({ ...fuelOver('ALDER', 7000), revisionId: 'ofp-1' }), [
      plan,
      rerouted,
    ]);
    expect(first.fuelCheck).toMatchObject({ differenceKg: -2800, shortfalls: [{ level: 'caution' }] });
  });

  test('drops an unmatched actual once it is cleared', () => {
    expect(rowsOf(rerouted, fuelOver('ALDER', 9700), fuelOver('ALDER', null))).not.toHaveProperty('ALDER');
  });

  test('does not take its first waypoint for the takeoff', () => {
    const { BIRCH } = rowsOf(rerouted, time('takeoffUtc', at('10:20')));

    expect(BIRCH).toMatchObject({ status: 'next', actualUtc: null, runningLateMinutes: null });
  });
});
