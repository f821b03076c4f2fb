import { tripPoints } from '@/core/records/trip/trip-points';
import { fuelProfile } from '@/trip/fuel/fuel-profile';

import { fuel, fuelOver, ofp, recorded } from '../support/trip-entries';

// 11,800 kg at the start, 7,800 kg over BIRCH and 3,800 kg at landing
const plan = ofp(1, { taxiKg: 0 });

function plottedActuals(...bodies) {
  return fuelProfile(tripPoints(plan, recorded(...bodies)), []).actual;
}

test('plots a reading where its waypoint lies on the route, whatever the reading is', () => {
  expect(plottedActuals(fuelOver('BIRCH', 2950))).toEqual([{ along: 0.5, level: 0.25 }]);
});

test('makes room for more fuel than was planned', () => {
  expect(plottedActuals(fuel('fobOffBlockKg', 15000))).toEqual([{ along: 0, level: 1 }]);
});
