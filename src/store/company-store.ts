import { z } from 'zod';

import type { CrewUpdates, KnownParts } from '@/core/api/crew-calls';
import { opsNoticeSchema, type OpsNotice } from '@/core/aviation/briefing/briefing-schema';
import { partStatusSchema } from '@/core/aviation/briefing/parts';
import type { Instant } from '@/core/aviation/time';
import { minimaSchema, type Minima } from '@/core/aviation/weather/minima';
import { NEVER_FETCHED, statusAfter } from '@/store/briefing-status';
import {
  acceptPart,
  createPartTable,
  knownVersions,
  type PartTable,
  type StoredPart,
} from '@/store/part-store';
import { createSavedValue, rowIn, type Rows, type SavedValue } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

// The id of the one row in each of the company's tables
const COMPANY = 'company';

const NONE: never[] = [];

const companyStatusSchema = z.object({ opsNotices: partStatusSchema, minima: partStatusSchema });

// The two parts that are the same for every flight. They also come with the flight list.
export type CompanyStore = {
  parts: { opsNotices: PartTable<OpsNotice>; minima: PartTable<Minima> };
  status: SavedValue<z.infer<typeof companyStatusSchema>>;
  opsNotices: () => OpsNotice[];
  minima: () => Minima[];
  known: () => KnownParts;
  accept: (answers: Pick<CrewUpdates, 'opsNotices' | 'minima'>, now: Instant) => void;
};

export function companyItems<Item>(rows: Rows<StoredPart<Item>>): Item[] {
  return rowIn(rows, COMPANY)?.items ?? NONE;
}

export function createCompanyStore(storage: Storage): CompanyStore {
  const opsNotices = createPartTable(storage, 'status', 'opsNotices', opsNoticeSchema);
  const minima = createPartTable(storage, 'status', 'minima', minimaSchema);
  const status = createSavedValue(storage, 'status', COMPANY, companyStatusSchema, {
    opsNotices: NEVER_FETCHED,
    minima: NEVER_FETCHED,
  });

  return {
    parts: { opsNotices, minima },
    status,
    opsNotices: () => companyItems(opsNotices.state.getState()),
    minima: () => companyItems(minima.state.getState()),
    known: () => knownVersions({ opsNotices: opsNotices.get(COMPANY), minima: minima.get(COMPANY) }),
    accept(answers, now) {
      const before = status.get();
      status.save({
        opsNotices: statusAfter(before.opsNotices, acceptPart(opsNotices, COMPANY, answers.opsNotices), now),
        minima: statusAfter(before.minima, acceptPart(minima, COMPANY, answers.minima), now),
      });
    },
  };
}
