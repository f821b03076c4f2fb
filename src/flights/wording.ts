import { PART_LABELS } from '@/core/aviation/briefing/parts';
import type { FlightHeader } from '@/core/aviation/plan/plan-schema';
import { cutToMinute, minutesBetween, type Instant } from '@/core/aviation/time';
import { formatAge, formatSpan } from '@/core/aviation/time-format';
import type { UpdateOutcome } from '@/sync/update-data';

export function describeRoute({ depIcao, destIcao }: FlightHeader): string {
  return `${depIcao} → ${destIcao}`;
}

// "in 1 h 20", "in 3 days", "now", "12 min ago"
export function describeTimeToGo(stdUtc: Instant, now: Instant): string {
  const minutes = minutesBetween(cutToMinute(now), stdUtc);
  if (minutes === 0) return 'now';
  return minutes < 0 ? formatAge(stdUtc, now) : `in ${formatSpan(minutes)}`;
}

// Null when every part came
export function describeUpdateProblem({ failure, failedParts }: UpdateOutcome): string | null {
  if (failure) return failure;
  if (failedParts.length === 0) return null;
  return `Did not arrive: ${failedParts.map((name) => PART_LABELS[name]).join(', ')}.`;
}
