import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../../../dev/demo/plan-xml';
import { edited, wholeElement } from '../../../support/arinc-documents';

const timesOf = (xml: string) => readPlan(xml).waypoints.map(({ etoUtc }) => etoUtc?.slice(11, 19) ?? null);
const inside = (ident: string, xml: string): [string, string] => [`waypointId="${ident}">`, `$&${xml}`];
const routeOf = (...idents: string[]) => idents.map((ident, minutes) => ({ ident, minutes }));

const PLANNED_TIMES = ['10:15:00', '11:00:00', '11:45:00', '12:30:00', '13:15:00'];

describe('waypoints', () => {
  test('each has its time, fuel, level and position in degrees', () => {
    expect(readPlan(planXml()).waypoints[1]).toMatchObject({
      seq: 2,
      ident: 'ALDER',
      occurrence: 1,
      name: null,
      etoUtc: '2027-01-15T11:00:00.000Z',
      plannedFobKg: 9800,
      latitude: 51.4,
      longitude: -3.6,
      flightLevel: 350,
      airway: 'N864',
    });
  });

  test("an alternate's route stays out of the navigation log", () => {
    const both = '<AlternateRoutes><AlternateRoute>$&</AlternateRoute></AlternateRoutes>$&';
    expect(readPlan(edited(planXml(), [wholeElement('Waypoints'), both]))).toEqual(readPlan(planXml()));
  });

  test('a computed point with no id goes by its name', () => {
    const xml = edited(planXml(), ['waypointId="CEDAR"', 'waypointName="TOD"']);
    expect(readPlan(xml).waypoints[3].ident).toBe('TOD');
  });

  test('a point that is passed twice is told by its occurrence', () => {
    const { waypoints } = readPlan(planXml({ waypoints: routeOf('EGPH', 'ALDER', 'EGPH') }));
    expect(waypoints.map(({ occurrence }) => occurrence)).toEqual([1, 1, 2]);
  });

  test.each([['unit="ft">35000'], ['unit="m">10668'], ['unit="ft/1000">35'], ['>350']])(
    'an altitude of %s is FL350',
    (value) => {
      expect(readPlan(edited(planXml(), ['unit="ft/100">350', value])).waypoints[1].flightLevel).toBe(350);
    },
  );

  test('a position that is not on the globe is left out', () => {
    expect(readPlan(edited(planXml(), ['"185040"', '"512400"'])).waypoints[1].latitude).toBeNull();
  });

  test('cruise levels are those that are held, without the ones passed on the way', () => {
    const waypoints = [120, 340, 340, 351, 360, 360, 90].map((level, minutes) => ({
      ident: 'FIX',
      minutes,
      level,
    }));
    expect(readPlan(planXml({ waypoints })).plan.cruiseLevels).toEqual([340, 360]);
  });
});

describe('estimated times', () => {
  test('count from the estimated takeoff and not from the schedule', () => {
    const { waypoints } = readPlan(planXml({ offBlockUtc: '2027-01-15T23:30:00.000Z' }));
    expect(waypoints[1].etoUtc).toBe('2027-01-16T00:30:00.000Z');
  });

  test('put Out and In at the blocks, and Off and On at the runway', () => {
    expect(readPlan(planXml()).plan.estimated).toEqual({
      offBlockUtc: '2027-01-15T10:00:00.000Z',
      takeoffUtc: '2027-01-15T10:15:00.000Z',
      landingUtc: '2027-01-15T13:15:00.000Z',
      onBlockUtc: '2027-01-15T13:20:00.000Z',
    });
  });

  test.each(['11:02:00', '11:02', '11:02:59.123456789Z', '12:02:00+01:00'])(
    'a stated time of %s is 11:02 UTC',
    (time) => {
      const stated = `<TimeOverWaypoint><EstimatedTime><Value>2027-01-15T${time}</Value></EstimatedTime></TimeOverWaypoint>`;
      const { waypoints } = readPlan(edited(planXml(), inside('ALDER', stated)));
      expect(waypoints[1].etoUtc).toBe('2027-01-15T11:02:00.000Z');
    },
  );

  test.each(['PT1H', 'PT01H00M', 'PT3600S', 'PT0H60M59.000S', 'P0Y0M0DT1H'])('%s is an hour', (duration) => {
    expect(timesOf(edited(planXml(), ['PT45M', duration]))[1]).toBe('11:15:00');
  });

  test('keep their seconds while leg times are added up', () => {
    const xml = edited(
      planXml(),
      [/CumulatedFlightTime/g, 'TimeFromPreviousWaypoint'],
      [/PT\d+M/g, 'PT10M40S'],
    );
    expect(timesOf(xml)).toEqual(['10:15:00', '10:25:00', '10:36:00', '10:47:00', '10:57:00']);
  });

  test('count from the schedule plus taxi time when the plan has no summary', () => {
    expect(timesOf(edited(planXml(), [wholeElement('FlightPlanSummary'), '']))).toEqual(PLANNED_TIMES);
  });

  test('are not available when nothing gives the takeoff time', () => {
    const xml = edited(planXml(), [wholeElement('FlightPlanSummary'), ''], [wholeElement('TaxiFuel'), '']);
    expect(timesOf(xml)).toEqual([null, null, null, null, null]);
  });
});

describe('FIRs', () => {
  test('each is listed once, in flying order', () => {
    expect(readPlan(planXml({ firs: ['EGPX', 'EGTT', '', 'EGPX', 'LFRR'] })).firs).toEqual([
      'EGPX',
      'EGTT',
      'LFRR',
    ]);
  });

  test('a boundary point names the FIR that it enters', () => {
    const boundary = 'waypointName="LECM"><Function>AirspaceBoundary</Function>';
    expect(readPlan(edited(planXml({ firs: [] }), ['waypointId="BIRCH">', boundary])).firs).toEqual(['LECM']);
  });
});
