import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';

import type { Instant } from '@/core/aviation/time';

// Holds plan XML, charts and served briefings, which are too large for Firestore.
export type FileStore = {
  save: (path: string, bytes: Buffer) => Promise<void>;
  read: (path: string) => Promise<Buffer>;
  has: (path: string) => Promise<boolean>;
};

export type Clock = () => Instant;

// All that the functions need from outside themselves
export type Backend = { db: Firestore; auth: Auth; files: FileStore; now: Clock };

// For work whose failure must not take the rest of an answer with it
export async function nullOnFailure<Value>(work: Promise<Value>): Promise<Value | null> {
  try {
    return await work;
  } catch (error) {
    logError(error);
    return null;
  }
}
