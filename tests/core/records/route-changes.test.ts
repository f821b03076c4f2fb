import { readPlan } from '@/core/readers/plan/read-plan';
import { navLogOf, rowsBypassed } from '@/core/records/trip/nav-log';

import { alternateRoute, AT_END, planWith } from '../../support/plan-details';
import { at, fuelOver, ofp, recorded, time, timeOver } from '../../support/trip-entries';

const plan = ofp(1);
const statuses = (revision, ...bodies) =>
  navLogOf(revision, recorded(time('takeoffUtc', at('10:15')), ...bodies)).map(
    ({ label, status, leftBy }) => `${label} ${leftBy ?? status}`,
  );

describe('a direct', () => {
  const toCedar = (value) => ({ kind: 'directTo', ident: 'CEDAR', occurrence: 1, value });
  const direct = toCedar({ ident: 'ALDER', occurrence: 1 });

  test('marks what it bypasses, and its waypoint is next', () => {
    expect(statuses(plan, direct)).toEqual([
      'EGPH recorded',
      'ALDER direct',
      'BIRCH direct',
      'CEDAR next',
      'LPFR ahead',
    ]);
  });

  test('still takes a check abeam a bypassed waypoint', () => {
    expect(statuses(plan, direct, fuelOver('BIRCH', 7900))).toContain('BIRCH recorded');
  });

  test('can be cancelled', () => {
    expect(statuses(plan, direct, toCedar(null))).toContain('ALDER next');
  });

  test('does not bypass a waypoint that is already behind', () => {
    const rows = navLogOf(plan, recorded(time('takeoffUtc', at('10:15'))));

    expect(rowsBypassed(rows, '1-CEDAR', at('11:10')).map(({ label }) => label)).toEqual(['BIRCH']);
  });
});

describe('a diversion to an alternate', () => {
  const withRoute = { ...plan, ...readPlan(planWith({ [AT_END]: alternateRoute(2700) })) };
  const diverted = [timeOver('CEDAR', at('12:30')), { kind: 'arrival', value: 'LEZL' }];

  test('goes on along the plan’s route there', () => {
    expect(statuses(withRoute, ...diverted).slice(-3)).toEqual([
      'LPFR diversion',
      'ROWAN next',
      'LEZL ahead',
    ]);
  });

  test('ends with the Log’s own landing', () => {
    expect(statuses(withRoute, ...diverted, time('landingUtc', at('13:45'))).at(-1)).toBe('LEZL recorded');
  });
});
