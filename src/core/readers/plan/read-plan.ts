import { compact, mapValues } from 'es-toolkit';

import { formatFigure } from '@/core/aviation/figures';
import { planDocumentSchema, type PlanDocument } from '@/core/aviation/plan/plan-schema';
import { Refusal } from '@/core/aviation/refusal';
import { cutToMinute } from '@/core/aviation/time';
import { MAX_WAYPOINTS } from '@/core/readers/files/limits';
import { all, attribute, documentsIn, first, paragraphsOf, textAt } from '@/core/readers/files/xml-paths';
import { parseXml, type XmlElement } from '@/core/readers/files/xml-tree';
import { flightLevelOf, instantOf, nauticalMilesOf } from '@/core/readers/files/xml-values';
import { isDestinationAlternate, readAirfields } from '@/core/readers/plan/airfields';
import { readFlightKey } from '@/core/readers/plan/flight-key';
import { readMasses } from '@/core/readers/plan/masses';
import { readTimes } from '@/core/readers/plan/times';
import { cruiseLevelsOf, readRouteFirs, readWaypoints } from '@/core/readers/plan/waypoints';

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
  if (points.length > MAX_WAYPOINTS) {
    throw new Refusal(`The plan is over the limit of ${formatFigure(MAX_WAYPOINTS)} waypoints.`);
  }
  return points;
}

// No element names the producer. Only Lido's own namespace gives it away.
function sourceOf(plan: XmlElement): string {
  const version = attribute(first(plan, 'M633Header'), 'versionNumber');
  const format = version ? `ARINC 633-${version}` : 'ARINC 633';
  return Object.values(plan.attributes).includes('http://www.lido.net/lsya') ? `Lido, ${format}` : format;
}

// The dispatcher's remarks, then the defects that the flight was planned with.
function remarksOf(plan: XmlElement): string[] {
  const defects = all(plan, 'FlightPlanHeader/MELCDLItems/MELCDLItem').map((item) =>
    compact([attribute(item, 'mELCDLType'), textAt(item, 'ReferenceId'), textAt(item, 'Title')]).join(' '),
  );
  return compact([...all(plan, 'Remarks/Remark').map(paragraphsOf), ...defects]);
}

function validated(document: PlanDocument): PlanDocument {
  const issue = planDocumentSchema.safeParse(document).error?.issues[0];
  if (issue) throw new Refusal(`The plan has an impossible value for ${issue.path.join('.')}.`);
  return document;
}

export function isPlan(document: XmlElement): boolean {
  return document.name === 'FlightPlan';
}

function readPlanElement(plan: XmlElement): PlanDocument {
  const key = readFlightKey(plan);
  const flightNumber = required(key.flightNumber, 'flight number');
  const depIcao = required(key.depIcao, 'ICAO code for its departure');
  const destIcao = required(key.destIcao, 'ICAO code for its destination');

  const times = readTimes(plan);
  const points = routePointsOf(plan);
  const waypoints = readWaypoints(points, times.takeoffUtc);
  const { stdUtc, staUtc, ...estimated } = mapValues(times, (time) => time && cutToMinute(time));
  const etdUtc = required(stdUtc ?? estimated.offBlockUtc ?? waypoints[0]?.etoUtc, 'departure time');
  const date = key.date ?? etdUtc.slice(0, 10);

  const airfields = readAirfields(plan);
  const altIcaos = airfields.filter(isDestinationAlternate).map(({ icao }) => icao);
  const aircraft = first(plan, 'M633SupplementaryHeader/Aircraft');
  const route = first(plan, 'FlightPlanHeader/RouteInformation');
  const levels = cruiseLevelsOf(points, waypoints);

  return validated({
    header: { flightNumber, date, depIcao, destIcao, altIcaos, etdUtc, staUtc, planSource: sourceOf(plan) },
    plan: {
      ofpNumber: attribute(plan, 'flightPlanId'),
      computedUtc: instantOf(attribute(plan, 'computedTime')),
      isReroute: attribute(plan, 'category')?.toLowerCase() === 'reroute',
      callSign: attribute(first(plan, 'FlightInfo'), 'aTCCallsign'),
      registration: attribute(aircraft, 'aircraftRegistration'),
      aircraftType: textAt(aircraft, 'AircraftModel/AircraftICAOType'),
      route: textAt(route, 'RouteDescription'),
      cruiseLevels:
        levels.length > 0 ? levels : compact([flightLevelOf(first(route, 'InitialAltitude/Value'))]),
      distanceNm: nauticalMilesOf(first(route, 'GroundDistance/Value')),
      estimated,
      remarks: remarksOf(plan),
      ...readMasses(plan),
    },
    waypoints,
    airfields,
    firs: readRouteFirs(points),
  });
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
