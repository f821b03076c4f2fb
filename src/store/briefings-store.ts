import { mapValues, union } from 'es-toolkit';
import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

import type { KnownParts } from '@/core/api/crew-calls';
import { chartDocSchema, type Briefing, type ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { noticeSchema, sigmetSchema, type Notice, type Sigmet } from '@/core/aviation/notices/notice-schema';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { weatherReportSchema, type WeatherReport } from '@/core/aviation/weather/weather-schema';
import { NEVER_UPDATED, updateStatusSchema, type UpdateStatus } from '@/store/briefing-status';
import { createPartTable, knownVersions, type PartTable, type StoredPart } from '@/store/part-store';
import { createTable, type Table } from '@/store/saved-stores';
import type { Storage } from '@/store/storage';

// The briefing as it was before the updates that last changed it.
const earlierSnapshotSchema = z.object({ itemsJson: z.string(), isSeen: z.boolean() });
export type EarlierSnapshot = z.infer<typeof earlierSnapshotSchema>;

// The briefing as the pilot signed it
const signedSnapshotSchema = z.object({ signOffId: z.string(), itemsJson: z.string() });

// Each table is by flight.
export type BriefingsStore = {
  parts: {
    weather: PartTable<WeatherReport>;
    notices: PartTable<Notice>;
    area: PartTable<Notice>;
    sigmets: PartTable<Sigmet>;
    charts: PartTable<ChartDoc>;
  };
  earlier: Table<EarlierSnapshot>;
  signed: Table<z.infer<typeof signedSnapshotSchema>>;
  updates: Table<UpdateStatus>;
  briefingOf: (revision: PlanRevision) => Briefing;
  known: (flightId: string) => KnownParts;
  statusOf: (flightId: string) => UpdateStatus;
  changeStatus: (flightId: string, change: Partial<UpdateStatus>) => void;
  copy: (fromId: string, toId: string) => void;
  remove: (flightId: string) => void;
};

// Gives every screen the same object until a part or the revision changes.
export const assembleBriefing = weakMapMemoize(
  (
    revision: PlanRevision,
    weather: StoredPart<WeatherReport> | null,
    notices: StoredPart<Notice> | null,
    area: StoredPart<Notice> | null,
    sigmets: StoredPart<Sigmet> | null,
    charts: StoredPart<ChartDoc> | null,
  ): Briefing => {
    // The ground knows FIRs that the plan leaves out.
    const covered = [area, sigmets].flatMap((part) => part?.coverage ?? []).map(({ place }) => place);
    return {
      airfields: revision.airfields,
      firs: union(covered, revision.firs),
      weather: weather?.items ?? [],
      notices: [notices, area].flatMap((part) => part?.items ?? []),
      sigmets: sigmets?.items ?? [],
      charts: charts?.items ?? [],
      coverage: [weather, notices, area, sigmets].flatMap((part) => part?.coverage ?? []),
    };
  },
);

export function createBriefingsStore(storage: Storage): BriefingsStore {
  const parts = {
    weather: createPartTable(storage, 'briefings', 'weather', weatherReportSchema),
    notices: createPartTable(storage, 'briefings', 'notices', noticeSchema),
    area: createPartTable(storage, 'briefings', 'area', noticeSchema),
    sigmets: createPartTable(storage, 'briefings', 'sigmets', sigmetSchema),
    charts: createPartTable(storage, 'briefings', 'charts', chartDocSchema),
  };
  const earlier = createTable(storage, 'briefings', 'earlier', earlierSnapshotSchema);
  const signed = createTable(storage, 'briefings', 'signed', signedSnapshotSchema);
  const updates = createTable(storage, 'status', 'update', updateStatusSchema);
  const tables = [...Object.values(parts), earlier, signed, updates] as Pick<
    Table<unknown>,
    'get' | 'save' | 'remove'
  >[];
  const statusOf = (flightId: string): UpdateStatus => updates.get(flightId) ?? NEVER_UPDATED;

  function briefingOf(revision: PlanRevision): Briefing {
    const { weather, notices, area, sigmets, charts } = parts;
    const id = revision.flightId;
    return assembleBriefing(
      revision,
      weather.get(id),
      notices.get(id),
      area.get(id),
      sigmets.get(id),
      charts.get(id),
    );
  }

  return {
    parts,
    earlier,
    signed,
    updates,
    briefingOf,
    known: (flightId) => knownVersions(mapValues(parts, (part) => part.get(flightId))),
    statusOf,
    changeStatus: (flightId, change) => updates.save(flightId, { ...statusOf(flightId), ...change }),
    copy(fromId, toId) {
      for (const table of tables) {
        const row = table.get(fromId);
        if (row) table.save(toId, row);
      }
    },
    remove: (flightId) => tables.forEach((table) => table.remove(flightId)),
  };
}
