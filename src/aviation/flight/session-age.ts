import { minutesInDay } from 'date-fns/constants';

import { minutesAfter, type Instant } from '@/aviation/time/instant';

const SESSION_DAYS = 7;
const NOTICE_FROM_DAY = 5;

// Both count from the last time that the server accepted the session.
export function sessionEnd(acceptedUtc: Instant): Instant {
  return minutesAfter(acceptedUtc, SESSION_DAYS * minutesInDay);
}

export function isSessionEnding(acceptedUtc: Instant, now: Instant): boolean {
  return now >= minutesAfter(acceptedUtc, NOTICE_FROM_DAY * minutesInDay);
}
