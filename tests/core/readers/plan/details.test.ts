import { range } from 'es-toolkit';

import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../../../dev/demo/plan-xml';
import { airport, edited, massLine } from '../../../support/arinc-documents';
import {
  alternateRoute,
  AT_ALDER,
  AT_END,
  BRAKE_DEFECT,
  criticalPosition,
  ETOPS_FLAG,
  etopsSummary,
  figure,
  planWith,
} from '../../../support/plan-details';

const read = (additions, spec = {}) => readPlan(planWith(additions, spec));
const alderWith = (xml: string) => read({ [AT_ALDER]: xml }).waypoints[1];
const track = (name: string, type: string, degrees: number) =>
  `<${name}><Value unit="deg" type="${type}">${degrees}</Value></${name}>`;
const airportData = (icao: string, role: string, xml: string) => ({
  '<AirportDataList>': `<AirportData>${airport(icao, role)}${xml}</AirportData>`,
});
const alternateWith = (xml: string) => read(airportData('LEZL', 'ArrivalAlternateAirport', xml)).airfields[2];

describe('a leg', () => {
  test('has the track that ends at its waypoint, told by its kind of north', () => {
    const tracks =
      track('OutboundTrack', 'magnetic', 200) +
      track('SegmentTrack', 'true', 181.6) +
      track('SegmentTrack', 'magnetic', 184);
    expect(alderWith(`<Tracks>${tracks}</Tracks>`)).toMatchObject({
      trackTrueDeg: 182,
      trackMagneticDeg: 184,
    });
  });

  test('due north has a track of 360', () => {
    expect(
      alderWith(`<Tracks>${track('SegmentTrack', 'true', 0)}</Tracks>${figure('GroundDistance', 40, 'NM')}`)
        .trackTrueDeg,
    ).toBe(360);
  });

  test('with no length has no track', () => {
    expect(
      alderWith(`<Tracks>${track('SegmentTrack', 'true', 0)}</Tracks>${figure('GroundDistance', 0, 'NM')}`)
        .trackTrueDeg,
    ).toBeNull();
  });

  test.each([
    [43, 'ft/100', 4300],
    [4300, 'ft', 4300],
    [0, 'ft', null],
  ])('with a safe altitude of %d %s gives %s', (value, unit, feet) => {
    expect(alderWith(figure('MinimumSafeAltitude', value, unit)).safeAltitudeFt).toBe(feet);
  });

  test('has its wind, temperature and speeds', () => {
    const xml = [
      figure('SegmentWind/Speed', '046', 'kt'),
      figure('SegmentTemperature', -51.4, 'C'),
      figure('MachNumber/EstimatedMachNumber', 0.78),
      figure('GroundSpeed/EstimatedSpeed', 800, 'km/h'),
    ];
    expect(alderWith(xml.join(''))).toMatchObject({
      windSpeedKt: 46,
      temperatureC: -51,
      mach: 0.78,
      groundSpeedKt: 432,
    });
  });

  test('never ends at the first waypoint', () => {
    expect(
      read({ 'waypointId="EGPH">': figure('GroundDistance', 12, 'NM') }).waypoints[0].distanceNm,
    ).toBeNull();
  });
});

describe('a waypoint', () => {
  test('is marked by each of its functions', () => {
    expect(
      alderWith('<Function>Enroute</Function><Function>TopOfClimb</Function><Function>ETOPSEntry</Function>')
        .marks,
    ).toEqual(['topOfClimb', 'etopsEntry']);
  });

  test('in an airspace that the one before was not in has crossed a boundary', () => {
    expect(alderWith('<Airspace airspaceICAOCode="EGPX"/><Airspace airspaceICAOCode="EGTT"/>')).toMatchObject(
      { marks: ['firBoundary'], enteredFir: 'EGTT' },
    );
  });
});

describe('the header', () => {
  test.each(['kg', 'lb'] as const)('says that its masses were in %s', (unit) => {
    expect(readPlan(planXml({ unit })).plan.massUnit).toBe(unit);
  });

  test('gives a holding flow in pounds as kilograms', () => {
    expect(
      read({ '<FlightPlanHeader>': figure('FuelFlowInformation/HoldingFuelFlow', 5000, 'lb/h') }).plan
        .holdingFlowKgPerHour,
    ).toBe(2268);
  });

  const adjustment = (kg: string) =>
    `<Adjustments deviationReason="TakeoffWeight"><AffectedItems unit="kg" deviationReasonChange="+2000"><Adjustment unit="kg" affectedItem="TripFuel">${kg}</Adjustment></AffectedItems></Adjustments>`;
  test.each([
    [
      'a coefficient',
      '<TransportCoefficientInfo><IncreaseTransportCoefficient>1.25</IncreaseTransportCoefficient></TransportCoefficientInfo>',
      200,
    ],
    ['a stated difference', adjustment('+150'), 75],
    ['a new total, as unknown', adjustment('8150'), null],
  ])('gives the extra burn per tonne from %s', (_, xml, kg) => {
    expect(read({ '<FuelHeader>': xml }).plan.extraBurnPerTonneKg).toBe(kg);
  });

  test.each([
    [74_000, 'operational'],
    [77_000, 'structural'],
    [80_000, 'structural'],
  ])('with an operational limit of %d kg has a %s MTOW', (kg, kind) => {
    expect(read({ '<TakeoffWeight>': figure('OperationalLimit', kg, 'kg') }).plan.limitKinds.mtow).toBe(kind);
  });

  test('lists only the reasons that fuel is carried for', () => {
    const line = edited(massLine('AdditionalFuel', 300, figure('Duration', 'PT8M')), [
      '<AdditionalFuel',
      '$& reason="WEATHER"',
    ]);
    expect(read({ '<AdditionalFuels>': line }).plan.additionalFuels).toEqual([
      { reason: 'WEATHER', kg: 300, minutes: 8 },
    ]);
  });

  test('gives a defect with its effects', () => {
    expect(read({ '<FlightPlanHeader>': BRAKE_DEFECT }).plan.defects).toEqual([
      {
        kind: 'MEL',
        reference: '32-42-1',
        title: 'BRAKE 3 INOP',
        notes: ['Landing penalty 900 kg: Lowers the limit'],
      },
    ]);
  });

  test('keeps a line break in CDATA that looks like one between tags', () => {
    const xml = edited(planXml({ remarks: ['TEXT'] }), ['TEXT', '<![CDATA[VIS ->\n<800M]]>']);
    expect(readPlan(xml).plan.remarks).toEqual(['VIS ->\n<800M']);
  });

  test('sets the filed plan apart from the other remarks, with its indents', () => {
    const xml = edited(planXml({ remarks: ['(FPL-CHK101\n  DCT)', 'DE-ICE'] }), [
      '<Remark>',
      '<Remark remarkType="ATC">',
    ]);
    expect(readPlan(xml).plan).toMatchObject({
      filedAtcPlan: '(FPL-CHK101\n  DCT)',
      remarksByKind: [{ kind: null, text: 'DE-ICE' }],
    });
  });
});

