import { alternateReach } from '@/core/aviation/fuel/alternate-reach';
import { holdingMinutes } from '@/core/aviation/fuel/holding';
import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';
import { planInUnit } from '@/core/aviation/plan/rounding';

// What other programs get, from `ops check --json` and parseArinc633. Scripts rely on these keys, and on whole kg.
export function planAsJson(document: PlanDocument): object {
  const { header, plan, waypoints, airfields, ...rest } = planInUnit(document, 'kg');
  return {
    flight: header,
    plan: { ...plan, massUnit: document.plan.massUnit, sumFaults: describeSumErrors(plan) },
    waypoints: waypoints.map((waypoint) => ({
      ...waypoint,
      requiredFobKg: fuelRequirements(waypoint, plan)[0]?.kg ?? null,
    })),
    // From the plan as stated, since a kilogram of rounding could put an alternate out of reach
    airfields: document.airfields.map((stated, index) => ({
      ...airfields[index],
      holdMinutes: holdingMinutes(alternateReach(stated, document.plan)?.spareKg ?? null, document.plan),
    })),
    ...rest,
  };
}
