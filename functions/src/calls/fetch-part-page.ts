import { takeWhile } from 'es-toolkit';
import { HttpsError } from 'firebase-functions/https';

import { partPageRequestSchema, piecesOf, type PiecesPage } from '@/core/api/part-pages';

import { callableFor, readRequest, type Callable } from '../backend/access';
import type { Backend } from '../backend/backend';
import { servedItems } from '../briefing/served-parts';
import { assignedFlight } from '../flights/flight-store';

// Compressed, about six seconds at 64 kbit/s
const PAGE_CHARACTERS = 240_000;

export function fetchPartPage(backend: Backend): Callable {
  return callableFor(backend, { roles: ['crew'] }, async (data, pilotId): Promise<PiecesPage> => {
    const { flightId, name, version, baseVersion, offset } = readRequest(partPageRequestSchema, data);
    const flight = await assignedFlight(backend.db, flightId, pilotId);
    const [items, base] = await Promise.all([
      servedItems(backend, flight, name, version),
      baseVersion === null ? null : servedItems(backend, flight, name, baseVersion),
    ]);
    if (!items) throw new HttpsError('not-found', 'The ground has no such version of the briefing.');

    const rest = piecesOf(items, base ?? []).slice(offset);
    let characters = 0;
    const pieces = takeWhile(
      rest,
      (piece) => (characters += JSON.stringify(piece).length) <= PAGE_CHARACTERS,
    );
    return { pieces, baseVersion: base && baseVersion, hasMore: pieces.length < rest.length };
  });
}
