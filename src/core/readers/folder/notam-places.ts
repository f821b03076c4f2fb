import { compact, uniq } from 'es-toolkit';

import { all, attribute, first, textAt } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { icaoOf, placeCodeOf } from '@/core/readers/plan/airfields';
import { firCodesOf } from '@/core/readers/plan/waypoints';

type NotamPlaces = { icaos: string[]; firs: string[] };

// How an AIP supplement with no keys names its place: EGPX/SCOTTISH FIR
const FIR_HEADING = /^([A-Z]{4})\/.{1,40} FIR *$/m;

function qLineCodeOf(notam: XmlElement): string | null {
  return placeCodeOf(attribute(first(notam, 'ICAONOTAMInformation'), 'fIR'));
}

// A code such as EGXX stands for all of a state's FIRs, and names none.
export function qLineFirOf(notam: XmlElement): string | null {
  const code = qLineCodeOf(notam);
  return code?.endsWith('XX') ? null : code;
}

// The places that the planner keyed the notice to, or else those in item A, or else its FIR.
export function placesOf(notam: XmlElement, text: string): NotamPlaces {
  const icaos = uniq(compact(all(notam, 'Keys/Airports/Airport').map(icaoOf)));
  const firs = firCodesOf(all(notam, 'Keys/Airspaces/Airspace'));
  if (icaos.length + firs.length > 0) return { icaos, firs };

  const itemA = uniq(
    compact((textAt(notam, 'ICAONOTAMInformation/ItemA') ?? '').split(/\W+/).map(placeCodeOf)),
  );
  const fir = qLineFirOf(notam) ?? FIR_HEADING.exec(text)?.[1];
  const namesFirs = fir ? itemA.includes(fir) : qLineCodeOf(notam) !== null;
  // An airfield that the planner did not key is off the route, so the crew meet the notice under its FIR.
  return namesFirs ? { icaos: [], firs: itemA } : { icaos: itemA, firs: compact([fir]) };
}
