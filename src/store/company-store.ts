import { z } from 'zod';

import type { CrewUpdates, KnownParts } from '@/core/api/crew-calls';
import { opsNoticeSchema, type OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { partStatusSchema } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import { minimaSchema, type Minima } from '@/core/aviation/weather/minima';
import { NEVER_FETCHED, statusAfter } from '@/store/briefing-status';
import { createPartStore, knownVersions } from '@/store/part-store';
import type { Storage } from '@/store/storage';
import { createStoredValue } from '@/store/stored-value';
import { watchAll, type Watchable } from '@/store/watchable';

const COMPANY = 'company';
const NONE: never[] = [];

const companyStatusSchema = z.object({ opsNotices: partStatusSchema, minima: partStatusSchema });
type CompanyStatus = z.infer<typeof companyStatusSchema>;

// The two parts that are the same for every flight. They also come with the flight list.
export type CompanyStore = {
  changes: Watchable;
  opsNotices: () => OpsNotice[];
  minima: () => Minima[];
  status: () => CompanyStatus;
  known: () => KnownParts;
  accept: (answers: Pick<CrewUpdates, 'opsNotices' | 'minima'>, now: Instant) => void;
};

export function createCompanyStore(storage: Storage): CompanyStore {
  const opsNotices = createPartStore(storage, 'status', 'opsNotices', opsNoticeSchema);
  const minima = createPartStore(storage, 'status', 'minima', minimaSchema);
  const status = createStoredValue(storage, 'status', COMPANY, companyStatusSchema, {
    opsNotices: NEVER_FETCHED,
    minima: NEVER_FETCHED,
  });

  return {
    changes: watchAll([opsNotices.changes, minima.changes, status.changes]),
    opsNotices: () => opsNotices.read(COMPANY)?.items ?? NONE,
    minima: () => minima.read(COMPANY)?.items ?? NONE,
    status: status.get,
    known: () => knownVersions({ opsNotices: opsNotices.read(COMPANY), minima: minima.read(COMPANY) }),
    accept(answers, now) {
      const before = status.get();
      status.set({
        opsNotices: statusAfter(before.opsNotices, opsNotices.accept(COMPANY, answers.opsNotices), now),
        minima: statusAfter(before.minima, minima.accept(COMPANY, answers.minima), now),
      });
    },
  };
}
