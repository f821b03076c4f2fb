import fc from 'fast-check';

import { planAsJson } from '@/core/api/json';
import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import { criticalPointSchema } from '@/core/aviation/plan/detail-schemas';
import { readPlan } from '@/core/readers/plan/read-plan';

import { AT_END, criticalPosition, etopsSummary, planWith } from '../../../support/plan-details';

const position = (name: string, plannedFobKg: number, criticalFuelKg: number) =>
  criticalPointSchema.parse({ name, plannedFobKg, criticalFuelKg, diversions: [] });
const required = (plannedFobKg, minimumFobKg, ...criticalPoints) =>
  fuelRequirements({ plannedFobKg, minimumFobKg }, { criticalPoints });

test('a waypoint requires its minimum fuel', () => {
  expect(required(9000, 8200)).toEqual([{ kind: 'minimum', kg: 8200 }]);
});

test('a plan with no such figures requires nothing', () => {
  expect(required(9000, null)).toEqual([]);
});

test('a position ahead requires its critical fuel and the burn to get there', () => {
  expect(required(30_000, null, position('ETP1', 22_000, 20_500))).toMatchObject([
    { kind: 'etops', kg: 28_500, position: { name: 'ETP1' } },
  ]);
});

test('overhead a position, its critical fuel is still required', () => {
  expect(required(22_000, null, position('ETP1', 22_000, 20_500))).toMatchObject([{ kg: 20_500 }]);
});

test('a position that is behind requires nothing', () => {
  expect(required(21_999, null, position('ETP1', 22_000, 20_500))).toEqual([]);
});

test('the highest requirement is first, even when its position is not the nearest', () => {
  const positions = [position('ETP1', 22_000, 19_000), position('ETP2', 15_000, 14_800)];
  expect(required(30_000, 28_000, ...positions).map(({ kg }) => kg)).toEqual([29_800, 28_000, 27_000]);
});

test('a flight on plan meets every requirement', () => {
  const kg = fc.nat(50_000);
  fc.assert(
    fc.property(kg, kg, kg, kg, (plannedKg, minimumKg, thereKg, criticalKg) => {
      expect(required(plannedKg, minimumKg, position('ETP1', thereKg, criticalKg))[0].kg).toBeLessThanOrEqual(
        plannedKg,
      );
    }),
    { seed: 633 },
  );
});

test('the JSON gives the fuel required at each waypoint', () => {
  const xml = planWith({ [AT_END]: etopsSummary(criticalPosition(7800, { LEST: 7100 })) });
  expect(planAsJson(readPlan(xml))).toMatchObject({
    waypoints: [11_100, 9100, 7100, null, null].map((requiredFobKg) => ({ requiredFobKg })),
  });
});
