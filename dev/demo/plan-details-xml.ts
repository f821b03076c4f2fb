import { escape, meanBy } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';

import { airportOf, type Airport } from './airports';
import {
  airMinutesOf,
  callSignOf,
  diversionTo,
  fuelOnBoardAt,
  ISA_DEVIATION_CELSIUS,
  routeText,
  tailwindKt,
  takeoffFuelOf,
  type PlanDetails,
  type PlanSpec,
  type WaypointSpec,
} from './plan-spec';
import { courseBetween, directRoute } from './routes';
import { waypointsXml } from './waypoint-xml';
import { airportXml, coordinatesXml, massXml, valueXml, weightXml } from './xml-elements';

// A failure's level, its speed, and its fuel flow as a share of the trip's
const FAILURES = [
  { condition: 'one engine out', level: 210, knots: 400, flowShare: 1.1 },
  { condition: 'decompression', level: 100, knots: 360, flowShare: 1.4 },
  { condition: 'decompression with one engine out', level: 100, knots: 360, flowShare: 1.3 },
];

function headerXml(spec: PlanSpec, { defects }: PlanDetails): string {
  const items = defects.map(
    ({ kind, reference, title }) =>
      `<MELCDLItem mELCDLType="${kind}"><ReferenceId>${reference}</ReferenceId><Title>${escape(title)}</Title></MELCDLItem>`,
  );
  const flow = massXml(spec.finalReserveKg * 2, spec).replace(spec.unit, '$&/h');
  return `<AuthorInformation><AuthorName>Isla Tulloch</AuthorName>
      <AuthorContact><PhoneNumber>+44 131 496 0142</PhoneNumber><DispatchOffice>EDI</DispatchOffice></AuthorContact>
    </AuthorInformation>
    <PerformanceFactor>1.014</PerformanceFactor>
    <FuelFlowInformation><HoldingFuelFlow>${flow}</HoldingFuelFlow></FuelFlowInformation>
    <MELCDLItems>${items.join('')}</MELCDLItems>`;
}

function cruiseXml({ waypoints }: PlanSpec, { costIndex, wind }: PlanDetails): string {
  const tailwind = meanBy(waypoints.slice(1), ({ leg }) => tailwindKt(wind, leg?.trackDeg ?? 0));
  return (
    valueXml('CruiseProcedure/CostIndex', costIndex) +
    valueXml('AverageWindComponent', Math.round(tailwind), 'kt') +
    valueXml('AverageISADeviation', ISA_DEVIATION_CELSIUS, 'C')
  );
}

// Carrying a tonne burns about 3% of it an hour.
function coefficientXml({ waypoints }: PlanSpec): string {
  const coefficient = (1 + (0.03 * airMinutesOf(waypoints)) / 60).toFixed(3);
  return `<TransportCoefficientInfo><IncreaseTransportCoefficient>${coefficient}</IncreaseTransportCoefficient></TransportCoefficientInfo>`;
}

function loadXml(spec: PlanSpec, { dryOperatingKg }: PlanDetails): string {
  return (
    weightXml('DryOperatingWeight', dryOperatingKg, spec) +
    weightXml('Load', spec.zfwKg - dryOperatingKg, spec)
  );
}

function filedPlanXml(spec: PlanSpec): string {
  const { dep, dest, alternates, waypoints, stdUtc } = spec;
  const hoursAndMinutes = (instant: Instant): string => instant.slice(11, 16).replace(':', '');
  const airTime = hoursAndMinutes(minutesAfter(new Date(0).toISOString(), airMinutesOf(waypoints)));
  const fixes = waypoints.filter(({ ident }) => ident.length === 5);
  const lines = [
    `(FPL-${callSignOf(spec)}-IS`,
    `-${spec.aircraftType}/${spec.mtowKg >= 136_000 ? 'H' : 'M'}-SDFGIRWY/LB1`,
    `-${airportOf(dep).icao}${hoursAndMinutes(stdUtc)}`,
    `-N0450F${waypoints.find(({ ident }) => ident === 'TOC')?.level} ${routeText(fixes)}`,
    `-${airportOf(dest).icao}${airTime} ${alternates.map((alternate) => airportOf(alternate).icao).join(' ')}`,
    `-PBN/A1B1D1 DOF/${stdUtc.slice(2, 10).replaceAll('-', '')} REG/${spec.registration.replace('-', '')})`,
  ];
  return `<Remark remarkType="ATC"><Paragraph><Text>${escape(lines.join('\n'))}</Text></Paragraph></Remark>`;
}

