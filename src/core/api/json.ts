import type { PlanDocument } from '@/core/aviation/plan/plan-schema';
import { describeSumErrors } from '@/core/aviation/plan/plan-wording';

// What other programs get, from `ops check --json` and parseArinc633. Scripts rely on these keys.

export function planAsJson({ header, plan, ...rest }: PlanDocument): object {
  return { flight: header, plan: { ...plan, sumFaults: describeSumErrors(plan) }, ...rest };
}
