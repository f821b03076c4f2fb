import fc from 'fast-check';

import { leastBlockFuel, mostBlockFuel } from '@/core/aviation/fuel/block-range';
import { limitWarnings, loadCautions } from '@/core/aviation/fuel/fuel-wording';
import { recalculate } from '@/core/aviation/fuel/recalculate';
import { correctedForWeight } from '@/core/aviation/fuel/weight-correction';
import { criticalPointSchema } from '@/core/aviation/plan/detail-schemas';

import { ofpWith } from '../../../support/trip-entries';

// No extra fuel: block 10,700 kg is taxi 200, trip 8,000 and reserve 2,500.
const planWith = (figures = {}) =>
  ofpWith({ extraBurnPerTonneKg: 69, savedBurnPerTonneKg: 60, ...figures }, { extraKg: 0, mzfwKg: 64_000 })
    .plan;
const plan = planWith();
const load = (changes = {}) =>
  recalculate({ zfwKg: 60_000, blockFuelKg: 10_700, taxiFuelKg: 200, ...changes }, plan);

describe('three tonnes more load', () => {
  const heavier = load({ zfwKg: 63_000 });

  test('leave the plain margin at 0', () => {
    expect(heavier.marginKg).toBe(0);
  });

  test('burn 207 kg more by the plan’s own rate', () => {
    expect(correctedForWeight(heavier, plan)).toMatchObject({
      tripFuelKg: 8207,
      figures: { marginKg: -207 },
    });
  });

  test('raise a warning', () => {
    expect(limitWarnings(heavier, plan)).toEqual([
      'Fuel is 207 kg short of trip and reserve, once corrected for weight',
    ]);
  });
});

test('a lighter load saves at the plan’s rate for less weight', () => {
  expect(correctedForWeight(load({ zfwKg: 58_000 }), plan).tripFuelKg).toBe(7880);
});

test('a plan with no rate gets no correction', () => {
  expect(correctedForWeight(load({ zfwKg: 63_000 }), planWith({ extraBurnPerTonneKg: null }))).toBeNull();
});

test('past 5% of takeoff weight a new plan is advised', () => {
  expect(loadCautions(load({ blockFuelKg: 14_300 }), plan)).toEqual([
    expect.stringContaining('Ask for a new plan'),
  ]);
});

describe('the least block fuel', () => {
  test('leaves a corrected margin of no more than a kilogram', () => {
    fc.assert(
      fc.property(fc.integer({ min: 60_000, max: 64_000 }), (zfwKg) => {
        const blockFuelKg = leastBlockFuel(load({ zfwKg }), plan).kg;
        expect([0, 1]).toContain(correctedForWeight(load({ zfwKg, blockFuelKg }), plan).figures.marginKg);
      }),
      { seed: 15 },
    );
  });

  test('gives no credit for a lighter load', () => {
    expect(leastBlockFuel(load({ zfwKg: 55_000 }), plan).kg).toBe(10_700);
  });

  describe('on an ETOPS flight', () => {
    const position = criticalPointSchema.parse({
      name: 'ETP1',
      plannedFobKg: 7800,
      criticalFuelKg: 7500,
      diversions: [],
    });
    const etops = planWith({ blockFuelKg: 12_000, criticalPoints: [position] });

    test('covers the critical position', () => {
      expect(leastBlockFuel(load(), etops)).toMatchObject({ kg: 11_700, position: { name: 'ETP1' } });
    });

    test('cautions below it, although the margin is not negative', () => {
      expect(loadCautions(load(), etops)).toEqual(['Fuel is 1,000 kg short of what ETP1 needs']);
    });
  });
});

test.each([
  ['MLW', {}, 14_200],
  ['MTOW', { mtowKg: 72_000 }, 12_200],
  ['tank capacity', { tankCapacityKg: 11_000 }, 11_000],
])('the most block fuel can be set by %s', (limitLabel, limits, kg) => {
  expect(mostBlockFuel(load(), planWith(limits))).toMatchObject({ kg, setBy: { limitLabel } });
});
