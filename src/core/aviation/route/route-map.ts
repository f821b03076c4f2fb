import {
  geoCentroid,
  geoCircle,
  geoContains,
  geoGraticule,
  geoPath,
  geoStereographic,
  type GeoPermissibleObjects,
  type GeoProjection,
} from 'd3-geo';
import { compact, minBy, partition } from 'es-toolkit';
import type { MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import outlines from 'world-atlas/land-110m.json';

import type { Alert } from '@/core/aviation/alert';
import { hazardCodeOf } from '@/core/aviation/notices/hazard';
import type { Sigmet } from '@/core/aviation/notices/notice-schema';
import {
  distanceBetween,
  WHOLE_PICTURE,
  type Point,
  type Size,
  type Zoom,
} from '@/core/aviation/route/geometry';
import { placeLabels, SYMBOL_RADIUS, type Label, type NamedPoint } from '@/core/aviation/route/labels';
import type { Coordinates } from '@/core/aviation/route/sphere';
import type { Tracks } from '@/core/aviation/route/tracks';

export const MAP_CREDIT = 'Made with Natural Earth. Not for navigation.';

type Mark = { name: string; coordinates: Coordinates };
type MappedAirfield = Mark & { isRouteEnd: boolean };
// It has no level when it is clear of the flight, or not in force around our time.
type MappedSigmet = { sigmet: Sigmet; area: MultiPolygon; level: Alert | null };

export type MapScene = {
  tracks: Tracks;
  airfields: MappedAirfield[];
  etopsPoints: Mark[];
  // Worst first
  sigmets: MappedSigmet[];
  lastPosition: Mark | null;
};

// The screen and the PDF each give these their own colours.
export type MapInk = 'land' | 'coast' | 'route' | 'faint' | 'strong' | Alert;
export type MapShape = {
  path: string;
  stroke: MapInk;
  width: number;
  dashes?: string;
  fill?: MapInk;
  fillOpacity?: number;
};

export type RouteMap = {
  // Bottom first
  shapes: MapShape[];
  labels: Label[];
  targetAt: (finger: Point) => MappedAirfield | MappedSigmet | undefined;
};

// Room around the route for the names of its ends
const MARGIN = 36;
// Keeps a short hop from being blown up beyond the outlines' detail.
const MIN_RADIUS_DEG = 1;
const TAP_RADIUS = 22;

const WORLD = outlines as unknown as Topology<{ land: GeometryCollection }>;

// Centred on the route, so there is no seam at 180° or at a pole.
function projectionFor(lines: Coordinates[][], { width, height }: Size, zoom: Zoom): GeoProjection {
  const centre = geoCentroid({ type: 'MultiPoint', coordinates: lines.flat() });
  const whole = geoStereographic()
    .rotate([-centre[0], -centre[1]])
    // At any other angle, d3 can send a leg along a meridian the long way round.
    .clipAngle(90)
    .fitExtent(
      [
        [MARGIN, MARGIN],
        [width - MARGIN, height - MARGIN],
      ],
      {
        type: 'GeometryCollection',
        geometries: [
          { type: 'MultiLineString', coordinates: lines },
          geoCircle().center(centre).radius(MIN_RADIUS_DEG)(),
        ],
      },
    );
  const [x, y] = whole.translate();
  return whole
    .scale(whole.scale() * zoom.scale)
    .translate([
      width / 2 + (x - width / 2) * zoom.scale + zoom.x,
      height / 2 + (y - height / 2) * zoom.scale + zoom.y,
    ])
    .clipExtent([
      [-SYMBOL_RADIUS, -SYMBOL_RADIUS],
      [width + SYMBOL_RADIUS, height + SYMBOL_RADIUS],
    ]);
}

export function drawRouteMap(scene: MapScene, size: Size, zoom: Zoom = WHOLE_PICTURE): RouteMap {
  const { tracks, airfields, etopsPoints, sigmets } = scene;
  const route = tracks.route.map(({ coordinates }) => coordinates);
  const diversions = tracks.diversions.map(({ line }) => line);
  const lastPosition = compact([scene.lastPosition]);
  const [routeEnds, otherAirfields] = partition(airfields, ({ isRouteEnd }) => isRouteEnd);

  const projection = projectionFor([route, ...diversions], size, zoom);
  const draw = geoPath(projection).digits(1);
  const pathOf = (shape: GeoPermissibleObjects): string => draw(shape) ?? '';
  const dots = (marks: Pick<Mark, 'coordinates'>[], radius: number): string =>
    draw.pointRadius(radius)({
      type: 'MultiPoint',
      coordinates: marks.map(({ coordinates }) => coordinates),
    }) ?? '';

  function pointOf({ name, coordinates }: Mark, kind: NamedPoint['kind']): NamedPoint {
    const [x, y] = projection(coordinates) ?? [NaN, NaN];
    return { x, y, kind, text: name };
  }

  function middleOf({ sigmet, area }: MappedSigmet): NamedPoint {
    const [x, y] = draw.centroid(area);
    return { x, y, kind: 'mark', text: hazardCodeOf(sigmet) };
  }

  const shapes: MapShape[] = [
    { path: pathOf(feature(WORLD, WORLD.objects.land)), fill: 'land', stroke: 'coast', width: 0.5 },
    { path: pathOf(geoGraticule()()), stroke: 'coast', width: 0.25 },
    ...sigmets.map(({ area, level }): MapShape =>
      level
        ? { path: pathOf(area), fill: level, fillOpacity: 0.2, stroke: level, width: 1.5 }
        : { path: pathOf(area), stroke: 'faint', width: 1, dashes: '2 3' },
    ),
    {
      path: pathOf({ type: 'MultiLineString', coordinates: diversions }),
      stroke: 'route',
      width: 1,
      dashes: '5 4',
    },
    { path: pathOf({ type: 'LineString', coordinates: route }), stroke: 'route', width: 2 },
    { path: dots(tracks.route, 2), fill: 'route', stroke: 'route', width: 1 },
    { path: dots(etopsPoints, 3), fill: 'land', stroke: 'strong', width: 1.5 },
    { path: dots(otherAirfields, SYMBOL_RADIUS - 1), fill: 'land', stroke: 'route', width: 2 },
    { path: dots(routeEnds, SYMBOL_RADIUS), fill: 'route', stroke: 'land', width: 1 },
    { path: dots(lastPosition, SYMBOL_RADIUS + 1), fill: 'strong', stroke: 'land', width: 2 },
  ];

  return {
    shapes: shapes.filter(({ path }) => path !== ''),
    labels: placeLabels(
      [
        ...airfields.map((airfield) => pointOf(airfield, 'airfield')),
        ...[...lastPosition, ...etopsPoints].map((mark) => pointOf(mark, 'mark')),
        ...sigmets.map(middleOf),
      ],
      tracks.route.map(({ ident, coordinates }) => pointOf({ name: ident, coordinates }, 'waypoint')),
      size,
    ),
    targetAt(finger) {
      const reach = (airfield: Mark): number => distanceBetween(finger, pointOf(airfield, 'airfield'));
      const nearest = minBy(airfields, reach);
      if (nearest && reach(nearest) <= TAP_RADIUS) return nearest;
      const touched = projection.invert?.([finger.x, finger.y]);
      return sigmets.find(({ area }) => touched && geoContains(area, touched));
    },
  };
}
