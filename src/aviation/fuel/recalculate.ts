import { z } from 'zod';

import type { BodyOf, Entry, EntryOf } from '@/aviation/entries/entry-schema';
import { entriesOfKind } from '@/aviation/entries/merge';
import { minus } from '@/aviation/figures/minus';
import { typedKgSchema } from '@/aviation/figures/typed-kg';
import type { FlightPlan, PlanRevision } from '@/aviation/plan/plan-schema';

export const TRIP_FUEL_CAVEAT = 'Trip fuel is the plan’s and is not corrected for weight.';

export const loadFormSchema = z
  .object({ zfwKg: typedKgSchema, blockFuelKg: typedKgSchema, taxiFuelKg: typedKgSchema })
  .refine(({ taxiFuelKg, blockFuelKg }) => taxiFuelKg < blockFuelKg, {
    path: ['taxiFuelKg'],
    message: 'Taxi fuel must be less than block fuel',
  });
export type TypedLoad = z.input<typeof loadFormSchema>;
export type Load = z.output<typeof loadFormSchema>;

// The landing weight and the margin are null when the plan has no trip or reserve fuel.
export type Recalculation = Load & { towKg: number; lwKg: number | null; marginKg: number | null };

// A plan's or a recalculation's figures. Null is a figure that the plan lacks.
export type LoadFigures = Record<keyof Recalculation, number | null>;

type PlannedBurn = Pick<FlightPlan, 'tripFuelKg' | 'reserveFuelKg'>;

export function takeoffFuelOf(figures: Pick<LoadFigures, 'blockFuelKg' | 'taxiFuelKg'>): number | null {
  return minus(figures.blockFuelKg, figures.taxiFuelKg);
}

function marginOf(takeoffFuelKg: number | null, plan: PlannedBurn): number | null {
  return minus(minus(takeoffFuelKg, plan.tripFuelKg), plan.reserveFuelKg);
}

export function recalculate(load: Load, plan: PlannedBurn): Recalculation {
  const takeoffFuelKg = load.blockFuelKg - load.taxiFuelKg;
  const towKg = load.zfwKg + takeoffFuelKg;
  return { ...load, towKg, lwKg: minus(towKg, plan.tripFuelKg), marginKg: marginOf(takeoffFuelKg, plan) };
}

// The weights are as the plan states them, even where its own sums are off.
export function plannedFigures(plan: FlightPlan): LoadFigures {
  const { zfwKg, blockFuelKg, taxiFuelKg, towKg, lwKg } = plan;
  return { zfwKg, blockFuelKg, taxiFuelKg, towKg, lwKg, marginKg: marginOf(takeoffFuelOf(plan), plan) };
}

export function recalcBody(load: Load, revision: PlanRevision): BodyOf<'recalc'> {
  return { kind: 'recalc', revisionId: revision.revisionId, ...recalculate(load, revision.plan) };
}

// Both pilots' recalculations, newest first. Each belongs to the revision whose trip fuel it used.
export function savedRecalcs(entries: readonly Entry[], revisionId: string): EntryOf<'recalc'>[] {
  return entriesOfKind(entries, 'recalc')
    .filter((entry) => entry.revisionId === revisionId)
    .reverse();
}
