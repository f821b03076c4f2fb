import { fuelRequirements } from '@/core/aviation/fuel/required-fuel';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';

// What other programs get, from `ops check --json` and parseArinc633. Scripts rely on these keys.

// What other programs get, from `ops check --json` and parseArinc633. Scripts rely on these keys.
export function planAsJson({ header, plan, waypoints, ...rest }: PlanDocument): object {
  return {
    flight: header,
    plan: { ...plan, sumFaults: describeSumErrors(plan) },
    waypoints: waypoints.map((waypoint) => ({
      ...waypoint,
      requiredFobKg: fuelRequirements(waypoint, plan)[0]?.kg ?? null,
    })),
    ...rest,
  };
}
