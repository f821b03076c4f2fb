import { sumBy } from 'es-toolkit';
import fc from 'fast-check';

import { readSigmetExtent } from '@/core/aviation/notices/sigmet-extent';
import { distanceBetween, holds, overlap, pairsOf, WHOLE_PICTURE } from '@/core/aviation/route/geometry';
import { drawRouteMap } from '@/core/aviation/route/route-map';
import { moved } from '@/core/aviation/route/sphere';

const SIZE = { width: 320, height: 220 };
const SEEDED = { seed: 633, numRuns: 25 };

// Places are [longitude, latitude]. The first and the last are airfields.
function mapOf(places, more = {}, zoom = WHOLE_PICTURE) {
  const route = places.map((coordinates, index) => ({ ident: `FIX${index}`, coordinates }));
  const airfields = [route[0], route.at(-1)].map(({ ident, coordinates }) => ({
    name: ident,
    coordinates,
    isRouteEnd: true,
  }));
  const scene = {
    tracks: { route, diversions: [] },
    airfields,
    etopsPoints: [],
    sigmets: [],
    lastPosition: null,
  };
  return drawRouteMap({ ...scene, ...more }, SIZE, zoom);
}

const pointsOf = ({ path }) =>
  [...path.matchAll(/[ML](-?[\d.]+),(-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));
const trackOf = ({ shapes }) =>
  pointsOf(shapes.find(({ stroke, width, fill }) => stroke === 'route' && width === 2 && !fill));

const degrees = (limit) => fc.integer({ min: -limit, max: limit });
const anyRoute = fc
  .tuple(
    degrees(180),
    degrees(90),
    fc.array(fc.tuple(degrees(180), fc.nat(400)), { minLength: 2, maxLength: 12 }),
  )
  .map(([longitude, latitude, legs]) =>
    legs.reduce((route, [track, nm]) => [...route, moved(route.at(-1), track, nm)], [[longitude, latitude]]),
  );

test('north is up', () => {
  const track = trackOf(
    mapOf([
      [10, 50],
      [10, 60],
    ]),
  );
  expect([track[0], track.at(-1)]).toEqual([
    { x: 160, y: 184 },
    { x: 160, y: 36 },
  ]);
});

test('a route eastwards over 180° runs from left to right', () => {
  const across = trackOf(
    mapOf([
      [174, 50],
      [178, 50],
      [-178, 50],
      [-174, 50],
    ]),
  ).map(({ x }) => x);
  expect(across).toEqual([...across].sort((a, b) => a - b));
});

test('a route over the pole is a straight line', () => {
  const track = trackOf(
    mapOf([
      [20, 70],
      [0, 90],
      [-160, 75],
    ]),
  );
  const flown = sumBy(pairsOf(track), ([from, to]) => distanceBetween(from, to));
  expect(flown).toBeCloseTo(distanceBetween(track[0], track.at(-1)), 0);
});

test.each([
  [
    'by Iceland',
    [
      [-25, 64],
      [-12, 64],
    ],
    true,
  ],
  [
    'in mid-Atlantic',
    [
      [-45, 30],
      [-40, 30],
    ],
    false,
  ],
])('whether land is drawn %s', (_, route, hasLand) => {
  expect(mapOf(route).shapes.some(({ fill, stroke }) => fill && stroke === 'coast')).toBe(hasLand);
});

describe('a tap', () => {
  const route = [
    [170, 0],
    [-170, 0],
  ];
  const { area } = readSigmetExtent({ text: 'WI N02 E178 - N02 W178 - S02 W178 - S02 E178' });
  const sigmets = [{ sigmet: { id: 'storm', hazard: 'Thunderstorms' }, area, level: 'caution' }];

  test('near an airfield finds it', () => {
    expect(mapOf(route).targetAt({ x: 45, y: 120 })).toMatchObject({ name: 'FIX0' });
  });

  test('in a SIGMET across 180° finds it', () => {
    expect(mapOf(route, { sigmets }).targetAt({ x: 160, y: 110 })).toBe(sigmets[0]);
  });

  test('on open sea finds nothing', () => {
    expect(mapOf(route, { sigmets }).targetAt({ x: 100, y: 110 })).toBeUndefined();
  });

  test('follows the zoom', () => {
    expect(mapOf(route, { sigmets }, { scale: 3, x: 0, y: 0 }).targetAt({ x: 100, y: 110 })).toBe(sigmets[0]);
  });
});

test('any route stays inside the frame', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      expect(trackOf(mapOf(route)).filter((point) => !holds({ x: 0, y: 0, ...SIZE }, point))).toEqual([]);
    }),
    SEEDED,
  );
});

test('any route has both ends named', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      expect(mapOf(route).labels.filter(({ kind }) => kind === 'airfield')).toHaveLength(2);
    }),
    SEEDED,
  );
});

test('no two labels overlap on any route', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      const { labels } = mapOf(route);
      expect(labels.filter((a) => labels.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }),
    SEEDED,
  );
});
