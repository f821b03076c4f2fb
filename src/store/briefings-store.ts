import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import type { KnownParts } from '@/core/api/crew-calls';
import { chartDocSchema, type Briefing, type ChartDoc } from '@/core/aviation/briefing/briefing-schema';
import { noticeSchema, sigmetSchema, type Notice, type Sigmet } from '@/core/aviation/notices/notice-schema';
import type { PlanRevision } from '@/core/aviation/plan/plan-schema';
import { weatherReportSchema, type WeatherReport } from '@/core/aviation/weather/weather-schema';
import { NEVER_UPDATED, updateStatusSchema, type UpdateStatus } from '@/store/briefing-status';
import { createDerived } from '@/store/derived';
import { createPartStore, knownVersions, type PartStore } from '@/store/part-store';
import { createRecords, type Records } from '@/store/records';
import type { Storage } from '@/store/storage';
import { watchAll, type Watchable } from '@/store/watchable';

// The briefing as it was before the updates that last changed it.
const earlierSnapshotSchema = z.object({ itemsJson: z.string(), isSeen: z.boolean() });
export type EarlierSnapshot = z.infer<typeof earlierSnapshotSchema>;

export type BriefingsStore = {
  changes: Watchable;
  parts: {
    weather: PartStore<WeatherReport>;
    notices: PartStore<Notice>;
    area: PartStore<Notice>;
    sigmets: PartStore<Sigmet>;
    charts: PartStore<ChartDoc>;
  };
  earlier: Records<EarlierSnapshot>;
  // Gives the same object until a part or the revision changes.
  briefingOf: (revision: PlanRevision) => Briefing;
  known: (flightId: string) => KnownParts;
  statusOf: (flightId: string) => UpdateStatus;
  changeStatus: (flightId: string, change: Partial<UpdateStatus>) => void;
  flightIds: () => string[];
  remove: (flightId: string) => void;
};

export function createBriefingsStore(storage: Storage): BriefingsStore {
  const parts = {
    weather: createPartStore(storage, 'briefings', 'weather', weatherReportSchema),
    notices: createPartStore(storage, 'briefings', 'notices', noticeSchema),
    area: createPartStore(storage, 'briefings', 'area', noticeSchema),
    sigmets: createPartStore(storage, 'briefings', 'sigmets', sigmetSchema),
    charts: createPartStore(storage, 'briefings', 'charts', chartDocSchema),
  };
  const earlier = createRecords(storage, 'briefings', 'earlier', earlierSnapshotSchema);
  const statuses = createRecords(storage, 'status', 'update', updateStatusSchema);
  const everyRecord = [...Object.values(parts), earlier, statuses];
  const derive = createDerived<Briefing>();
  const statusOf = (flightId: string): UpdateStatus => statuses.read(flightId) ?? NEVER_UPDATED;

  function briefingOf(revision: PlanRevision): Briefing {
    const { flightId, airfields } = revision;
    const weather = parts.weather.read(flightId);
    const notices = parts.notices.read(flightId);
    const area = parts.area.read(flightId);
    const sigmets = parts.sigmets.read(flightId);
    const charts = parts.charts.read(flightId);
    return derive(flightId, [revision, weather, notices, area, sigmets, charts], () => {
      // The ground knows FIRs that the plan leaves out.
      const covered = [area, sigmets].flatMap((part) => part?.coverage ?? []).map(({ place }) => place);
      return {
        airfields,
        firs: [...new Set([...covered, ...revision.firs])],
        weather: weather?.items ?? [],
        notices: [notices, area].flatMap((part) => part?.items ?? []),
        sigmets: sigmets?.items ?? [],
        charts: charts?.items ?? [],
        coverage: [weather, notices, area, sigmets].flatMap((part) => part?.coverage ?? []),
      };
    });
  }

  return {
    changes: watchAll(everyRecord.map(({ changes }) => changes)),
    parts,
    earlier,
    briefingOf,
    known: (flightId) => knownVersions(mapValues(parts, (part) => part.read(flightId))),
    statusOf,
    changeStatus: (flightId, change) => statuses.write(flightId, { ...statusOf(flightId), ...change }),
    flightIds: statuses.ids,
    remove: (flightId) => everyRecord.forEach((records) => records.remove(flightId)),
  };
}
