import { limitWarnings } from '@/core/aviation/fuel/fuel-wording';
import { plannedFigures, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import type { EntryOf } from '@/core/records/entries/entry-schema';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import { useOpenFlight } from '@/store/hooks/use-open-flight';

type CurrentLoad = {
  // The latest saved recalculation's, or else the plan's
  figures: LoadFigures;
  warnings: string[];
  // Newest first
  saved: EntryOf<'recalc'>[];
};

export function useCurrentLoad(): CurrentLoad {
  const { revision, entries } = useOpenFlight();
  const saved = savedRecalcs(entries, revision.revisionId);
  const figures = saved[0] ?? plannedFigures(revision.plan);
  return { figures, warnings: limitWarnings(figures, revision.plan), saved };
}
