import { readPlan } from '@/core/readers/plan/read-plan';

import { planXml } from '../../../../dev/demo/plan-xml';
import { airport, edited } from '../../../support/arinc-documents';

const rolesOf = (xml: string) => readPlan(xml).airfields.map(({ icao, role }) => `${icao} ${role}`);

test('an alternate has its codes, name and flying time', () => {
  expect(readPlan(planXml()).airfields[2]).toMatchObject({
    icao: 'LEZL',
    iata: 'SVQ',
    name: 'SEVILLE',
    role: 'alt',
    isTakeoffAlternate: false,
    diversionMinutes: 25,
  });
});

test('an airfield with two roles is listed for each', () => {
  expect(rolesOf(planXml({ alternates: ['EGPH'] }))).toEqual(['EGPH dep', 'LPFR dest', 'EGPH alt']);
});

test('an airfield that is named twice in one role is listed once', () => {
  expect(rolesOf(planXml({ alternates: [], enroute: ['LPPR', 'LPPR'] }))).toEqual([
    'EGPH dep',
    'LPFR dest',
    'LPPR enroute',
  ]);
});

test('alternates are ordered by their sequence as a number', () => {
  const xml = edited(planXml({ alternates: ['LEZL', 'LPPT'] }), ['<Sequence>1', '<Sequence>10']);
  expect(readPlan(xml).header.altIcaos).toEqual(['LPPT', 'LEZL']);
});

test('a takeoff alternate is briefed, but is no destination alternate', () => {
  const { header, airfields } = readPlan(planXml({ takeoffAlternate: 'EGPF' }));
  expect(airfields).toContainEqual(
    expect.objectContaining({ icao: 'EGPF', role: 'alt', isTakeoffAlternate: true }),
  );
  expect(header.altIcaos).toEqual(['LEZL']);
});

test('an airport that only the ETOPS summary names is en route', () => {
  const adequate = airport('LPLA', 'ETOPSAdequateAirport', 'AdequateAirport');
  const summary = `<ETOPSSummary><AdequateAirports>${adequate}</AdequateAirports></ETOPSSummary>`;
  expect(rolesOf(edited(planXml(), ['</FlightPlan>', `${summary}$&`]))).toContain('LPLA enroute');
});

test('an airport with an unknown function is en route', () => {
  const xml = edited(planXml({ enroute: ['LPPR'] }), ['EnRouteAlternateAirport', 'EscapeAirport']);
  expect(rolesOf(xml)).toContain('LPPR enroute');
});

test('a flying time that cannot be read is not available, and the plan is still read', () => {
  expect(readPlan(edited(planXml(), ['PT25M', '0025'])).airfields[2].diversionMinutes).toBeNull();
});
