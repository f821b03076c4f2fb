import { sortBy } from 'es-toolkit';

import type { OpsRequest } from '@/core/api/ops-requests';
import type { Minima } from '@/core/aviation/weather/minima';

import type { Backend } from '../backend/backend';
import { companyReference, minimaFrom, opsNoticesFrom } from '../briefing/company-store';

export function setMinima(
  { db, now }: Backend,
  { icao, thresholds }: OpsRequest<'setMinima'>,
): Promise<Minima[]> {
  return db.runTransaction(async (transaction) => {
    const company = await transaction.get(companyReference(db));
    const others = minimaFrom(company).filter((existing) => existing.icao !== icao);
    const added: Minima[] = thresholds ? [{ ...thresholds, scope: 'company', icao }] : [];
    const entries = sortBy([...others, ...added], ['icao']);
    transaction.set(company.ref, { entries, opsNotices: await opsNoticesFrom(company, now()) });
    return entries;
  });
}
