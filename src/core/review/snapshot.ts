import { millisecondsInMinute } from 'date-fns/constants';
import { attempt } from 'es-toolkit';
import { z } from 'zod';

import { weatherReportSchema, type WeatherReport } from '@/core/aviation/weather/weather-schema';
import {
  CHANGE_LEVELS,
  itemKindSchema,
  snapshotItems,
  type Published,
  type SnapshotItem,
} from '@/core/review/snapshot-items';

// Reports are kept whole, so that the old and the new can be judged by the same minima and times.
type Snapshot = { weather: WeatherReport[]; items: SnapshotItem[] };

// Rows and not objects, and ends in minutes, because thousands of them must fit in one sign-off.
const rowSchema = z.tuple([
  z.string(),
  z.string(),
  z.number(),
  z.string(),
  z.uint32().nullable(),
  z.string(),
]);
const storedSchema = z.object({
  weather: z.array(weatherReportSchema),
  groups: z.array(z.object({ kind: itemKindSchema, place: z.string(), rows: z.array(rowSchema) })),
});
type Stored = z.infer<typeof storedSchema>;

// What a briefing holds, as text to compare with a later one.
export function snapshotOf(data: Published): string {
  const groups = new Map<string, Stored['groups'][number]>();
  for (const { kind, place, id, version, level, label, endUtc, lineage } of snapshotItems(data)) {
    const group = groups.get(kind + place) ?? { kind, place, rows: [] };
    groups.set(kind + place, group);
    const end = endUtc === null ? null : Math.floor(Date.parse(endUtc) / millisecondsInMinute);
    group.rows.push([id, version, CHANGE_LEVELS.indexOf(level), label, end, lineage]);
  }
  return JSON.stringify({ weather: data.briefing.weather, groups: [...groups.values()] } satisfies Stored);
}

// Text that is not a snapshot counts as an empty one, so everything shows as new and nothing as unchanged.
export function readSnapshot(json: string): Snapshot {
  const [, stored] = attempt(() => storedSchema.parse(JSON.parse(json)));
  const items = (stored?.groups ?? []).flatMap(({ kind, place, rows }) =>
    rows.map(([id, version, level, label, end, lineage]): SnapshotItem => ({
      kind,
      place,
      id,
      version,
      level: CHANGE_LEVELS[level] ?? 'info',
      label,
      endUtc: end === null ? null : new Date(end * millisecondsInMinute).toISOString(),
      lineage,
    })),
  );
  return { weather: stored?.weather ?? [], items };
}
