import { escape, round } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';

import { airportOf, type Airport } from './airports';
import {
  airMinutesOf,
  fuelOnBoardAt,
  planSpec,
  takeoffFuelOf,
  type AlternateSpec,
  type PlanSpec,
  type WaypointSpec,
} from './plan-spec';

const UNITS_IN_KG = { kg: 1, lb: 2.20462262185 };

function massXml(kg: number, { unit }: PlanSpec): string {
  return `<Value unit="${unit}">${round(kg * UNITS_IN_KG[unit], 1)}</Value>`;
}

function weightXml(name: string, kg: number, spec: PlanSpec, more: string = ''): string {
  return `<${name}><EstimatedWeight>${massXml(kg, spec)}</EstimatedWeight>${more}</${name}>`;
}

function timeXml(name: string, value: string): string {
  return `<${name}><EstimatedTime><Value>${value}</Value></EstimatedTime></${name}>`;
}

function durationXml(minutes: number): string {
  return `<Duration><Value>PT${minutes}M</Value></Duration>`;
}

function airportXml(tag: string, airport: string | Airport, airportFunction: string): string {
  const { icao, iata = '', name = '' } = airportOf(airport);
  const codes = `<AirportICAOCode>${icao}</AirportICAOCode><AirportIATACode>${iata}</AirportIATACode>`;
  return `<${tag} airportFunction="${airportFunction}" airportName="${escape(name)}">${codes}</${tag}>`;
}

function alternateXml(alternate: AlternateSpec, role: string, index: number, spec: PlanSpec): string {
  const minutes = (typeof alternate === 'string' ? null : alternate.minutes) ?? 25 + index * 10;
  const details = [
    durationXml(minutes),
    airportXml('Airport', alternate, `${role}AlternateAirport`),
    weightXml('FinalReserve', spec.finalReserveKg, spec, durationXml(30)),
    `<Sequence>${index + 1}</Sequence>`,
  ];
  return weightXml('AlternateFuel', spec.alternateKg + index * 400, spec, details.join(''));
}

function fuelXml(spec: PlanSpec): string {
  const { alternates, takeoffAlternate } = spec;
  const lines = alternates.map((alternate, index) =>
    alternateXml(alternate, index === 0 ? 'PrimaryArrival' : 'Arrival', index, spec),
  );
  if (takeoffAlternate) lines.unshift(alternateXml(takeoffAlternate, 'Departure', lines.length, spec));
  return `<FuelHeader>
    ${weightXml('TripFuel', spec.tripKg, spec)}
    ${weightXml('ContingencyFuel', spec.contingencyKg, spec, '<ContingencyPolicy policyName="5%"/>')}
    <AlternateFuels>${lines.join('\n')}</AlternateFuels>
    ${alternates.length === 0 ? weightXml('NoAlternateFinalReserve', spec.finalReserveKg, spec, durationXml(30)) : ''}
    ${weightXml('ETOPSFuel', spec.etopsKg, spec)}
    <AdditionalFuels>${weightXml('AdditionalFuel', spec.additionalKg, spec)}</AdditionalFuels>
    <ExtraFuels>${weightXml('ExtraFuel', spec.extraKg, spec)}</ExtraFuels>
    <PossibleExtraFuel><MaximumFuelWeight><Weight>${massXml(spec.tankKg, spec)}</Weight></MaximumFuelWeight></PossibleExtraFuel>
    ${weightXml('TakeOffFuel', takeoffFuelOf(spec), spec)}
    ${weightXml('TaxiFuel', spec.taxiKg, spec, durationXml(spec.taxiOutMinutes))}
    ${weightXml('BlockFuel', takeoffFuelOf(spec) + spec.taxiKg, spec)}
  </FuelHeader>`;
}

function weightsXml(spec: PlanSpec): string {
  const towKg = spec.zfwKg + takeoffFuelOf(spec);
  const limit = (kg: number): string => `<StructuralLimit>${massXml(kg, spec)}</StructuralLimit>`;
  return `<WeightHeader>
    ${weightXml('ZeroFuelWeight', spec.zfwKg, spec, limit(spec.mzfwKg))}
    ${weightXml('TakeoffWeight', towKg, spec, limit(spec.mtowKg))}
    ${weightXml('LandingWeight', towKg - spec.tripKg, spec, limit(spec.mlwKg))}
  </WeightHeader>`;
}

