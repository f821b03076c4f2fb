import { escape } from 'es-toolkit';

import {
  airMinutesOf,
  fuelOnBoardAt,
  ISA_DEVIATION_CELSIUS,
  tailwindKt,
  takeoffFuelOf,
  type PlanSpec,
  type WaypointSpec,
} from './plan-spec';
import { distanceOf } from './routes';
import { coordinatesXml, massXml, timeXml, valueXml, weightXml } from './xml-elements';

const FUNCTIONS: Partial<Record<string, string>> = {
  TOC: 'TopOfClimb',
  TOD: 'TopOfDescent',
  EEP: 'ETOPSEntry',
  ETP1: 'EqualTimePoint',
  EXP: 'ETOPSExit',
};
const SPEED_OF_SOUND_KNOTS = 574;
const COLDEST_CELSIUS = -57;

function legXml(waypoint: WaypointSpec, index: number, spec: PlanSpec): string {
  const { ident, minutes, level = 0, leg } = waypoint;
  if (!leg || !spec.details) return '';
  const { wind } = spec.details;
  const airspeedKt = leg.groundSpeedKt - tailwindKt(wind, leg.trackDeg);
  const track = (type: string, degrees: number): string =>
    `<SegmentTrack><Value unit="deg" type="${type}">${Math.round(degrees + 360) % 360}</Value></SegmentTrack>`;
  // Close enough to the variation across the North Atlantic
  const variationDeg = (waypoint.longitude ?? 0) * 0.35;
  const spareKg = takeoffFuelOf(spec) - spec.tripKg - spec.alternateKg - spec.finalReserveKg;
  return [
    `<Function>${spec.firs.includes(ident) ? 'AirspaceBoundary' : (FUNCTIONS[ident] ?? 'Enroute')}</Function>`,
    spec.firs.includes(ident) ? `<Airspace airspaceICAOCode="${ident}"/>` : '',
    `<Tracks>${track('true', leg.trackDeg)}${track('magnetic', leg.trackDeg - variationDeg)}</Tracks>`,
    valueXml('GroundDistance', leg.distanceNm, 'NM'),
    valueXml('RemainingGroundDistance', distanceOf(spec.waypoints.slice(index + 1)), 'NM'),
    timeXml('RemainingFlightTime', `PT${airMinutesOf(spec.waypoints) - minutes}M`),
    valueXml('MinimumSafeAltitude', leg.safeAltitudeFt, 'ft'),
    `<SegmentWind>${valueXml('Direction', wind.directionDeg, 'deg')}${valueXml('Speed', wind.speedKt, 'kt')}</SegmentWind>`,
    valueXml('SegmentTemperature', Math.max(15 - level / 5, COLDEST_CELSIUS) + ISA_DEVIATION_CELSIUS, 'C'),
    valueXml('Tropopause', 320, 'ft/100'),
    valueXml('GroundSpeed/EstimatedSpeed', leg.groundSpeedKt, 'kt'),
    valueXml('TrueAirSpeed/EstimatedSpeed', airspeedKt, 'kt'),
    valueXml('MachNumber/EstimatedMachNumber', (airspeedKt / SPEED_OF_SOUND_KNOTS).toFixed(2)),
    `<MinimumFuelOnBoard>${massXml(Math.max(fuelOnBoardAt(waypoint, spec) - spareKg, 0), spec)}</MinimumFuelOnBoard>`,
  ].join('');
}

export function waypointsXml(spec: PlanSpec): string {
  return spec.waypoints.map((waypoint, index) => waypointXml(waypoint, index, spec)).join('\n    ');
}

function waypointXml(waypoint: WaypointSpec, index: number, spec: PlanSpec): string {
  const { ident, minutes, level, airway = '' } = waypoint;

  const firs = index === 0 ? spec.firs : [];
  return `<Waypoint sequenceId="${index + 1}" waypointId="${escape(ident)}">
      ${coordinatesXml(waypoint)}
      <Airway>${airway}</Airway>${firs.map((fir) => `<Airspace airspaceICAOCode="${fir}"/>`).join('')}
      <Altitude><EstimatedAltitude><Value unit="ft/100">${level ?? ''}</Value></EstimatedAltitude></Altitude>
      ${timeXml('CumulatedFlightTime', `PT${minutes}M`)}
      ${weightXml('FuelOnBoard', fuelOnBoardAt(waypoint, spec), spec)}${legXml(waypoint, index, spec)}
    </Waypoint>`;
}
