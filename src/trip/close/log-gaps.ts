import { compact } from 'es-toolkit';

import { formatCount, minus } from '@/core/aviation/figures';
import { formatMass } from '@/core/aviation/mass';
import type { PlanDocument, PlanRevision } from '@/core/aviation/plan/plan-schema';
import type { Entry } from '@/core/records/entries/entry-schema';
import {
  FUEL_FIELD_AT,
  FUEL_LABELS,
  JOURNEY_LABELS,
  TIME_FIELDS,
  TIME_LABELS,
  type TimeFieldName,
} from '@/core/records/entries/trip-bodies';
import type { FuelOrder } from '@/core/records/flight/recalculations';
import { delayAccount, delaysOf } from '@/core/records/trip/delays';
import { navLogOf } from '@/core/records/trip/nav-log';
import { plannedLog, tripLogOf, type TripLog } from '@/core/records/trip/trip-log';
import { hasActual } from '@/core/records/trip/trip-points';

// Up to this share of the block fuel is the fueller's rounding, not a decision.
const FUELLING_TOLERANCE = 0.02;

export type LogGap = {
  subject: TimeFieldName | 'uplift' | 'extraFuel' | 'delays' | 'navLog';
  title: string;
  detail: string;
};

function pointGap(log: TripLog, field: TimeFieldName): LogGap | null {
  const missing = compact([log[field] === null && 'time', log[FUEL_FIELD_AT[field]] === null && 'fuel']);
  if (missing.length === 0) return null;
  return { subject: field, title: TIME_LABELS[field], detail: `No ${missing.join(' or ')}` };
}

function blankUplift({ upliftKg }: TripLog): LogGap | null {
  return upliftKg === null ? { subject: 'uplift', title: FUEL_LABELS.upliftKg, detail: 'No figure' } : null;
}

function extraFuelGap(log: TripLog, offBlockPlan: PlanDocument): LogGap | null {
  const plannedKg = plannedLog(offBlockPlan).fobOffBlockKg;
  const extraKg = minus(log.fobOffBlockKg, plannedKg);
  if (log.extraFuelReason || !plannedKg || !extraKg || extraKg <= plannedKg * FUELLING_TOLERANCE) return null;
  const detail = `None given for ${formatMass(extraKg, offBlockPlan.plan.massUnit)} over plan`;
  return { subject: 'extraFuel', title: JOURNEY_LABELS.extraFuelReason, detail };
}

function delaysGap(log: TripLog, offBlockPlan: PlanDocument, entries: readonly Entry[]): LogGap | null {
  const { unexplainedMinutes } = delayAccount(delaysOf(entries), offBlockPlan.header.etdUtc, log.offBlockUtc);
  if (unexplainedMinutes === 0) return null;
  return { subject: 'delays', title: 'Delays', detail: `${unexplainedMinutes} min unexplained` };
}

function navLogGap(newestPlan: PlanRevision, entries: readonly Entry[]): LogGap | null {
  const blank = navLogOf(newestPlan, entries).filter(
    (row) => !hasActual(row) && !row.leftBy && !row.isOnDiversion,
  );
  if (blank.length === 0) return null;
  return {
    subject: 'navLog',
    title: 'NavLog',
    detail: `${formatCount(blank.length, 'waypoint')} not recorded`,
  };
}

// What a pilot may want to fill in before closing. Only the on-block time is required.
export function gapsAtClose(
  offBlockPlan: PlanDocument,
  newestPlan: PlanRevision,
  entries: readonly Entry[],
  order: FuelOrder | null,
): LogGap[] {
  const log = tripLogOf(entries);
  return compact([
    ...TIME_FIELDS.map((field) => pointGap(log, field)),
    blankUplift(log),
    !order?.extraReason && extraFuelGap(log, offBlockPlan),
    delaysGap(log, offBlockPlan, entries),
    navLogGap(newestPlan, entries),
  ]);
}
