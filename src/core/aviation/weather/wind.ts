import { range } from 'es-toolkit';

// Directions are true. A wind with none may come from anywhere.
export type Wind = {
  directionDeg: number | null;
  // 220V280, clockwise
  variesDeg: [number, number] | null;
  speedKt: number;
  gustKt: number | null;
};

// Its name is magnetic. East variation is positive.
export type Runway = { name: string; variationDeg: number | null };

// The least headwind, and the most tailwind and crosswind
export type RunwayWind = { headKt: number; tailKt: number; crossKt: number };

// Not the wind aloft in a shear group, WS020/27045KT
const WIND = /(?<![\d/])(VRB|[\d/]{2,3})P?(\d{2,3})(?:GP?(\d{2,3}))? ?(KT|MPS|KMH)S?(?: (\d{3})V(\d{3}))?/g;
const KNOTS_IN: Partial<Record<string, number>> = { MPS: 1.944, KMH: 0.54 };
const UNKNOWN_VARIATION_DEG = 20;

export function readWinds(groups: string): Wind[] {
  return [...groups.matchAll(WIND)].map(([, direction = '', speed, gust, unit = '', from, to]) => {
    const knots = (figure?: string): number => Math.round(Number(figure) * (KNOTS_IN[unit] ?? 1));
    return {
      directionDeg: direction.length === 3 && Number(direction) <= 360 ? Number(direction) : null,
      variesDeg: from && to ? [Number(from), Number(to)] : null,
      speedKt: knots(speed),
      gustKt: gust ? knots(gust) : null,
    };
  });
}

export function strongestKt({ speedKt, gustKt }: Wind): number {
  return Math.max(speedKt, gustKt ?? 0);
}

function arcOf({ directionDeg, variesDeg }: Wind): [number, number] {
  if (!variesDeg) return directionDeg === null ? [0, 360] : [directionDeg, directionDeg];
  const [from, to] = variesDeg;
  return [from, to < from ? to + 360 : to];
}

// Each component is for its own worst direction. A gust adds to the tailwind and crosswind, never to the headwind.
export function windOnRunway(wind: Wind, { name, variationDeg }: Runway): RunwayWind {
  const headingDeg = parseInt(name, 10) * 10 + (variationDeg ?? 0);
  const allowanceDeg = variationDeg === null ? UNKNOWN_VARIATION_DEG : 0;
  const [from, to] = arcOf(wind);
  const [first, last] = [from - headingDeg - allowanceDeg, to - headingDeg + allowanceDeg];
  const rightAngles = range(Math.ceil(first / 90), Math.floor(last / 90) + 1).map((count) => count * 90);
  const angles = [first, last, ...rightAngles].map((degrees) => (degrees * Math.PI) / 180);
  const along = Math.min(...angles.map(Math.cos));
  const across = Math.max(...angles.map((angle) => Math.abs(Math.sin(angle))));
  return {
    headKt: Math.round(Math.max(along, 0) * wind.speedKt),
    tailKt: Math.round(Math.max(-along, 0) * strongestKt(wind)),
    crossKt: Math.round(across * strongestKt(wind)),
  };
}