describe('ETOPS', () => {
  const summary = etopsSummary(criticalPosition(7800, { EINN: 6900, LEST: 7100 }));

  test('a position needs the fuel of its worse diversion', () => {
    expect(read({ [AT_END]: summary }).plan.criticalPoints).toMatchObject([
      { name: 'ETP1', elapsedMinutes: 90, plannedFobKg: 7800, criticalFuelKg: 7100 },
    ]);
  });

  test('a summary alone does not make a flight ETOPS', () => {
    expect(read({ [AT_END]: summary }).plan).toMatchObject({ isEtops: false, etopsRuleMinutes: null });
  });

  test('the airfields of its positions are the ETOPS alternates', () => {
    const { airfields } = read({ [AT_END]: ETOPS_FLAG + summary }, { enroute: ['LPPR', 'LEST'] });
    expect(airfields.filter(({ isEtopsAlternate }) => isEtopsAlternate).map(({ icao }) => icao)).toEqual([
      'LEST',
      'EINN',
    ]);
  });
});

describe('an alternate', () => {
  test('has its fuel, distance and route, and stands where that route ends', () => {
    expect(read({ [AT_END]: alternateRoute(2700) }).airfields[2]).toMatchObject({
      diversionFuelKg: 1100,
      diversionDistanceNm: 118,
      diversionRoute: 'DCT ROWAN DCT',
      diversionPoints: [{ ident: 'LPFR' }, { ident: 'ROWAN' }, { ident: 'LEZL', plannedFobKg: 2700 }],
      latitude: 37.4,
      longitude: -5.9,
    });
  });

  test('whose route runs out of fuel is still read', () => {
    expect(read({ [AT_END]: alternateRoute(-400) }).airfields[2].diversionPoints[2].plannedFobKg).toBe(0);
  });

  test('has its runway and the period when it may be needed', () => {
    expect(
      alternateWith(
        '<PlannedRunway>09</PlannedRunway><SuitablePeriod from="2027-01-15T12:40:00" until="2027-01-15T14:40:00Z"/>',
      ),
    ).toMatchObject({
      plannedRunway: '09',
      suitablePeriod: { fromUtc: '2027-01-15T12:40:00.000Z', toUtc: '2027-01-15T14:40:00.000Z' },
    });
  });

  test('needs no ceiling when its minimum is zero', () => {
    const minima =
      '<RequiredHorizontalVisibility unit="m">1500</RequiredHorizontalVisibility><RequiredVerticalVisibility unit="ft">0 </RequiredVerticalVisibility>';
    expect(alternateWith(`<RequiredWeatherCondition>${minima}</RequiredWeatherCondition>`)).toMatchObject({
      requiredVisibilityM: 1500,
      requiredCeilingFt: null,
    });
  });

  test('has its STAR, and not the way out of the destination', () => {
    const procedures = Object.entries({ DCT: 'LPFR/D', SID: 'ROWAN1A', STAR: 'ROWAN2B' }).map(
      ([type, name]) => `<TerminalProcedure procedureType="${type}">${name}</TerminalProcedure>`,
    );
    expect(alternateWith(procedures.join('')).procedure).toBe('ROWAN2B');
  });
});

describe('limits', () => {
  test('a flight number of 16 characters is read', () => {
    expect(readPlan(planXml({ flightNumber: 'C'.repeat(16) })).header.flightNumber).toHaveLength(16);
  });

  test.each([
    ['flight number is over the limit of 16 characters', { flightNumber: 'C'.repeat(17) }],
    ['aircraft type is over the limit of 200 characters', { aircraftType: 'A'.repeat(201) }],
    ['remark is over the limit of 20,000 characters', { remarks: ['A'.repeat(20_001)] }],
    ['over the limit of 200 remarks', { remarks: range(201).map(String) }],
    ['over the limit of 200 FIRs', { firs: range(1000, 1201).map(String) }],
    ['over the limit of 20 alternates', { alternates: range(1000, 1021).map(String) }],
    ['over the limit of 1,000 KB that can be stored', { remarks: range(9).map(() => '€'.repeat(20_000)) }],
  ])('a plan is refused by name: %s', (cause, spec) => {
    expect(() => readPlan(planXml(spec))).toThrow(cause);
  });

  test('a file of tiny tags is refused before its end is reached', () => {
    expect(() => readPlan(`<FlightPlan>${'<a/>'.repeat(200_000)}<damaged`)).toThrow(
      'over the limit of 200,000 elements',
    );
  });
});
