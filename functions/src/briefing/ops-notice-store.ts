import { orderBy } from 'es-toolkit';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';

import { opsNoticeSchema, type OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { Instant } from '@/core/aviation/time';

type StoredOpsNotice = OpsNotice & { endsUtc: Instant };

export function opsNoticesIn(db: Firestore): CollectionReference<StoredOpsNotice> {
  return db.collection('opsNotices') as CollectionReference<StoredOpsNotice>;
}

// Newest first
export async function currentOpsNotices(db: Firestore, now: Instant): Promise<OpsNotice[]> {
  const { docs } = await opsNoticesIn(db).where('endsUtc', '>', now).get();
  const notices = docs.map((stored) => opsNoticeSchema.parse(stored.data()));
  return orderBy(notices, ['publishedUtc', 'id'], ['desc', 'asc']);
}
