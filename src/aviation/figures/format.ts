export const NOT_AVAILABLE = 'not available';

const MINUS = '\u2212';

// One spelling on every phone, so two pilots never read 1.200 and 1,200 for the same figure.
const thousands = new Intl.NumberFormat('en-US');

// 71800 -> "71,800", -300 -> "−300"
export function formatFigure(value: number): string {
  return (value < 0 ? MINUS : '') + thousands.format(Math.abs(value));
}

// A figure that the plan lacks is never shown as 0.
export function formatKg(kg: number | null): string {
  return kg === null ? NOT_AVAILABLE : `${formatFigure(kg)} kg`;
}

// (-4, 'min') -> "−4 min", (120, 'kg') -> "+120 kg"
export function formatDifference(value: number, unit: 'min' | 'days' | 'kg'): string {
  return `${value > 0 ? '+' : ''}${formatFigure(value)} ${unit}`;
}

// (1, 'entry', 'entries') -> "1 entry", (3, 'notice') -> "3 notices"
export function formatCount(count: number, one: string, many: string = `${one}s`): string {
  return `${formatFigure(count)} ${count === 1 ? one : many}`;
}
