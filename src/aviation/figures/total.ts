import { isNotNil, sum } from 'es-toolkit';

// Adds the figures that are known. With none it is null, which is not the same as a total of 0.
export function totalOf(figures: (number | null)[]): number | null {
  const known = figures.filter(isNotNil);
  return known.length > 0 ? sum(known) : null;
}
