import type { Point, Sheet } from './base-map';

// The invented winter day has one jet stream, which waves around the globe. Both charts are drawn from it.

export const JET_KNOTS = 130;

export function jetLatitudeAt(longitude: number): number {
  return 51.5 + 4 * Math.cos(((longitude + 8) * Math.PI) / 38);
}

export function windKnotsAt([longitude, latitude]: Point): number {
  return 20 + (JET_KNOTS - 20) * Math.exp(-(((latitude - jetLatitudeAt(longitude)) / 5) ** 2));
}

// The direction that the wind blows towards, in degrees clockwise from the sheet's x axis.
export function windAngleAt([longitude, latitude]: Point, { place }: Sheet): number {
  const [x, y] = place([longitude, latitude]);
  const [nextX, nextY] = place([
    longitude + 1,
    latitude + jetLatitudeAt(longitude + 1) - jetLatitudeAt(longitude),
  ]);
  return (Math.atan2(nextY - y, nextX - x) * 180) / Math.PI;
}

// A pennant is 50 kt, a feather 10 and half a feather 5. The shaft trails upwind of the origin.
export function barbPath(knots: number): string {
  let left = Math.round(knots / 5) * 5;
  let x = -56;
  let path = `M0 0H${x}`;
  for (; left >= 50; left -= 50, x += 11) path += `M${x} 0l-2 -19l11 19z`;
  for (; left >= 10; left -= 10, x += 6) path += `M${x + 2} 0l-8 -19`;
  return left > 0 ? `${path}M${x + 2} 0l-4 -10` : path;
}
