import type { Firestore } from 'firebase-admin/firestore';

import type { KnownParts, PartAnswer } from '@/core/api/crew-calls';
import { pagedPartSchema } from '@/core/api/part-pages';
import { PROTOCOL } from '@/core/api/protocol';
import type { Coverage, OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import type { PartName } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import type { Minima } from '@/core/aviation/weather/minima';

import { nullOnFailure, type Backend } from '../backend/backend';
import { jsonDigest } from '../backend/digest';
import { companyReference, minimaFrom, opsNoticesFrom } from './company-store';
import { keepServed } from './served-parts';

export type Part<Item> = { items: Item[]; coverage: Coverage[] };

export async function withoutCoverage<Item>(items: Promise<Item[]>): Promise<Part<Item>> {
  return { items: await items, coverage: [] };
}

// About half a second of a slow link, once compressed
const MAX_CHARACTERS_IN_ANSWER = 24_000;

// With the protocol in it, no version from before they were kept is taken for one that is.
export function versionOf(items: unknown[]): string {
  return jsonDigest([PROTOCOL, items]);
}

type PartRequest = { flightId?: string; known: KnownParts };

// Leaves out what the phone already has, and a long list that it can fetch in pages.
export async function answerPart<Item>(
  backend: Backend,
  { flightId, known }: PartRequest,
  name: PartName,
  part: Part<Item> | null,
): Promise<PartAnswer<Item>> {
  if (!part) return null;
  const versions = { items: versionOf(part.items), coverage: jsonDigest(part.coverage) };
  const coverage = versions.coverage === known[name]?.coverage ? null : part.coverage;
  if (versions.items === known[name]?.items) return { versions, coverage, items: null };

  // The pilot needs the briefing more than the ground needs its copy.
  const isKept =
    (await nullOnFailure(keepServed(backend, flightId ?? null, name, versions.items, part.items))) !== null;
  const isPaged =
    isKept &&
    pagedPartSchema.safeParse(name).success &&
    JSON.stringify(part.items).length > MAX_CHARACTERS_IN_ANSWER;
  return { versions, coverage, items: isPaged ? null : part.items };
}

export async function companyParts(
  db: Firestore,
  now: Instant,
): Promise<{ opsNotices: Part<OpsNotice> | null; minima: Part<Minima> | null }> {
  const company = companyReference(db).get();
  const [opsNotices, minima] = await Promise.all([
    nullOnFailure(withoutCoverage(company.then((stored) => opsNoticesFrom(stored, now)))),
    nullOnFailure(withoutCoverage(company.then(minimaFrom))),
  ]);
  return { opsNotices, minima };
}
