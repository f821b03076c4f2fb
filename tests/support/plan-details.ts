import { airport, edited } from './arinc-documents';
import { planXml } from '../../dev/demo/plan-xml';

// figure('A/B', 3, 'kt') -> <A><B><Value unit="kt">3</Value></B></A>
export const figure = (path: string, value: number | string, unit = '') =>
  path
    .split('/')
    .reduceRight((inner, name) => `<${name}>${inner}</${name}>`, `<Value unit="${unit}">${value}</Value>`);

// The default plan, with each piece of XML put in after its marker
export const planWith = (additions: Record<string, string>, spec = {}) =>
  edited(
    planXml(spec),
    ...Object.entries(additions).map(([marker, xml]): [string, string] => [marker, `$&${xml}`]),
  );

export const AT_ALDER = 'waypointId="ALDER">';
export const AT_END = '</AirportDataList>';

export function criticalPosition(
  fobKg: number,
  criticalKg: Record<string, number>,
  condition = 'decompression',
  name = 'ETP1',
) {
  const diversions = Object.entries(criticalKg).map(
    ([icao, kg]) =>
      `<SuitableAirport>${airport(icao, 'ETOPSAdequateAirport')}${figure('CriticalFuel', kg, 'kg')}${figure('RemainingFlightTime', 'PT1H20M')}${figure('RemainingGroundDistance', 440, 'NM')}</SuitableAirport>`,
  );
  return `<CriticalPosition><PositionName>${name}</PositionName><Condition>${condition}</Condition>${figure('CriticalTime', 'PT90M')}${figure('FuelOnBoard', fobKg, 'kg')}${diversions.join('')}</CriticalPosition>`;
}

export const etopsSummary = (...positions: string[]) =>
  `<ETOPSSummary ruleTime="PT2H"><CriticalPositions>${positions.join('')}</CriticalPositions></ETOPSSummary>`;

export const ETOPS_FLAG =
  '<NonStandardFlightPlanningType><ETOPS>true</ETOPS></NonStandardFlightPlanningType>';

export const BRAKE_DEFECT =
  '<MELCDLItems><MELCDLItem mELCDLType="MEL"><ReferenceId>32-42-1</ReferenceId><Title>BRAKE 3 INOP</Title><Effects><Effect identifier="Landing penalty" value="900" unit="kg"><Description>Lowers the limit</Description></Effect></Effects></MELCDLItem></MELCDLItems>';

// From LPFR to the default plan's alternate
export const alternateRoute = (arrivalKg: number) => `<AlternateRoutes><AlternateRoute>${airport('LEZL')}
  <RouteInformation><RouteDescription>DCT ROWAN DCT</RouteDescription>${figure('GroundDistance', 118, 'NM')}</RouteInformation>
  <Waypoints><Waypoint waypointId="LPFR"/><Waypoint waypointId="ROWAN">${figure('MinimumSafeAltitude', 4320, 'ft')}</Waypoint>
  <Waypoint waypointId="LEZL"><Coordinates latitude="134640" longitude="-21240"/>${figure('FuelOnBoard/EstimatedWeight', arrivalKg, 'kg')}</Waypoint></Waypoints>
</AlternateRoute></AlternateRoutes>`;