function alternateRoutesXml(spec: PlanSpec): string {
  const landingKg = takeoffFuelOf(spec) - spec.tripKg;
  const routes = spec.alternates.map((alternate, index) => {
    const { minutes, kg } = diversionTo(alternate, index, spec);
    const route = directRoute(airportOf(spec.dest), airportOf(alternate));
    const waypoints = route.waypoints.map((waypoint, position, { length }) => {
      const share = position / (length - 1);
      return { ...waypoint, minutes: Math.round(minutes * share), fobKg: landingKg - kg * share };
    });
    return `<AlternateRoute>${airportXml('Airport', alternate, 'ArrivalAlternateAirport')}
      <RouteInformation><RouteDescription>${route.dep} DCT ${route.dest}</RouteDescription>${valueXml('GroundDistance', route.distanceNm, 'NM')}</RouteInformation>
      <Waypoints>${waypointsXml({ ...spec, ...route, waypoints })}</Waypoints>
    </AlternateRoute>`;
  });
  return `<AlternateRoutes>${routes.join('')}</AlternateRoutes>`;
}

function airportsXml(spec: PlanSpec, { runways, etops }: PlanDetails): string {
  const { waypoints } = spec;
  const dataXml = (airport: string | Airport, airportFunction: string, more: string): string =>
    `<AirportData>${airportXml('Airport', airport, airportFunction)}<PlannedRunway>${runways[airportOf(airport).icao] ?? ''}</PlannedRunway>
      <AirportReferencePoint>${coordinatesXml(airportOf(airport))}</AirportReferencePoint>${more}</AirportData>`;
  const procedureXml = (type: string, waypoint?: WaypointSpec): string =>
    `<TerminalProcedure procedureType="${type}">${waypoint?.airway}</TerminalProcedure>`;
  const neededXml = (fromMinutes: number, toMinutes: number): string => {
    const [from, until] = [fromMinutes - 60, toMinutes + 60].map((minutes) =>
      minutesAfter(spec.offBlockUtc, spec.taxiOutMinutes + minutes),
    );
    return `<SuitablePeriod from="${from}" until="${until}"/><RequiredWeatherCondition>
      <RequiredHorizontalVisibility unit="m">1200</RequiredHorizontalVisibility><RequiredVerticalVisibility unit="ft">400</RequiredVerticalVisibility>
    </RequiredWeatherCondition>`;
  };
  const minutesAt = (name: string): number => waypoints.find(({ ident }) => ident === name)?.minutes ?? 0;
  return [
    dataXml(spec.dep, 'DepartureAirport', procedureXml('SID', waypoints[1])),
    dataXml(spec.dest, 'ArrivalAirport', procedureXml('STAR', waypoints.at(-2))),
    ...spec.alternates.map((alternate, index) => {
      const arrival = airMinutesOf(waypoints) + diversionTo(alternate, index, spec).minutes;
      return dataXml(alternate, 'ArrivalAlternateAirport', neededXml(arrival, arrival));
    }),
    ...(etops?.alternates.map((icao) =>
      dataXml(
        icao,
        'ETOPSSuitableAirport',
        neededXml(minutesAt('EEP') + 60, minutesAt('ETP1') + etops.ruleMinutes),
      ),
    ) ?? []),
  ].join('');
}

function etopsXml(spec: PlanSpec, { etops }: PlanDetails): string {
  const point = spec.waypoints.find(({ ident }) => ident === 'ETP1');
  if (!etops || !point) return '';
  const kgPerMinute = spec.tripKg / airMinutesOf(spec.waypoints);
  const positions = FAILURES.map(({ condition, level, knots, flowShare }) => {
    const diversions = etops.alternates.map((icao) => {
      const { distanceNm } = courseBetween(point, airportOf(icao));
      const minutes = Math.round((distanceNm / knots) * 60);
      const criticalKg = Math.round(minutes * kgPerMinute * flowShare) + spec.finalReserveKg;
      return `<SuitableAirport>${airportXml('Airport', icao, 'ETOPSSuitableAirport')}${valueXml('Altitude', level, 'ft/100')}
        ${valueXml('RemainingFlightTime', `PT${minutes}M`)}${valueXml('RemainingGroundDistance', distanceNm, 'NM')}
        <CriticalFuel>${massXml(criticalKg, spec)}</CriticalFuel></SuitableAirport>`;
    });
    return `<CriticalPosition><PositionName>${point.ident}</PositionName><Condition>${condition}</Condition>
      ${coordinatesXml(point)}${valueXml('CriticalTime', `PT${point.minutes}M`)}
      <FuelOnBoard>${massXml(fuelOnBoardAt(point, spec), spec)}</FuelOnBoard>${diversions.join('')}</CriticalPosition>`;
  });
  return `<NonStandardFlightPlanningType><ETOPS>true</ETOPS></NonStandardFlightPlanningType>
    <ETOPSSummary ruleTime="PT${etops.ruleMinutes}M"><CriticalPositions>${positions.join('')}</CriticalPositions></ETOPSSummary>`;
}

const WRITERS = {
  header: headerXml,
  cruise: cruiseXml,
  coefficient: coefficientXml,
  load: loadXml,
  filedPlan: filedPlanXml,
  alternateRoutes: alternateRoutesXml,
  airports: airportsXml,
  etops: etopsXml,
};

// Empty for a plan with no details
export function detailXml(name: keyof typeof WRITERS, spec: PlanSpec): string {
  return spec.details ? WRITERS[name](spec, spec.details) : '';
}
