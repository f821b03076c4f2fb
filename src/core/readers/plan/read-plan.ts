import { compact, mapValues } from 'es-toolkit';

import { isDestinationAlternate } from '@/core/aviation/plan/alternates';
import {
  planDocumentSchema,
  type FlightPlan,
  type PlanDocument,
  type Waypoint,
} from '@/core/aviation/plan/plan-schema';
import { planInUnit } from '@/core/aviation/plan/rounding';
import { Refusal } from '@/core/aviation/refusal';
import { cutToMinute } from '@/core/aviation/time';
import { all, attribute, documentsIn, first, textAt } from '@/core/readers/files/xml-paths';
import { parseXml, type XmlElement } from '@/core/readers/files/xml-tree';
import { flightLevelOf, instantOf, nauticalMilesOf } from '@/core/readers/files/xml-values';
import { readEtops } from '@/core/readers/plan/etops';
import { readFlightKey } from '@/core/readers/plan/flight-key';
import { readMasses } from '@/core/readers/plan/masses';
import { readPerformance } from '@/core/readers/plan/performance';
import { checkListLength, checkPlanLimits } from '@/core/readers/plan/plan-limits';
import { readAirfields } from '@/core/readers/plan/planned-airfields';
import { readRemarks } from '@/core/readers/plan/remarks';
import { readTimes } from '@/core/readers/plan/times';
import { cruiseLevelsOf, readRoute } from '@/core/readers/plan/waypoints';

// Raise it when the reader gives more, or gives it better. Stored plans are then read again from their XML.
export const READER_VERSION = 2;

const INVALID_PLAN = 'Invalid flight plan file';

// Every refusal of a plan has the same first line, and its cause on the second.
export function refusingAsInvalidPlan<Result>(read: () => Result): Result {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof Refusal) || error.message.startsWith(INVALID_PLAN)) throw error;
    throw new Refusal(`${INVALID_PLAN}\n${error.message}`);
  }
}

function required(value: string | null | undefined, name: string): string {
  if (!value) throw new Refusal(`The plan has no ${name}.`);
  return value;
}

function routePointsOf(plan: XmlElement): XmlElement[] {
  const points = all(plan, 'Waypoints/Waypoint');
  if (points.length < 2) throw new Refusal('The plan has fewer than two waypoints.');
  checkListLength('waypoints', points);
  return points;
}

// No element names the producer. Only Lido's own namespace gives it away.
function sourceOf(plan: XmlElement): string {
  const version = attribute(first(plan, 'M633Header'), 'versionNumber');
  const format = version ? `ARINC 633-${version}` : 'ARINC 633';
  return Object.values(plan.attributes).includes('http://www.lido.net/lsya') ? `Lido, ${format}` : format;
}

function validated(document: PlanDocument): PlanDocument {
  checkPlanLimits(document);
  const issue = planDocumentSchema.safeParse(document).error?.issues[0];
  if (issue) throw new Refusal(`The plan has an impossible value for ${issue.path.join('.')}.`);
  return document;
}

export function isPlan(document: XmlElement): boolean {
  return document.name === 'FlightPlan';
}

function readFlightPlan(
  plan: XmlElement,
  waypoints: Waypoint[],
  estimated: FlightPlan['estimated'],
): FlightPlan {
  const aircraft = first(plan, 'M633SupplementaryHeader/Aircraft');
  const route = first(plan, 'FlightPlanHeader/RouteInformation');
  const levels = cruiseLevelsOf(waypoints);
  return {
    ofpNumber: attribute(plan, 'flightPlanId'),
    computedUtc: instantOf(attribute(plan, 'computedTime')),
    isReroute: attribute(plan, 'category')?.toLowerCase() === 'reroute',
    callSign: attribute(first(plan, 'FlightInfo'), 'aTCCallsign'),
    registration: attribute(aircraft, 'aircraftRegistration'),
    aircraftType: textAt(aircraft, 'AircraftModel/AircraftICAOType'),
    route: textAt(route, 'RouteDescription'),
    routeName: attribute(route, 'fMSRouteName') ?? attribute(route, 'routeName'),
    cruiseLevels:
      levels.length > 0 ? levels : compact([flightLevelOf(first(route, 'InitialAltitude/Value'))]),
    levelProfile: textAt(route, 'VerticalProfileDescription'),
    distanceNm: nauticalMilesOf(first(route, 'GroundDistance/Value')),
    estimated,
    ...readMasses(plan),
    ...readPerformance(plan),
    ...readEtops(plan, waypoints),
    ...readRemarks(plan),
  };
}

function readPlanElement(element: XmlElement): PlanDocument {
  const key = readFlightKey(element);
  const flightNumber = required(key.flightNumber, 'flight number');
  const depIcao = required(key.depIcao, 'ICAO code for its departure');
  const destIcao = required(key.destIcao, 'ICAO code for its destination');

  const times = readTimes(element);
  const { waypoints, firs } = readRoute(routePointsOf(element), times.takeoffUtc);
  const { stdUtc, staUtc, ...estimated } = mapValues(times, (time) => time && cutToMinute(time));
  const etdUtc = required(stdUtc ?? estimated.offBlockUtc ?? waypoints[0]?.etoUtc, 'departure time');
  const date = key.date ?? etdUtc.slice(0, 10);

  const plan = readFlightPlan(element, waypoints, estimated);
  const airfields = readAirfields(element, plan, waypoints);
  const altIcaos = airfields.filter(isDestinationAlternate).map(({ icao }) => icao);
  const header = {
    flightNumber,
    date,
    depIcao,
    destIcao,
    altIcaos,
    etdUtc,
    staUtc,
    planSource: sourceOf(element),
  };
  return validated(planInUnit({ header, plan, waypoints, airfields, firs }, plan.massUnit));
}

export function readParsedPlan(root: XmlElement): PlanDocument {
  return refusingAsInvalidPlan(() => {
    const plan = documentsIn(root).find(isPlan);
    if (!plan) throw new Refusal(`The file holds no ARINC 633 flight plan: it starts with <${root.name}>.`);
    return readPlanElement(plan);
  });
}

// Reads an ARINC 633 flight plan of any version, bare or in an envelope.
export function readPlan(xml: string): PlanDocument {
  return refusingAsInvalidPlan(() => readParsedPlan(parseXml(xml)));
}
