import { formatPosition } from '@/core/aviation/plan/leg-wording';
import { navigationLogSection } from '@/core/documents/briefing/navigation-log';
import { planSection } from '@/core/documents/briefing/plan';
import { planSections } from '@/core/documents/briefing/plan-sections';
import { readPlan } from '@/core/readers/plan/read-plan';

import { demoFlights } from '../../../dev/demo/flights';
import { planXml } from '../../../dev/demo/plan-xml';
import { edited, massLine } from '../../support/arinc-documents';
import { printedText } from '../../support/pdfs';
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
} from '../../support/plan-details';

const textOf = ({ html }) => printedText(`<body>${html}`);
const printedPlan = (xml: string) => textOf(planSection(readPlan(xml)));
const printedLog = (xml: string) => textOf(navigationLogSection(readPlan(xml)));
const LONG_HAUL = planXml(demoFlights('2027-01-15T12:00:00.000Z').longHaul);
const withCriticalFuel = (kg: number) =>
  planWith({ [AT_END]: ETOPS_FLAG + etopsSummary(criticalPosition(7800, { LEST: kg })) });

describe('the flight plan', () => {
  test('reads in the order that a crew works', () => {
    expect(planSections(readPlan(LONG_HAUL)).map(({ title }) => title)).toEqual([
      'Aircraft and times',
      'MEL and CDL',
      'Fuel',
      'Weights and limits',
      'Route',
      'Alternates',
      'ETOPS',
      'Filed ATC plan',
      'Remarks',
      'Dispatcher',
    ]);
  });

  test('gives a defect with its effects', () => {
    expect(printedPlan(planWith({ '<FlightPlanHeader>': BRAKE_DEFECT }))).toContain(
      'MEL 32-42-1 BRAKE 3 INOP Landing penalty 900 kg',
    );
  });

  test('does not deny a defect that a stored plan has only as a remark', () => {
    const document = readPlan(planWith({ '<FlightPlanHeader>': BRAKE_DEFECT }));
    const text = textOf(
      planSection({ ...document, plan: { ...document.plan, defects: [], remarksByKind: null } }),
    );
    expect(text.match(/MEL \S+/g)).toEqual(['MEL 32-42-1']);
  });

  test('gives extra fuel with its reason and time', () => {
    const line = edited(massLine('ExtraFuel', 500, figure('Duration', 'PT12M')), [
      '<ExtraFuel',
      '$& reason="EconomicTankering"',
    ]);
    expect(printedPlan(planWith({ '<ExtraFuels>': line }))).toContain(
      'Extra Economic tankering 12 min 500 kg',
    );
  });

  test('tells this flight’s limits from the structural ones', () => {
    expect(printedPlan(planWith({ '<TakeoffWeight>': figure('OperationalLimit', 74_000, 'kg') }))).toContain(
      'Limits for this flight: MTOW. Structural limits: MZFW, MLW.',
    );
  });

  test('gives a performance factor as a percentage', () => {
    expect(
      printedPlan(planWith({ '<FlightPlanHeader>': '<PerformanceFactor>0.996</PerformanceFactor>' })),
    ).toContain('Perf factor −0.4%');
  });

  test('marks the alternate that is fuelled', () => {
    expect(printedPlan(planXml({ alternates: ['LEZL', 'LPPT'] })).match(/\w+ FUELLED/g)).toEqual([
      'LEZL FUELLED',
    ]);
  });

  test('says how far out of reach an alternate is', () => {
    expect(printedPlan(planXml({ alternates: ['LEZL', { icao: 'LEMD', kg: 3000 }] }))).toContain(
      'LEMD OUT OF REACH The planned fuel is 200 kg short of landing here with final reserve.',
    );
  });

  test('counts an alternate as in reach when it leaves exactly the final reserve', () => {
    expect(printedPlan(planXml({ alternates: ['LEZL', { icao: 'LEMD', kg: 2800 }] }))).not.toContain(
      'OUT OF REACH',
    );
  });

  test('has the log to an alternate', () => {
    expect(printedPlan(planWith({ [AT_END]: alternateRoute(2700) }))).toMatch(
      /LEZL N3724.0 W00554.0 [– ]+ 2,700/,
    );
  });

  test('has the ETOPS entry, equal time point and exit in flying order', () => {
    expect(printedPlan(LONG_HAUL)).toMatch(
      /Rule time 120 min .* ETOPS entry .* ETP1 · one engine out .* ETOPS exit/,
    );
  });

  test('says when its own fuel is short at an ETOPS position', () => {
    expect(printedPlan(withCriticalFuel(8000))).toMatch(/SHORT OF FUEL .* Planned 7,800 kg · 200 kg short/);
  });
});

describe('the navigation log', () => {
  test('has a row for each leg', () => {
    const leg =
      figure('GroundDistance', 273, 'NM') +
      figure('MinimumSafeAltitude', 43, 'ft/100') +
      figure('MinimumFuelOnBoard', 8100, 'kg');
    expect(
      printedLog(planWith({ [AT_ALDER]: `${leg}<Function>TopOfClimb</Function>` })).replaceAll('– ', ''),
    ).toContain('N864 ALDER N5124.0 W00336.0 Top of climb 273 350 043 45 min 11:00Z 9,800 8,100 DCT BIRCH');
  });

  test('leaves room for the actual time and fuel at each waypoint', () => {
    const row = navigationLogSection(readPlan(planXml()))
      .html.split('<tr>')
      .find((cells) => cells.includes('ALDER'));
    expect(row).toMatch(/(<td class="blank"><\/td>){2}<\/tr>/);
  });

  test('names the ETOPS position ahead that needs most fuel', () => {
    expect(printedLog(withCriticalFuel(7100)).match(/ETP1 [\d,]+/g)).toEqual([
      'ETP1 11,100',
      'ETP1 9,100',
      'ETP1 7,100',
    ]);
  });

  test('carries a position’s minutes into its degrees', () => {
    expect(formatPosition({ latitude: -9.9999, longitude: 179.9999 })).toBe('S1000.0 E18000.0');
  });
});
