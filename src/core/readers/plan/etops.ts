import { isNotNil, uniqBy } from 'es-toolkit';

import type { CriticalPoint, EtopsDiversion } from '@/core/aviation/plan/detail-schemas';
import type { FlightPlan, Waypoint } from '@/core/aviation/plan/plan-schema';
import { all, attribute, first, textAt } from '@/core/readers/files/xml-paths';
import type { XmlElement } from '@/core/readers/files/xml-tree';
import { flightLevelOf, minutesOf, nauticalMilesOf, kgOf } from '@/core/readers/files/xml-values';
import { icaoOf } from '@/core/readers/plan/airfields';
import { readPosition } from '@/core/readers/plan/route-points';

type Etops = Pick<FlightPlan, 'isEtops' | 'etopsRuleMinutes' | 'criticalPoints'>;

const POSITIONS_PATH = 'ETOPSSummary/CriticalPositions/CriticalPosition';

function diversionsFrom(position: XmlElement): XmlElement[] {
  return [...all(position, 'SuitableAirport'), ...all(position, 'AdequateAirport')];
}

export function criticalAirportsOf(plan: XmlElement): XmlElement[] {
  const diversions = all(plan, POSITIONS_PATH).flatMap(diversionsFrom);
  return uniqBy(
    diversions.flatMap((diversion) => all(diversion, 'Airport')),
    icaoOf,
  );
}

function readDiversion(diversion: XmlElement): EtopsDiversion {
  return {
    icao: icaoOf(first(diversion, 'Airport')),
    criticalFuelKg: kgOf(first(diversion, 'CriticalFuel/Value')),
    minutes: minutesOf(textAt(diversion, 'RemainingFlightTime/Value')),
    distanceNm: nauticalMilesOf(first(diversion, 'RemainingGroundDistance/Value')),
    flightLevel: flightLevelOf(first(diversion, 'Altitude/Value')),
  };
}

function readCriticalPoint(position: XmlElement): CriticalPoint {
  const diversions = diversionsFrom(position).map(readDiversion);
  const criticalFuels = diversions.map(({ criticalFuelKg }) => criticalFuelKg).filter(isNotNil);
  return {
    name: textAt(position, 'PositionName'),
    condition: textAt(position, 'Condition'),
    ...readPosition(position),
    elapsedMinutes: minutesOf(textAt(position, 'CriticalTime/Value')),
    plannedFobKg: kgOf(first(position, 'FuelOnBoard/Value')),
    criticalFuelKg: criticalFuels.length > 0 ? Math.max(...criticalFuels) : null,
    diversions,
  };
}

// A summary alone proves nothing, since some producers write one for every flight.
export function readEtops(plan: XmlElement, waypoints: Waypoint[]): Etops {
  const isFlagged = /^(true|1)$/i.test(textAt(plan, 'NonStandardFlightPlanningType/ETOPS') ?? '');
  const isEtops = isFlagged || waypoints.some(({ marks }) => marks.includes('etopsEntry'));
  return {
    isEtops,
    etopsRuleMinutes: isEtops ? minutesOf(attribute(first(plan, 'ETOPSSummary'), 'ruleTime')) : null,
    criticalPoints: all(plan, POSITIONS_PATH).map(readCriticalPoint),
  };
}
