import { limitWarnings } from '@/core/aviation/fuel/fuel-wording';
import { plannedFigures, type LoadFigures } from '@/core/aviation/fuel/recalculate';
import { formatMass, massOver } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';
import type { Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { savedRecalcs } from '@/core/records/flight/recalculations';
import type { Change } from '@/core/review/review-types';

type Signed = { signOff: EntryOf<'signOff'>; plan: FlightPlan; entries: readonly Entry[] };

const FIGURES = { zfwKg: 'ZFW', blockFuelKg: 'block', taxiFuelKg: 'taxi' } as const;

// The crew's load is part of what a pilot signs. Null while it has the figures that they signed for.
export function loadChange({ signOff, plan, entries }: Signed): Change | null {
  const recalcs = savedRecalcs(entries, signOff.revisionId);
  const [latest] = recalcs;
  if (!latest) return null;
  const signed = recalcs.find(({ id }) => id === signOff.recalcId) ?? plannedFigures(plan);
  const fromTo = (figure: keyof LoadFigures): string =>
    `${formatMass(signed[figure], plan.massUnit)} to ${formatMass(latest[figure], plan.massUnit)}`;

  const changed = (['zfwKg', 'blockFuelKg', 'taxiFuelKg'] as const).filter(
    (figure) => signed[figure] === null || massOver(latest[figure], signed[figure]) !== 0,
  );
  if (changed.length === 0) return null;
  return {
    key: 'load',
    kind: 'changed',
    level: limitWarnings(latest, plan).length > 0 ? 'warning' : 'caution',
    title: `${latest.ownerName} recalculated: margin ${fromTo('marginKg')}`,
    detail: changed.map((figure) => `${FIGURES[figure]} ${fromTo(figure)}`).join(' · '),
    link: { page: 'recalculate' },
  };
}