function waypointXml(waypoint: WaypointSpec, index: number, spec: PlanSpec): string {
  const { ident, minutes, latitude, longitude, level, airway = '' } = waypoint;
  const arcSeconds = (degrees?: number): number | '' => (degrees === undefined ? '' : round(degrees * 3600));
  const firs = index === 0 ? spec.firs : [];
  return `<Waypoint sequenceId="${index + 1}" waypointId="${escape(ident)}">
      <Coordinates latitude="${arcSeconds(latitude)}" longitude="${arcSeconds(longitude)}"/>
      <Airway>${airway}</Airway>${firs.map((fir) => `<Airspace airspaceICAOCode="${fir}"/>`).join('')}
      <Altitude><EstimatedAltitude><Value unit="ft/100">${level ?? ''}</Value></EstimatedAltitude></Altitude>
      ${timeXml('CumulatedFlightTime', `PT${minutes}M`)}
      ${weightXml('FuelOnBoard', fuelOnBoardAt(waypoint, spec), spec)}
    </Waypoint>`;
}

function summaryXml({ stdUtc, offBlockUtc, taxiOutMinutes, taxiInMinutes, waypoints }: PlanSpec): string {
  const afterOffBlock = (minutes: number): Instant => minutesAfter(offBlockUtc, minutes);
  const blockMinutes = taxiOutMinutes + airMinutesOf(waypoints) + taxiInMinutes;
  return `<FlightPlanSummary>
    <ScheduledTimeOfArrival>${minutesAfter(stdUtc, blockMinutes)}</ScheduledTimeOfArrival>
    ${timeXml('OutTime', offBlockUtc)}
    ${timeXml('OffTime', afterOffBlock(taxiOutMinutes))}
    ${timeXml('OnTime', afterOffBlock(blockMinutes - taxiInMinutes))}
    ${timeXml('InTime', afterOffBlock(blockMinutes))}
  </FlightPlanSummary>`;
}

// The two headers that every ARINC 633 document about a flight starts with.
export function headersXml(spec: PlanSpec): string {
  return `<M633Header versionNumber="2" timestamp="${spec.computedUtc}"/>
  <M633SupplementaryHeader>
    <Flight flightOriginDate="${spec.stdUtc.slice(0, 10)}" scheduledTimeOfDeparture="${spec.stdUtc}">
      <FlightIdentification>
        <FlightNumber><CommercialFlightNumber>${escape(spec.flightNumber)}</CommercialFlightNumber></FlightNumber>
      </FlightIdentification>
      ${airportXml('DepartureAirport', spec.dep, 'DepartureAirport')}
      ${airportXml('ArrivalAirport', spec.dest, 'ArrivalAirport')}
    </Flight>
    <Aircraft aircraftRegistration="${spec.registration}">
      <AircraftModel><AircraftICAOType>${spec.aircraftType}</AircraftICAOType></AircraftModel>
    </Aircraft>
  </M633SupplementaryHeader>`;
}

// An invented ARINC 633-2 plan whose sums add up.
export function planXml(overrides: Partial<PlanSpec> = {}): string {
  const spec = planSpec(overrides);
  const route = spec.waypoints.map(({ airway, ident }) => (airway ? `${airway} ${ident}` : ident)).join(' ');
  const remarks = spec.remarks.map(
    (text) => `<Remark><Paragraph><Text>${escape(text)}</Text></Paragraph></Remark>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<FlightPlan xmlns="http://aeec.aviation-ia.net/633" flightPlanId="${escape(spec.ofpNumber)}" computedTime="${spec.computedUtc}" category="normal">
  ${headersXml(spec)}
  <FlightInfo aTCCallsign="CHK${escape(spec.flightNumber.slice(2))}"/>
  <Remarks>${remarks.join('\n')}</Remarks>
  <FlightPlanHeader>
    <RouteInformation>
      <RouteDescription>${escape(route)}</RouteDescription>
      <GroundDistance><Value unit="NM">${spec.distanceNm}</Value></GroundDistance>
    </RouteInformation>
  </FlightPlanHeader>
  ${fuelXml(spec)}
  ${weightsXml(spec)}
  <Waypoints>
    ${spec.waypoints.map((waypoint, index) => waypointXml(waypoint, index, spec)).join('\n    ')}
  </Waypoints>
  ${summaryXml(spec)}
  <AirportDataList>
    ${spec.enroute.map((airport) => `<AirportData>${airportXml('Airport', airport, 'EnRouteAlternateAirport')}</AirportData>`).join('\n    ')}
  </AirportDataList>
</FlightPlan>
`;
}
