import { compact } from 'es-toolkit';

import { planSlip } from '@/aviation/fuel/fuel-slips';
import type { Load } from '@/aviation/fuel/recalculate';
import type { PlanDocument } from '@/aviation/plan/plan-schema';

// Why a result may be wrong although it is inside every limit
export function recalcCautions({ zfwKg }: Load, { plan, waypoints }: PlanDocument): string[] {
  const zfwSlip = planSlip(zfwKg, plan.zfwKg);
  return compact([
    zfwSlip && `Zero fuel weight: ${zfwSlip}`,
    plan.isReroute &&
      `This plan’s trip fuel starts in flight at ${waypoints[0]?.ident}. As block fuel, enter the fuel on board there.`,
    ...plan.sumFaults.map((fault) => `The plan does not add up. ${fault}`),
  ]);
}
