import { sortBy } from 'es-toolkit';

import type { OpsRequest } from '@/core/api/ops-requests';
import type { Minima } from '@/core/aviation/weather/minima';

import type { Backend } from '../backend/backend';
import { minimaFrom, minimaReference } from '../briefing/minima-store';

export function setMinima({ db }: Backend, { icao, thresholds }: OpsRequest<'setMinima'>): Promise<Minima[]> {
  return db.runTransaction(async (transaction) => {
    const others = minimaFrom(await transaction.get(minimaReference(db))).filter(
      (existing) => existing.icao !== icao,
    );
    const added: Minima[] = thresholds ? [{ ...thresholds, scope: 'company', icao }] : [];
    const entries = sortBy([...others, ...added], ['icao']);
    transaction.set(minimaReference(db), { entries });
    return entries;
  });
}
