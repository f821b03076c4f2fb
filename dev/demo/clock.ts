import { utc } from '@date-fns/utc';
import { format } from 'date-fns';

import { minutesAfter, type Instant } from '@/core/aviation/time';

// The digits that reports and notices give for a time some hours after another.
export function digitsAfter(from: Instant, pattern: string): (hours: number) => string {
  return (hours) => format(minutesAfter(from, Math.round(hours * 60)), pattern, { in: utc });
}
