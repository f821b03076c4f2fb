import type { EntryOf } from '@/aviation/entries/entry-schema';
import { plannedFigures, savedRecalcs, type LoadFigures } from '@/aviation/fuel/recalculate';
import { limitWarnings } from '@/aviation/fuel/recalculate-limits';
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
