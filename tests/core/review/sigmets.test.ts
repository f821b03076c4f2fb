import { geoInterpolate } from 'd3-geo';
import fc from 'fast-check';

import { readSigmetExtent } from '@/core/aviation/notices/sigmet-extent';
import { formatPosition } from '@/core/aviation/plan/leg-wording';
import { isClearOfRoute, proximityOf } from '@/core/aviation/route/proximity';
import { moved } from '@/core/aviation/route/sphere';

import { attentionFor, briefingWith, reviewOf, revision, revisionWith, sigmet } from './flight';

// The route runs south from Edinburgh by ALDER (51.4N 3.6W), BIRCH (46.3N 6.4W) and CEDAR to Faro, at FL350.
const ACROSS = 'WI N48 W008 - N50 W008 - N50 W002 - N48 W002';
const TO_THE_WEST = 'WI N48 W012 - N50 W012 - N50 W009 - N48 W009';

const reviewed = (words, rest = {}) =>
  reviewOf(briefingWith(`${sigmet('SEV TURB')} ${words}`), rest).firs[0].sigmets[0];

test.each([
  [`${ACROSS} FL280/380 STNR`, 'On our route from ALDER to BIRCH, 11:00–11:45Z, at our level'],
  [`${ACROSS} SFC/FL100 STNR`, /^On our route .* below our level$/],
  [`${ACROSS} FL400/450 STNR`, /^On our route .* above our level$/],
  ['WI N3630 W00630 - N38 W00630 - N38 W006 - N3630 W006 STNR', 'On the way to LEZL'],
  ['WI N48 W009 - N49 W009 - N49 W006 - N48 W006 STNR', /^\d\d NM from our route$/],
  [`${TO_THE_WEST} STNR`, /^Clear: 13\d NM from our route$/],
  [`${TO_THE_WEST} MOV W 40KT`, /^Clear/],
  [`${TO_THE_WEST} MOV E 25KT`, /may move within 50 NM$/],
  [`${TO_THE_WEST} MOV E`, /its movement is not known$/],
  [`${TO_THE_WEST} FCST AT 1200Z WI N48 E001 - N50 E001 - N50 E003`, /may move within 50 NM$/],
  ['N OF N60 STNR', /anywhere in the FIR$/],
])('%s reads %s', (words, whereabouts) => {
  expect(reviewed(words).whereabouts).toMatch(whereabouts);
});

test('our time in it follows a delay', () => {
  expect(reviewed(ACROSS, { timing: { delayMinutes: 30 } }).whereabouts).toMatch('11:30–12:15Z');
});

test.each([
  ['caution', `${ACROSS} SFC/FL100 STNR`],
  ['note', `${TO_THE_WEST} STNR`],
])('Needs attention has a %s for %s', (level, words) => {
  expect(attentionFor(revision, `${sigmet('SEV TURB')} ${words}`)).toMatchObject([{ level }]);
});

describe('an ETOPS flight', () => {
  const criticalPoints = [{ latitude: 49, longitude: -5, diversions: [{ icao: 'LEST' }] }];
  const divertingTo = (position) => ({
    ...revisionWith('LEST', position),
    plan: { ...revision.plan, isEtops: true, criticalPoints },
  });

  test('meets what lies on the way to its alternate', () => {
    const plan = divertingTo({ latitude: 49, longitude: -20 });
    expect(reviewed(`${TO_THE_WEST} STNR`, { revision: plan }).whereabouts).toBe('On the way to LEST');
  });

  test('is clear of nothing while its alternate has no position', () => {
    const plan = divertingTo({ latitude: null, longitude: null });
    expect(reviewed(`${TO_THE_WEST} STNR`, { revision: plan }).isClear).toBe(false);
  });
});

test('nothing is clear while a waypoint has no position', () => {
  const waypoints = revision.waypoints.map((point) =>
    point.ident === 'CEDAR' ? { ...point, latitude: null } : point,
  );
  expect(reviewed(`${TO_THE_WEST} STNR`, { revision: { ...revision, waypoints } }).isClear).toBe(false);
});

test('no SIGMET that touches the route, now or as it moves, is ever called clear', () => {
  const whole = (min, max) => fc.integer({ min, max });
  const point = ([longitude, latitude]) => formatPosition({ latitude, longitude }).replace(/\.\d/g, '');
  const cases = fc.record({
    start: fc.tuple(whole(-180, 180), whole(-89, 89)),
    trackDeg: whole(0, 359),
    legNm: whole(0, 2500),
    percentAlong: whole(0, 100),
    radiiNm: fc.array(whole(5, 900), { minLength: 3, maxLength: 9 }),
    isReversed: fc.boolean(),
    towards: whole(0, 3),
    speedKt: whole(0, 60),
  });

  fc.assert(
    fc.property(cases, ({ start, trackDeg, legNm, percentAlong, radiiNm, isReversed, towards, speedKt }) => {
      const leg = [start, moved(start, trackDeg, legNm)];
      const met = geoInterpolate(...leg)(percentAlong / 100);
      // By a pole, going back along a compass point is not the reverse of going forward.
      const knots = Math.abs(met[1]) > 60 ? 0 : speedKt;
      const corners = radiiNm
        .map((radiusNm, index) => moved(met, (360 * index) / radiiNm.length, radiusNm))
        .map((corner) => moved(corner, towards * 90, -3 * knots));
      const words = `WI ${(isReversed ? corners.reverse() : corners).map(point).join(' - ')} MOV ${'NESW'[towards]} ${knots}KT`;
      const extent = readSigmetExtent({
        text: words,
        validFrom: '2027-01-15T08:00:00.000Z',
        validTo: '2027-01-15T12:00:00.000Z',
      });
      const tracks = { route: leg.map((coordinates) => ({ coordinates })), diversions: [], isWhole: true };

      expect([extent.area !== null, isClearOfRoute(proximityOf(extent, tracks))]).toEqual([true, false]);
    }),
    { seed: 16, numRuns: 1000 },
  );
});
