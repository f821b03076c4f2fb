import { formatFigure } from '@/core/aviation/figures';
import type { LegConditions, RoutePoint, WaypointMark } from '@/core/aviation/plan/detail-schemas';
import type { Waypoint } from '@/core/aviation/plan/plan-schema';

const TENTHS_IN_DEGREE = 600;

// 90 -> "090", as tracks, winds and levels are written
export function threeDigits(figure: number): string {
  return String(figure).padStart(3, '0');
}

export function formatLevel(level: number): string {
  return `FL${threeDigits(level)}`;
}

// "1,222 NM"
export function formatDistance(nm: number): string {
  return `${formatFigure(Math.round(nm))} NM`;
}

// In hundreds of feet, and never rounded down: 4,320 ft -> "044"
export function formatSafeAltitude(feet: number): string {
  return threeDigits(Math.ceil(feet / 100));
}

function formatAngle(degrees: number, degreeDigits: number): string {
  const tenthsOfMinutes = Math.round(Math.abs(degrees) * TENTHS_IN_DEGREE);
  const whole = String(Math.floor(tenthsOfMinutes / TENTHS_IN_DEGREE)).padStart(degreeDigits, '0');
  return whole + ((tenthsOfMinutes % TENTHS_IN_DEGREE) / 10).toFixed(1).padStart(4, '0');
}

// "N5124.0 W00336.0", as it is typed into an FMS
export function formatPosition({
  latitude,
  longitude,
}: Pick<RoutePoint, 'latitude' | 'longitude'>): string | null {
  if (latitude === null || longitude === null) return null;
  return `${latitude < 0 ? 'S' : 'N'}${formatAngle(latitude, 2)} ${longitude < 0 ? 'W' : 'E'}${formatAngle(longitude, 3)}`;
}

// "250/042"
export function formatLegWind({ windDirectionDeg, windSpeedKt }: LegConditions): string | null {
  if (windDirectionDeg === null || windSpeedKt === null) return null;
  return `${threeDigits(windDirectionDeg)}/${threeDigits(windSpeedKt)}`;
}

// -35 -> "35 kt head"
export function describeWindComponent(knots: number): string {
  if (knots === 0) return '0 kt';
  return `${Math.abs(knots)} kt ${knots < 0 ? 'head' : 'tail'}`;
}

export const MARK_LABELS: Record<WaypointMark, string> = {
  topOfClimb: 'Top of climb',
  topOfDescent: 'Top of descent',
  firBoundary: 'FIR boundary',
  etopsEntry: 'ETOPS entry',
  equalTimePoint: 'Equal time point',
  etopsExit: 'ETOPS exit',
};

export function describeMarks({ marks, enteredFir }: Waypoint): string[] {
  return marks.map((mark) =>
    mark === 'firBoundary' && enteredFir ? `Into ${enteredFir} FIR` : MARK_LABELS[mark],
  );
}
