import { z } from 'zod';

import { sessionEnd } from '@/aviation/flight/session-age';
import { userSchema } from '@/aviation/flight/user-schema';
import { instantSchema, type Instant } from '@/aviation/time/instant';
import type { Storage } from '@/store/storage';
import { createStoredValue, type StoredValue } from '@/store/stored-value';

// Firebase restores a session of any age and can't give the role offline, so both are kept here.
const sessionSchema = z.object({
  user: userSchema,
  acceptedUtc: instantSchema,
  // The server has said that the account is disabled, is no longer crew, or has a new password.
  isRejected: z.boolean(),
});
type Session = z.infer<typeof sessionSchema>;

export type SessionStore = StoredValue<Session | null>;

export type SignInReason = 'expired' | 'rejected';

export function createSessionStore(storage: Storage): SessionStore {
  return createStoredValue<Session | null>(storage, 'device', 'session', sessionSchema, null);
}

export function signInReason(session: Session, now: Instant): SignInReason | null {
  if (session.isRejected) return 'rejected';
  return now >= sessionEnd(session.acceptedUtc) ? 'expired' : null;
}
