import { orderBy, sumBy } from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { opsNoticeSchema, type OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';
import type { Instant } from '@/core/aviation/time';
import { minimaSchema, type Minima } from '@/core/aviation/weather/minima';

import type { Backend } from '../backend/backend';
import { dataOf } from '../backend/queries';
import { NEVER } from './message-store';

// They cross a slow link in one answer.
const MAX_NOTICE_CHARACTERS = 200_000;

// Holds the minima and a copy of the ops notices in force, so that a phone's check costs one read for both.
export function companyReference(db: Firestore): DocumentReference {
  return db.collection('minima').doc('company');
}

export function minimaFrom(company: DocumentSnapshot): Minima[] {
  return z.array(minimaSchema).parse(company.get('entries') ?? []);
}

export async function companyMinima(db: Firestore): Promise<Minima[]> {
  return minimaFrom(await companyReference(db).get());
}

type StoredOpsNotice = OpsNotice & { endsUtc: Instant };

// Those that have ended too
export function opsNoticesIn(db: Firestore): CollectionReference<StoredOpsNotice> {
  return db.collection('opsNotices') as CollectionReference<StoredOpsNotice>;
}

// Newest first. Format 1 kept no copy, so until the first is made they are looked up.
export async function opsNoticesFrom(company: DocumentSnapshot, now: Instant): Promise<OpsNotice[]> {
  const stored =
    company.get('opsNotices') ??
    dataOf((await opsNoticesIn(company.ref.firestore).where('endsUtc', '>', now).get()).docs);
  const inForce = z
    .array(opsNoticeSchema)
    .parse(stored)
    .filter(({ expiresUtc }) => (expiresUtc ?? NEVER) > now);
  return orderBy(inForce, ['publishedUtc', 'id'], ['desc', 'asc']);
}

export async function currentOpsNotices(db: Firestore, now: Instant): Promise<OpsNotice[]> {
  return opsNoticesFrom(await companyReference(db).get(), now);
}

export function saveOpsNotice({ db, now }: Backend, notice: OpsNotice): Promise<void> {
  const endsUtc = notice.expiresUtc ?? NEVER;
  return db.runTransaction(async (transaction) => {
    const before = await opsNoticesFrom(await transaction.get(companyReference(db)), now());
    const opsNotices = [notice, ...before.filter(({ id }) => id !== notice.id)];
    if (endsUtc > now() && sumBy(opsNotices, ({ body }) => body.length) > MAX_NOTICE_CHARACTERS) {
      throw new Refusal('The notices in force may hold 200,000 characters in all. Withdraw one first.');
    }
    transaction.set(opsNoticesIn(db).doc(notice.id), { ...notice, endsUtc });
    transaction.set(companyReference(db), { opsNotices }, { merge: true });
  });
}
