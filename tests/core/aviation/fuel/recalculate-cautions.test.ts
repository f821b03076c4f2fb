import { recalcCautions } from '@/core/aviation/fuel/fuel-wording';

import { ofp, reroute } from '../../../support/trip-entries';

const AS_PLANNED = { zfwKg: 60_000, blockFuelKg: 12_000, taxiFuelKg: 200 };

test('has no caution for a load near the plan', () => {
  expect(recalcCautions({ ...AS_PLANNED, zfwKg: 55_000 }, ofp(1))).toEqual([]);
});

test('says where a reroute’s fuel starts', () => {
  expect(recalcCautions(AS_PLANNED, reroute(2))).toEqual([
    expect.stringContaining('starts in flight at BIRCH'),
  ]);
});

test('repeats a sum that the plan gets wrong, since the result will differ from the plan by it', () => {
  const revision = ofp(1);
  const unbalanced = {
    ...revision,
    plan: { ...revision.plan, sumErrors: [{ sum: 'takeoffWeight', statedKg: 1, workedKg: 9 }] },
  };

  expect(recalcCautions(AS_PLANNED, unbalanced)).toEqual([
    expect.stringContaining('The plan does not add up. Takeoff weight is 1 kg'),
  ]);
});
