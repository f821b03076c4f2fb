import { joinPieces, type PartItem, type Piece } from '@/core/api/part-pages';
import type { PartName } from '@/core/aviation/briefing/parts';
import type { StoredPart } from '@/store/part-store';
import type { SyncContext } from '@/sync/sync-context';

// One version of a part, a page at a time. Only what `base` lacks crosses the link.
export async function fetchItems<Name extends PartName>(
  { api }: SyncContext,
  flightId: string,
  name: Name,
  version: string,
  base: StoredPart<unknown> | null,
): Promise<PartItem<Name>[]> {
  if (base?.versions.items === version) return base.items as PartItem<Name>[];
  const pieces: Piece[] = [];
  let page = { baseVersion: base?.versions.items ?? null, hasMore: true };
  while (page.hasMore) {
    const next = await api.fetchPartPage({
      flightId,
      name,
      version,
      baseVersion: page.baseVersion,
      offset: pieces.length,
    });
    pieces.push(...next.pieces);
    page = next;
  }
  return joinPieces(name, pieces, base?.items ?? []);
}
