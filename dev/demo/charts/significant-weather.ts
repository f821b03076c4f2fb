import { range } from 'es-toolkit';

import { DARK, drawChart, label, type Point, type Sheet } from './base-map';
import { barbPath, JET_KNOTS, jetLatitudeAt, windAngleAt } from './jet-stream';

// `reach` is in degrees of longitude and of latitude.
type Area = { centre: Point; reach: Point; textAt: Point; lines: string[] };

const CLOUD_COLOUR = '#b3261e';
const TURBULENCE_COLOUR = '#9a6200';
const JET_COLOUR = '#14569e';
const SCALLOP_WIDTH = 26;
const VOLCANO: Point = [-19.08, 63.63];

const CLOUDS: Area[] = [
  { centre: [10, 59.6], reach: [3.4, 1.5], textAt: [10, 61.95], lines: ['SEV ICE', 'FL020-120'] },
  { centre: [-11, 58.3], reach: [3.8, 1.3], textAt: [-11, 58.4], lines: ['OCNL CB', 'TOP FL280'] },
  { centre: [4, 49.8], reach: [4.5, 1.1], textAt: [4, 50], lines: ['ISOL EMBD CB', 'TOP FL300'] },
  { centre: [-50, 42.5], reach: [8, 2.6], textAt: [-50, 42.7], lines: ['OCNL EMBD CB', 'TOP FL340'] },
];
const TURBULENCE: Area[] = [
  { centre: [1.5, 56.3], reach: [3.6, 1.3], textAt: [2, 56.3], lines: ['SEV TURB', 'FL280-350'] },
  { centre: [-36, 52.5], reach: [8, 2.6], textAt: [-37, 53.2], lines: ['MOD TURB', 'FL300-390'] },
];
const TROPOPAUSE: [Point, number][] = [
  [[1, 63.5], 290],
  [[-12, 51.5], 380],
  [[18, 56], 310],
  [[-45, 66], 270],
  [[-28, 43], 400],
  [[-68, 58], 300],
];

function outlineOf({ centre, reach }: Area, count: number, { place }: Sheet): Point[] {
  return range(count + 1).map((step) => {
    const angle = (-2 * Math.PI * step) / count;
    const swell = 1 + 0.1 * Math.sin(3 * angle + centre[0]);
    return place([
      centre[0] + reach[0] * swell * Math.cos(angle),
      centre[1] + reach[1] * swell * Math.sin(angle),
    ]);
  });
}

function captionSvg({ textAt, lines }: Area, colour: string, { place }: Sheet): string {
  const [x, y] = place(textAt);
  return lines.map((line, index) => label([x, y + index * 23], line, 20, colour)).join('');
}

function cloudSvg(area: Area, sheet: Sheet): string {
  const xs = outlineOf(area, 8, sheet).map(([x]) => x);
  const count = Math.max(8, Math.round((2.7 * (Math.max(...xs) - Math.min(...xs))) / SCALLOP_WIDTH));
  const path = `M${outlineOf(area, count, sheet).join('A15 15 0 0 1 ')}`;
  return `<path d="${path}" fill="${CLOUD_COLOUR}" fill-opacity="0.07" stroke="${CLOUD_COLOUR}" stroke-width="2.5"/>${captionSvg(area, CLOUD_COLOUR, sheet)}`;
}

function turbulenceSvg(area: Area, sheet: Sheet): string {
  const path = `M${outlineOf(area, 60, sheet).join('L')}`;
  return `<path d="${path}" fill="#f2b233" fill-opacity="0.14" stroke="${TURBULENCE_COLOUR}" stroke-width="3" stroke-dasharray="14 8"/>${captionSvg(area, TURBULENCE_COLOUR, sheet)}`;
}

function jetSvg(sheet: Sheet): string {
  const onAxis = (longitude: number): Point => [longitude, jetLatitudeAt(longitude)];
  const axis = range(-110, 50).map((longitude) => sheet.place(onAxis(longitude)));
  const marks = [-56, -11, 16].map(onAxis).map((position) => {
    const turn = `translate(${sheet.place(position).join(' ')}) rotate(${windAngleAt(position, sheet)})`;
    const barb = `<path d="${barbPath(JET_KNOTS)}" transform="translate(40 0) scale(1.4)" fill="${JET_COLOUR}" stroke="${JET_COLOUR}" stroke-width="2"/>`;
    return `<g transform="${turn}">${barb}${label([0, 30], 'FL340', 20, JET_COLOUR)}</g>`;
  });
  return `<path d="M${axis.join('L')}" fill="none" stroke="${JET_COLOUR}" stroke-width="7"/>${marks.join('')}`;
}

function tropopauseSvg([position, level]: [Point, number], { place }: Sheet): string {
  const [x, y] = place(position);
  return `<rect x="${x - 28}" y="${y - 22}" width="56" height="30" fill="#fff" stroke="${DARK}" stroke-width="1.5"/>${label([x, y], String(level), 20)}`;
}

function volcanoSvg({ place }: Sheet): string {
  const [x, y] = place(VOLCANO);
  const cone = `M${x - 14} ${y}l8 -18h12l8 18zM${x} ${y - 22}v-12m-6 13l-7 -10m19 10l7 -10`;
  return `<path d="${cone}" fill="${CLOUD_COLOUR}" stroke="${CLOUD_COLOUR}" stroke-width="2.5"/>${label([x, y - 42], 'KATLA', 20, CLOUD_COLOUR)}`;
}

export function significantWeatherChart(sheet: Sheet, valid: string): Uint8Array {
  const weather = [
    ...TURBULENCE.map((area) => turbulenceSvg(area, sheet)),
    ...CLOUDS.map((area) => cloudSvg(area, sheet)),
    jetSvg(sheet),
    ...TROPOPAUSE.map((height) => tropopauseSvg(height, sheet)),
    volcanoSvg(sheet),
  ];
  const key = 'Scalloped: cloud and ice. Dashed: turbulence. Blue: jet stream. Boxed: tropopause.';
  return drawChart(sheet, `SIGNIFICANT WEATHER · SFC-FL450 · VALID ${valid}`, key, weather.join(''));
}
