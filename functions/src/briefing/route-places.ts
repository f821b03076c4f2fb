import { compact, uniq, uniqBy } from 'es-toolkit';

import type { PlanDocument } from '@/core/aviation/plan/plan-schema';

import type { CachedMessage } from './message-cache';
import { faaCodeOf, firsNamedIn, type PlaceRecord, type RoutePlace } from './place-store';

export function airfieldPlaces({ airfields }: PlanDocument): RoutePlace[] {
  return uniqBy(airfields, ({ icao }) => icao).map((airfield) => ({
    icao: airfield.icao,
    codes: compact([airfield.icao, faaCodeOf(airfield)]),
  }));
}

// The plan's FIRs in flying order, with those that only the airfields' NOTAMs name or once named.
export function firPlaces(
  plan: PlanDocument,
  airfieldRecords: Map<string, PlaceRecord>,
  airfieldNotices: CachedMessage[],
): RoutePlace[] {
  function firsAt(code: string): string[] {
    // Format 1 kept no record of them, so the notices in force are asked too.
    const notices = airfieldNotices.filter((stored) => stored.place === code);
    return [...(airfieldRecords.get(code)?.firs ?? []), ...firsNamedIn(notices.map((stored) => stored.item))];
  }
  const firs = [
    ...firsAt(plan.header.depIcao),
    ...plan.firs,
    ...firsAt(plan.header.destIcao),
    ...[...airfieldRecords.keys()].flatMap(firsAt).sort(),
  ];
  return uniq(firs).map((icao) => ({ icao, codes: [icao] }));
}

// Where the FAA files a notice for the whole country
const NATIONWIDE: RoutePlace = { icao: 'KFDC', codes: ['KFDC', 'FDC', 'ZZZ'] };

// The airfields and FIRs of the United States and its territories
const IN_THE_US = /^(?:K|P[AFGHOP]|T[IJ]|NST)/;

// A flight in the US meets nationwide notices once, under its first US FIR if one is known.
export function nationwidePlaces({ airfields }: PlanDocument, firs: RoutePlace[]): RoutePlace[] {
  const fir = firs.find(({ icao }) => IN_THE_US.test(icao));
  if (fir) return [{ ...NATIONWIDE, icao: fir.icao }];
  return airfields.some(({ icao }) => IN_THE_US.test(icao)) ? [NATIONWIDE] : [];
}
