import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';
import { planInUnit } from '@/core/aviation/plan/rounding';

// What other programs get, from `ops check --json` and parseArinc633. Scripts rely on these keys, and on whole kg.
export function planAsJson(document: PlanDocument): object {
  const { header, plan, waypoints, ...rest } = planInUnit(document, 'kg');
  return {
    flight: header,
    plan: { ...plan, massUnit: document.plan.massUnit, sumFaults: describeSumErrors(plan) },
    waypoints: waypoints.map((waypoint) => ({
      ...waypoint,
      requiredFobKg: fuelRequirements(waypoint, plan)[0]?.kg ?? null,
    })),
    ...rest,
  };
}
