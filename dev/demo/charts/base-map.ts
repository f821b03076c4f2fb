import { readFileSync } from 'node:fs';

import { Resvg } from '@resvg/resvg-js';
import { geoCentroid, geoGraticule, geoPath, geoStereographic, type GeoProjection } from 'd3-geo';
import { escape } from 'es-toolkit';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

import type { PlanSpec } from '../plan-spec';

// Longitude and latitude on the globe, or x and y on the sheet
export type Point = [number, number];
export type Sheet = { projection: GeoProjection; place: (position: Point) => Point; flight: PlanSpec };

export const WIDTH = 1400;
export const HEIGHT = 1000;
export const TITLE_HEIGHT = 84;
export const DARK = '#1c2733';
const ROUTE_COLOUR = '#b0217a';

const FONT_FILE = require.resolve('@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf');
const world: Topology = JSON.parse(readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8'));
const LAND = Object.values(world.objects).map((shape) => feature(world, shape));

function routeLine({ waypoints }: PlanSpec): { type: 'LineString'; coordinates: Point[] } {
  return {
    type: 'LineString',
    coordinates: waypoints.map(({ longitude = 0, latitude = 0 }) => [longitude, latitude]),
  };
}

export function sheetFor(flight: PlanSpec): Sheet {
  const route = routeLine(flight);
  const [longitude, latitude] = geoCentroid(route);
  // A short route gets wide margins, to show the weather around it.
  const margin = flight.distanceNm < 1000 ? 440 : 130;
  const projection = geoStereographic()
    .rotate([-longitude, -latitude])
    .clipAngle(60)
    .fitExtent(
      [
        [margin, TITLE_HEIGHT],
        [WIDTH - margin, HEIGHT],
      ],
      route,
    )
    .clipExtent([
      [-10, -10],
      [WIDTH + 10, HEIGHT + 10],
    ]);
  return { projection, place: (position) => projection(position) ?? [0, 0], flight };
}

// Centred, with a white edge so that it reads over lines.
export function label([x, y]: Point, text: string, size: number, colour: string = DARK): string {
  const edge = 'stroke="#fff" stroke-width="5" stroke-linejoin="round" paint-order="stroke"';
  return `<text x="${x}" y="${y}" font-size="${size}" text-anchor="middle" fill="${colour}" ${edge}>${escape(text)}</text>`;
}

function routeSvg({ projection, place, flight }: Sheet): string {
  const marks = flight.waypoints.map(({ ident, longitude = 0, latitude = 0 }, index) => {
    const [x, y] = place([longitude, latitude]);
    const isAirport = index === 0 || index === flight.waypoints.length - 1;
    const dot = `<circle cx="${x}" cy="${y}" r="${isAirport ? 9 : 4}" fill="#fff" stroke="${ROUTE_COLOUR}" stroke-width="3"/>`;
    return isAirport ? dot + label([x, y - 18], ident, 24, ROUTE_COLOUR) : dot;
  });
  return `<path d="${geoPath(projection)(routeLine(flight))}" fill="none" stroke="${ROUTE_COLOUR}" stroke-width="4"/>${marks.join('')}`;
}

// Puts the weather between the map and the route, and gives a PNG.
export function drawChart(sheet: Sheet, title: string, key: string, weatherSvg: string): Uint8Array {
  const path = geoPath(sheet.projection);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="${WIDTH}" height="${HEIGHT}" fill="#f4f9fd"/>
    <path d="${LAND.map((land) => path(land)).join('')}" fill="#ece6d6" stroke="#a39a82" stroke-linejoin="round"/>
    <path d="${path(geoGraticule().step([10, 5])())}" fill="none" stroke="#b8c7d4" stroke-dasharray="2 5"/>
    ${weatherSvg}
    ${routeSvg(sheet)}
    <rect width="${WIDTH}" height="${TITLE_HEIGHT}" fill="#fff" stroke="${DARK}" stroke-width="2"/>
    <text x="24" y="38" font-size="27" fill="${DARK}">${escape(title)}</text>
    <text x="24" y="67" font-size="17" fill="#55626f">${escape(key)}</text>
    <text x="${WIDTH - 24}" y="67" font-size="17" text-anchor="end" fill="#b3261e">INVENTED. NOT FOR FLIGHT.</text>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="none" stroke="${DARK}" stroke-width="4"/>
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false, fontFiles: [FONT_FILE] } }).render().asPng();
}
