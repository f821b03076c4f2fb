import fc from 'fast-check';

import { distanceBetween, holds, overlap } from '@/core/aviation/route/geometry';
import { sketchRoute, withPositions } from '@/core/aviation/route/sketch';

const SIZE = { width: 320, height: 220 };
const SEEDED = { seed: 633, numRuns: 150 };

function sketchOf(...places) {
  const waypoints = places.map(([latitude, longitude], index) => ({
    ident: `FIX${index}`,
    latitude,
    longitude,
  }));
  return sketchRoute(waypoints, SIZE);
}

const textsOf = (sketch, kind) =>
  sketch.labels.filter((label) => label.kind === kind).map(({ text }) => text);

const degrees = (limit) => fc.integer({ min: -limit * 100, max: limit * 100 }).map((value) => value / 100);

const anyRoute = fc
  .tuple(
    degrees(90),
    degrees(180),
    fc.array(fc.tuple(degrees(4), degrees(8)), { minLength: 2, maxLength: 20 }),
  )
  .map(([latitude, longitude, legs]) =>
    legs.map(([north, east]) => {
      latitude = Math.max(-90, Math.min(90, latitude + north));
      longitude = ((longitude + east + 540) % 360) - 180;
      return [latitude, longitude];
    }),
  );

test('north is up', () => {
  const { start, finish } = sketchOf([50, 10], [60, 10]);

  expect(finish.x).toBeCloseTo(start.x);
  expect(finish.y).toBeLessThan(start.y);
});

test('a route eastwards over the 180° meridian runs from left to right in equal legs', () => {
  const [a, b, c, d] = sketchOf([50, 174], [50, 178], [50, -178], [50, -174]).fixes;

  expect([b.x - a.x, c.x - b.x, d.x - c.x].map(Math.round)).toEqual([77, 77, 77]);
});

test('meridians are named east on one side of 180° and west on the other', () => {
  const names = textsOf(sketchOf([50, 174], [50, -174]), 'grid');

  expect(names.filter((name) => !name.endsWith('N'))).toEqual(['175°E', '180°', '175°W']);
});

test('parallels are named south and north of the equator', () => {
  expect(textsOf(sketchOf([-5, 100], [5, 100]), 'grid')).toEqual(
    expect.arrayContaining(['5°S', '0°', '5°N']),
  );
});

test('a degree of longitude at 60° north is half as long as a degree of latitude', () => {
  const [west, corner, north] = sketchOf([60, 9], [60, 10], [61, 10]).fixes;

  expect(distanceBetween(west, corner) / distanceBetween(corner, north)).toBeCloseTo(0.5);
});

test('a route over the pole is a straight line', () => {
  const [from, pole, to] = sketchOf([70, 20], [90, 0], [75, -160]).fixes;

  expect(distanceBetween(from, pole) + distanceBetween(pole, to)).toBeCloseTo(distanceBetween(from, to));
});

test('a flight back to where it began names the airfield once', () => {
  const home = { ident: 'ESSA', latitude: 59.65, longitude: 17.92 };

  expect(textsOf(sketchRoute([home, home], SIZE), 'end')).toEqual(['ESSA']);
});

test('a waypoint with no position is left out, and one at 0° is kept', () => {
  const waypoints = [
    { ident: 'TOC', latitude: null, longitude: null },
    { ident: 'ZERO', latitude: 0, longitude: 0 },
  ];

  expect(withPositions(waypoints).map(({ ident }) => ident)).toEqual(['ZERO']);
});

test('one position is too few for a sketch', () => {
  expect(sketchOf([60, 10])).toBeNull();
});

test('any route stays inside the frame', () => {
  const frame = { x: 0, y: 0, ...SIZE };

  fc.assert(
    fc.property(anyRoute, (route) => {
      expect(sketchOf(...route).fixes.filter((fix) => !holds(frame, fix))).toEqual([]);
    }),
    SEEDED,
  );
});

test('any route has both ends named', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      expect(textsOf(sketchOf(...route), 'end')).toEqual(['FIX0', `FIX${route.length - 1}`]);
    }),
    SEEDED,
  );
});

test('no two labels overlap on any route', () => {
  fc.assert(
    fc.property(anyRoute, (route) => {
      const { labels } = sketchOf(...route);

      expect(labels.filter((a) => labels.some((b) => a !== b && overlap(a, b)))).toEqual([]);
    }),
    SEEDED,
  );
});
