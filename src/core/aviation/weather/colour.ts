import type { Conditions, Sky, Visibility } from '@/core/aviation/weather/conditions';
import type { Thresholds } from '@/core/aviation/weather/minima';
import type { Colour } from '@/core/aviation/weather/weather-schema';

// Not knowing is worse than green, but it never hides an amber or a red.
export const SEVERITY: Record<Colour, number> = { green: 0, none: 1, amber: 2, red: 3 };

export function colourOf(conditions: Conditions, thresholds: Thresholds): Colour {
  return worseColour(visibilityColour(conditions, thresholds), ceilingColour(conditions, thresholds));
}

function worseColour(first: Colour, second: Colour): Colour {
  return SEVERITY[second] > SEVERITY[first] ? second : first;
}

export function isVisibilityBelow(
  { visibilityM, isVisibilityLessThan }: Visibility,
  limitM: number,
): boolean {
  // "Less than 800 m" is below a limit of 800 m.
  return visibilityM !== null && visibilityM - (isVisibilityLessThan ? 1 : 0) < limitM;
}

export function visibilityColour(visibility: Visibility, thresholds: Thresholds): Colour {
  if (visibility.visibilityM === null) return 'none';
  if (isVisibilityBelow(visibility, thresholds.redVisM)) return 'red';
  return isVisibilityBelow(visibility, thresholds.amberVisM) ? 'amber' : 'green';
}

export function ceilingColour({ ceilingFt, sky }: Sky, thresholds: Thresholds): Colour {
  if (ceilingFt !== null && ceilingFt < thresholds.redCeilFt) return 'red';
  if (ceilingFt !== null && ceilingFt < thresholds.amberCeilFt) return 'amber';
  return sky === 'unknown' ? 'none' : 'green';
}

export const COLOUR_LABELS: Record<Colour, string> = {
  green: 'Green',
  amber: 'Amber',
  red: 'Red',
  none: 'Grey',
};
