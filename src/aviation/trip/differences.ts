import { minutesBetween, type Instant } from '@/aviation/time/instant';

// A difference from a figure that is missing is itself missing, never 0.

export function minus(figure: number | null, other: number | null): number | null {
  return figure === null || other === null ? null : figure - other;
}

// Negative when early
export function minutesLate(plannedUtc: Instant | null, actualUtc: Instant | null): number | null {
  return plannedUtc === null || actualUtc === null ? null : minutesBetween(plannedUtc, actualUtc);
}
