import { memoize } from 'es-toolkit';

import type { ChartDoc, ChartFormat } from '@/core/aviation/briefing/briefing-schema';
import type { ChartFiles } from '@/services/types';

import { openKeptMap } from './kept-map';

const MEDIA_TYPES: Record<ChartFormat, string> = {
  png: 'image/png',
  jpeg: 'image/jpeg',
  gif: 'image/gif',
  pdf: 'application/pdf',
  txt: 'text/plain',
};

const addressOf = memoize((file: Blob) => URL.createObjectURL(file));

function keyOf(chart: ChartDoc): string {
  return `${chart.flightId}/${chart.id}/${chart.version}`;
}

export async function browserChartFiles(): Promise<ChartFiles> {
  const files = await openKeptMap<Blob>('charts');

  return {
    has: (chart) => files.get(keyOf(chart))?.size === chart.sizeBytes,
    save: async (chart, bytes) =>
      files.set(keyOf(chart), new Blob([bytes.slice()], { type: MEDIA_TYPES[chart.format] })),
    read: async (chart) => {
      const file = files.get(keyOf(chart));
      if (!file) throw new Error(`${chart.title} is not stored`);
      return new Uint8Array(await file.arrayBuffer());
    },
    // As on a phone, a file that is missing has an address that opens nothing.
    uriOf: (chart) => addressOf(files.get(keyOf(chart)) ?? new Blob()),
    keepOnly: (flightId, charts) => {
      const wanted = charts.map(keyOf);
      files
        .keysUnder(`${flightId}/`)
        .filter((key) => !wanted.includes(key))
        .forEach(files.remove);
    },
    clear: () => files.keysUnder('').forEach(files.remove),
  };
}
