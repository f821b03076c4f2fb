import { compact, uniq, uniqBy } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { icaoSchema } from '@/core/aviation/codes';
import type { PlanDocument } from '@/core/aviation/plan/plan-schema';

import type { StoredMessage } from './message-store';
import { faaCodeOf, type RoutePlace } from './place-store';

// A Q-line says EGXX for "several FIRs of this state", which is not a FIR.
const firSchema = icaoSchema.refine((code) => !code.endsWith('XX'));

export function airfieldPlaces({ airfields }: PlanDocument): RoutePlace[] {
  return uniqBy(airfields, ({ icao }) => icao).map((airfield) => ({
    icao: airfield.icao,
    codes: compact([airfield.icao, faaCodeOf(airfield)]),
  }));
}

function firsNamedIn(notices: QueryDocumentSnapshot<StoredMessage>[]): string[] {
  return notices.flatMap((stored) => firSchema.safeParse(stored.get('item.fir')).data ?? []);
}

// The plan's FIRs in flying order, with those that only the airfields' NOTAMs name.
export function firPlaces(
  plan: PlanDocument,
  airfieldNotices: QueryDocumentSnapshot<StoredMessage>[],
): RoutePlace[] {
  const firsAt = (icao: string): string[] =>
    firsNamedIn(airfieldNotices.filter((stored) => stored.get('place') === icao));
  const firs = [
    ...firsAt(plan.header.depIcao),
    ...plan.firs,
    ...firsAt(plan.header.destIcao),
    ...firsNamedIn(airfieldNotices).sort(),
  ];
  return uniq(firs).map((icao) => ({ icao, codes: [icao] }));
}
