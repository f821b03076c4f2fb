import { describeFarFromPlan, limitWarnings } from '@/core/aviation/fuel/fuel-wording';
import { farFromPlan } from '@/core/aviation/fuel/plausibility';
import { plannedFigures, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

type CurrentLoad = {
  // The latest saved recalculation's, or else the plan's
  figures: LoadFigures;
  warnings: string[];
  cautions: string[];
  // Newest first
  saved: EntryOf<'recalc'>[];
};

export function useCurrentLoad(): CurrentLoad {
  const { revision, entries } = useOpenFlight();
  const saved = savedRecalcs(entries, revision.revisionId);
  const figures = saved[0] ?? plannedFigures(revision.plan);
  return {
    figures,
    warnings: limitWarnings(figures, revision.plan),
    cautions: loadCautions(figures, revision.plan),
    saved,
  };
}

// A mistyped weight can be inside every limit, so its caution stays with it once it is saved.
export function loadCautions({ zfwKg }: LoadFigures, plan: FlightPlan): string[] {
  const caution = describeFarFromPlan(farFromPlan(zfwKg, plan.zfwKg, plan.massUnit));
  return caution ? [`Zero fuel weight: ${caution}`] : [];
}
