import { isNotNil, sum } from 'es-toolkit';

// A difference from a figure that is missing is itself missing, never 0.
export function minus(figure: number | null, other: number | null): number | null {
  return figure === null || other === null ? null : figure - other;
}

// Adds the figures that are known. With none it is null, which is not the same as a total of 0.
export function totalOf(figures: (number | null)[]): number | null {
  const known = figures.filter(isNotNil);
  return known.length > 0 ? sum(known) : null;
}

export const NOT_AVAILABLE = 'not available';
export const BLANK = '–';

const MINUS = '\u2212';

// One spelling on every phone, so two pilots never read 1.200 and 1,200 for the same figure.
const thousands = new Intl.NumberFormat('en-US');

// 71800 -> "71,800", -300 -> "−300"
export function formatFigure(value: number): string {
  return (value < 0 ? MINUS : '') + thousands.format(Math.abs(value));
}

// -4 -> "−4", 120 -> "+120"
export function formatSigned(value: number): string {
  return (value > 0 ? '+' : '') + formatFigure(value);
}

// A figure that the crew has yet to record. One that the plan lacks is "not available" instead.
export function orBlank<Value>(value: Value | null, format: (value: Value) => string): string {
  return value === null ? BLANK : format(value);
}

// (1, 'entry', 'entries') -> "1 entry", (3, 'notice') -> "3 notices"
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${formatFigure(count)} ${count === 1 ? one : many}`;
}

export function ifGiven<Value>(value: Value | null, format: (value: Value) => string): string | null {
  return value === null ? null : format(value);
}
