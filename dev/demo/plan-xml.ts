import { escape } from 'es-toolkit';

import { minutesAfter, type Instant } from '@/core/aviation/time';

import { detailXml } from './plan-details-xml';
import {
  airMinutesOf,
  callSignOf,
  diversionTo,
  planSpec,
  routeText,
  takeoffFuelOf,
  type AlternateSpec,
  type PlanSpec,
} from './plan-spec';
import { waypointsXml } from './waypoint-xml';
import { airportXml, durationXml, massXml, timeXml, weightXml } from './xml-elements';

function alternateXml(alternate: AlternateSpec, role: string, index: number, spec: PlanSpec): string {
  const { minutes, kg } = diversionTo(alternate, index, spec);
  const details = [
    durationXml(minutes),
    airportXml('Airport', alternate, `${role}AlternateAirport`),
    weightXml('FinalReserve', spec.finalReserveKg, spec, durationXml(30)),
    `<Sequence>${index + 1}</Sequence>`,
  ];
  return weightXml('AlternateFuel', kg, spec, details.join(''));
}

function fuelXml(spec: PlanSpec): string {
  const { alternates, takeoffAlternate } = spec;
  const lines = alternates.map((alternate, index) =>
    alternateXml(alternate, index === 0 ? 'PrimaryArrival' : 'Arrival', index, spec),
  );
  if (takeoffAlternate) lines.unshift(alternateXml(takeoffAlternate, 'Departure', lines.length, spec));
  const kgPerMinute = spec.tripKg / airMinutesOf(spec.waypoints);
  const lineXml = (name: string, kg: number, more: string = ''): string =>
    weightXml(name, kg, spec, (spec.details ? durationXml(Math.round(kg / kgPerMinute)) : '') + more);
  const extraReason = spec.details ? ` reason="${spec.details.extraFuelReason}"` : '';
  return `<FuelHeader>${detailXml('coefficient', spec)}
    ${lineXml('TripFuel', spec.tripKg)}
    ${lineXml('ContingencyFuel', spec.contingencyKg, '<ContingencyPolicy policyName="5%"/>')}
    <AlternateFuels>${lines.join('\n')}</AlternateFuels>
    ${alternates.length === 0 ? weightXml('NoAlternateFinalReserve', spec.finalReserveKg, spec, durationXml(30)) : ''}
    ${lineXml('ETOPSFuel', spec.etopsKg)}
    <AdditionalFuels>${weightXml('AdditionalFuel', spec.additionalKg, spec)}</AdditionalFuels>
    <ExtraFuels>${lineXml('ExtraFuel', spec.extraKg).replace('<ExtraFuel', `$&${extraReason}`)}</ExtraFuels>
    <PossibleExtraFuel><MaximumFuelWeight><Weight>${massXml(spec.tankKg, spec)}</Weight></MaximumFuelWeight></PossibleExtraFuel>
    ${weightXml('TakeOffFuel', takeoffFuelOf(spec), spec)}
    ${weightXml('TaxiFuel', spec.taxiKg, spec, durationXml(spec.taxiOutMinutes))}
    ${weightXml('BlockFuel', takeoffFuelOf(spec) + spec.taxiKg, spec)}
  </FuelHeader>`;
}

function weightsXml(spec: PlanSpec): string {
  const towKg = spec.zfwKg + takeoffFuelOf(spec);
  const limit = (kg: number): string => `<StructuralLimit>${massXml(kg, spec)}</StructuralLimit>`;
  return `<WeightHeader>${detailXml('load', spec)}
    ${weightXml('ZeroFuelWeight', spec.zfwKg, spec, limit(spec.mzfwKg))}
    ${weightXml('TakeoffWeight', towKg, spec, limit(spec.mtowKg))}
    ${weightXml('LandingWeight', towKg - spec.tripKg, spec, limit(spec.mlwKg))}
  </WeightHeader>`;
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

  const remarks = spec.remarks.map(
    (text) => `<Remark><Paragraph><Text>${escape(text)}</Text></Paragraph></Remark>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<FlightPlan xmlns="http://aeec.aviation-ia.net/633" flightPlanId="${escape(spec.ofpNumber)}" computedTime="${spec.computedUtc}" category="normal">
  ${headersXml(spec)}
  <FlightInfo aTCCallsign="${escape(callSignOf(spec))}"/>
  <Remarks>${remarks.join('\n')}${detailXml('filedPlan', spec)}</Remarks>
  <FlightPlanHeader>${detailXml('header', spec)}
    <RouteInformation>
      <RouteDescription>${escape(routeText(spec.waypoints))}</RouteDescription>${detailXml('cruise', spec)}
      <GroundDistance><Value unit="NM">${spec.distanceNm}</Value></GroundDistance>
    </RouteInformation>
  </FlightPlanHeader>
  ${fuelXml(spec)}
  ${weightsXml(spec)}
  <Waypoints>
    ${waypointsXml(spec)}
  </Waypoints>
  ${summaryXml(spec)}${detailXml('etops', spec)}${detailXml('alternateRoutes', spec)}
  <AirportDataList>
    ${spec.enroute.map((airport) => `<AirportData>${airportXml('Airport', airport, 'EnRouteAlternateAirport')}</AirportData>`).join('\n    ')}
  ${detailXml('airports', spec)}</AirportDataList>
</FlightPlan>
`;
}
