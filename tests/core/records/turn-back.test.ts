import { latestFuelCheck } from '@/core/records/trip/fuel-checks';
import { navLogOf } from '@/core/records/trip/nav-log';

import { at, fuelOver, madeAt, recorded, reroute } from '../../support/trip-entries';

// Made at 11:48, it turns back over BIRCH at 11:50 and passes ALDER again.
const { plan, waypoints, ...revision } = reroute(2);
const turnBack = {
  ...revision,
  plan: { ...plan, computedUtc: at('11:48') },
  waypoints: waypoints.map((waypoint) => ({ ...waypoint, ident: waypoint.ident.replace('DELTA', 'ALDER') })),
};
const wayOut = [madeAt(at('11:00'), fuelOver('ALDER', 9800)), madeAt(at('11:45'), fuelOver('BIRCH', 7400))];

function rowsAfter(...bodies) {
  return navLogOf(turnBack, recorded(...bodies)).map(({ label, status, actualKg }) => [
    label,
    status,
    actualKg,
  ]);
}

test('lists a waypoint of the way out again, as still to fly', () => {
  expect(rowsAfter(...wayOut)).toEqual([
    ['ALDER', 'unmatched', 9800],
    ['BIRCH', 'recorded', 7400],
    ['ALDER (2)', 'next', null],
    ['LPFR', 'ahead', null],
  ]);
});

test('does not take the fuel of the way out for the latest check', () => {
  expect(latestFuelCheck(turnBack, recorded(...wayOut)).expectedLandingKg).toBe(2900);
});

test('records the way back beside the way out', () => {
  const rows = rowsAfter(...wayOut, madeAt(at('12:40'), fuelOver('ALDER', 5100, 2)));

  expect(rows.map(([, , kg]) => kg)).toEqual([9800, 7400, 5100, null]);
});
