import type { PartItem } from '@/core/api/part-pages';
import type { PartName } from '@/core/aviation/briefing/parts';
import { idSchema } from '@/core/aviation/codes';
import { flightIdsOf, type Flight } from '@/core/records/flight/flight-record';

import type { Backend } from '../backend/backend';
import { hasJson, readJson, saveJson } from '../backend/json-files';

// Every version of a part that a phone was given is kept. The next update sends only what differs from it, and
// a sign-off needs only to name it.

function fileName(flightId: string | null, name: PartName, version: string): string {
  return `served/${name === 'opsNotices' || name === 'minima' ? 'company' : `flights/${flightId}`}/${name}-${version}`;
}

export async function keepServed(
  { files }: Backend,
  flightId: string | null,
  name: PartName,
  version: string,
  items: unknown[],
): Promise<void> {
  const file = fileName(flightId, name, version);
  if (!(await hasJson(files, file))) await saveJson(files, file, items);
}

// Null for a version that was never served for this flight, or only in format 1
export async function servedItems<Name extends PartName>(
  { files }: Backend,
  flight: Flight,
  name: Name,
  version: string,
): Promise<PartItem<Name>[] | null> {
  if (!idSchema.safeParse(version).success) return null;
  for (const flightId of flightIdsOf(flight)) {
    const items = await readJson<PartItem<Name>[]>(files, fileName(flightId, name, version));
    if (items) return items;
  }
  return null;
}
