import { range } from 'es-toolkit';

import { DARK, drawChart, HEIGHT, label, TITLE_HEIGHT, WIDTH, type Point, type Sheet } from './base-map';
import { barbPath, jetLatitudeAt, windAngleAt, windKnotsAt } from './jet-stream';

const SPACING = 98;
const STRONG_KNOTS = 100;

function stationSvg([x, y]: Point, level: number, sheet: Sheet): string {
  const position = sheet.projection.invert?.([x, y]) ?? [0, 0];
  const knots = windKnotsAt(position) * (1 - Math.abs(level - 340) / 300);
  const coldness = Math.round(
    level / 10 + 20 + 5 * Math.tanh((position[1] - jetLatitudeAt(position[0])) / 6),
  );
  const colour = knots >= STRONG_KNOTS ? '#14569e' : DARK;
  const turn = `translate(${x} ${y}) rotate(${windAngleAt(position, sheet)})`;
  return `<path d="${barbPath(knots)}" transform="${turn}" stroke="${colour}" stroke-width="1.8" fill="${colour}"/>
    <circle cx="${x}" cy="${y}" r="2.5" fill="${colour}"/>${label([x + 4, y + 24], String(coldness), 17, '#55626f')}`;
}

export function upperWindChart(sheet: Sheet, level: number, valid: string): Uint8Array {
  const stations = range(TITLE_HEIGHT + 62, HEIGHT - 30, SPACING).flatMap((y) =>
    range(84, WIDTH - 20, SPACING).map((x) => stationSvg([x, y], level, sheet)),
  );
  const key = 'Pennant 50 kt, feather 10 kt. Blue from 100 kt. Temperatures in °C, all negative.';
  return drawChart(sheet, `UPPER WIND AND TEMPERATURE · FL${level} · VALID ${valid}`, key, stations.join(''));
}
