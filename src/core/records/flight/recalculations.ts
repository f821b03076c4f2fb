import { pick, uniq } from 'es-toolkit';

import { minus } from '@/core/aviation/figures';
import { recalculate, takeoffFuelOf, type Load } from '@/core/aviation/fuel/recalculate';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, type Instant } from '@/core/aviation/time';
import type { ExtraReason } from '@/core/records/entries/briefing-bodies';
import type { BodyOf, Entry, EntryOf } from '@/core/records/entries/entry-schema';
import { compareEntries, entriesOfKind, fieldsOf, standingEntries } from '@/core/records/entries/merge';
import {
  offBlockRecords,
  offBlockRevision,
  type FlightHistory,
} from '@/core/records/flight/off-block-revision';
import { areADayApart } from '@/core/records/trip/time-order';
import type { TripPoint } from '@/core/records/trip/trip-points';

export function recalcBody(
  load: Load,
  { revisionId, plan }: Pick<PlanRevision, 'revisionId' | 'plan'>,
  reason: ExtraReason | null = null,
): BodyOf<'recalc'> {
  const kg = minus(load.blockFuelKg, plan.blockFuelKg);
  const extra = { kg, reason: kg !== null && kg > 0 ? reason : null };
  return { kind: 'recalc', revisionId, ...recalculate(load, plan), extra };
}

// Both pilots' recalculations, newest first, so the first is the one that stands. Each belongs to the revision whose trip fuel it used.
export function savedRecalcs(entries: readonly Entry[], revisionId: string): EntryOf<'recalc'>[] {
  const field = fieldsOf(entries, 'recalc').get(revisionId);
  return field ? uniq([field.standing, ...field.entries.reverse()]) : [];
}

export type FuelOrder = Load & {
  recalcId: string;
  // Block fuel less that of the plan it was made on
  extraKg: number | null;
  extraReason: ExtraReason | null;
  pilotId: string;
  pilotName: string;
  orderedUtc: Instant;
  // False once a new plan has come before off-block, until the order is redone
  isForCurrentPlan: boolean;
};

function savedBeforeOffBlock(entries: readonly Entry[]): EntryOf<'recalc'>[] {
  const recalcs = entriesOfKind(entries, 'recalc').filter(({ extra }) => extra);
  const records = offBlockRecords(entries);
  const [firstRecord] = records;
  const offBlockUtc = records.at(-1)?.value;
  if (!firstRecord || !offBlockUtc) return recalcs;

  // Off-block may be typed in later. One with another day's date says nothing of the order of the two.
  return recalcs.filter(
    (recalc) =>
      compareEntries(recalc, firstRecord) < 0 &&
      (cutToMinute(recalc.madeUtc) <= offBlockUtc || areADayApart(recalc.madeUtc, offBlockUtc)),
  );
}

// The last recalculation saved before off-block. With no pilot, each is held against its own author's plan.
export function fuelOrderOf(history: FlightHistory, pilotId: string | null): FuelOrder | null {
  const standing = [...standingEntries(savedBeforeOffBlock(history.entries), 'recalc').values()].sort(
    compareEntries,
  );
  const current = standing.findLast(
    ({ revisionId, ownerId }) => revisionId === offBlockRevision(history, pilotId ?? ownerId).revisionId,
  );
  const recalc = current ?? standing.at(-1);
  if (!recalc?.extra) return null;
  return {
    ...pick(recalc, ['zfwKg', 'blockFuelKg', 'taxiFuelKg']),
    recalcId: recalc.id,
    extraKg: recalc.extra.kg,
    extraReason: recalc.extra.reason,
    pilotId: recalc.ownerId,
    pilotName: recalc.ownerName,
    orderedUtc: recalc.madeUtc,
    isForCurrentPlan: recalc === current,
  };
}

// What the order puts on board at off-block or takeoff. Null anywhere else.
export function orderedFuelAt({ id }: TripPoint, order: FuelOrder | null): number | null {
  if (!order?.isForCurrentPlan) return null;
  if (id === 'offBlockUtc') return order.blockFuelKg;
  return id === 'takeoffUtc' ? takeoffFuelOf(order) : null;
}
