import { z } from 'zod';

import { minus } from '@/core/aviation/figures';
import { typedMassSchema, type MassUnit } from '@/core/aviation/mass';
import type { FlightPlan } from '@/core/aviation/plan/plan-schema';

export type Load = { zfwKg: number; blockFuelKg: number; taxiFuelKg: number };

export type TypedLoad = Record<keyof Load, string>;

export function loadFormSchema(unit: MassUnit): z.ZodType<Load, TypedLoad> {
  const mass = typedMassSchema(unit);
  return z
    .object({ zfwKg: mass, blockFuelKg: mass, taxiFuelKg: mass })
    .refine(({ taxiFuelKg, blockFuelKg }) => taxiFuelKg < blockFuelKg, {
      path: ['taxiFuelKg'],
      message: 'Taxi fuel must be less than block fuel',
    });
}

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
