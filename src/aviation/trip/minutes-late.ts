import { minutesBetween, type Instant } from '@/aviation/time/instant';

// Negative when early, and null when either time is missing
export function minutesLate(plannedUtc: Instant | null, actualUtc: Instant | null): number | null {
  return plannedUtc === null || actualUtc === null ? null : minutesBetween(plannedUtc, actualUtc);
}
