import { minutesInDay } from 'date-fns/constants';
import { z } from 'zod';

import { instantSchema, minutesAfter, type Instant } from '@/core/aviation/time';
import { userSchema } from '@/core/aviation/user';
import { createSavedValue, type SavedValue } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

const SESSION_DAYS = 7;
const NOTICE_FROM_DAY = 5;

// Both count from the last time that the server accepted the session.
export function sessionEnd(acceptedUtc: Instant): Instant {
  return minutesAfter(acceptedUtc, SESSION_DAYS * minutesInDay);
}

export function isSessionEnding(acceptedUtc: Instant, now: Instant): boolean {
  return now >= minutesAfter(acceptedUtc, NOTICE_FROM_DAY * minutesInDay);
}

// Firebase restores a session of any age and can't give the role offline, so both are kept here.
const signInSchema = z.object({
  user: userSchema,
  acceptedUtc: instantSchema,
  // The server has said that the account is disabled, is no longer crew, or has a new password.
  isRejected: z.boolean(),
});
type SavedSignIn = z.infer<typeof signInSchema>;

export type SignInStore = SavedValue<SavedSignIn | null>;

export type SignInReason = 'expired' | 'rejected';

export function createSignInStore(storage: Storage): SignInStore {
  return createSavedValue<SavedSignIn | null>(storage, 'device', 'session', signInSchema, null);
}

export function signInReason(savedSignIn: SavedSignIn, now: Instant): SignInReason | null {
  if (savedSignIn.isRejected) return 'rejected';
  return now >= sessionEnd(savedSignIn.acceptedUtc) ? 'expired' : null;
}
