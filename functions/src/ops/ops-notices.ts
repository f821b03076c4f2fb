import { HttpsError } from 'firebase-functions/https';

import type { OpsRequest } from '@/core/api/ops-requests';
import { opsNoticeSchema, type OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { Refusal } from '@/core/aviation/refusal';

import type { Backend } from '../backend/backend';
import { digestOf, jsonDigest } from '../backend/digest';
import { opsNoticesIn, saveOpsNotice } from '../briefing/company-store';

// With no id the title names the notice, so publishing it twice makes one notice.
export async function publishOpsNotice(
  backend: Backend,
  { title, id = digestOf(title), body, expiresUtc }: OpsRequest<'publishOpsNotice'>,
): Promise<OpsNotice> {
  const now = backend.now();
  if (expiresUtc !== null && expiresUtc <= now) throw new Refusal('That expiry time has already passed.');
  const existing = (await opsNoticesIn(backend.db).doc(id).get()).data();
  const version = jsonDigest([title, body]);
  const publishedUtc = existing?.version === version ? existing.publishedUtc : now;

  const notice = { id, title, body, version, publishedUtc, expiresUtc };
  await saveOpsNotice(backend, notice);
  return notice;
}

// The notice is kept after its end, because read marks and sign-offs refer to it.
export async function expireOpsNotice(
  backend: Backend,
  request: OpsRequest<'expireOpsNotice'>,
): Promise<OpsNotice> {
  const existing = (await opsNoticesIn(backend.db).doc(request.id).get()).data();
  if (!existing) throw new HttpsError('not-found', `There is no ops notice ${request.id}.`);
  const notice = opsNoticeSchema.parse({ ...existing, expiresUtc: request.expiresUtc ?? backend.now() });
  await saveOpsNotice(backend, notice);
  return notice;
}
