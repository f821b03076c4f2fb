import { countBy, groupBy, sumBy, uniq, uniqBy } from 'es-toolkit';

import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';

// Many times the reports of the whole world
export const MAX_RECORDS = 100_000;

// One entry of a download. Only its raw message is used, never the provider's decoded values.
export type DownloadRecord = {
  text: string;
  // When it was observed or issued. It gives the month and year that the message leaves out.
  time?: string | number | null;
};

// Which part of a paged answer a file is. `start` and `size` count records, of `total` in all pages.
export type Page = { start: number; size: number; total: number };

export type Download = { records: DownloadRecord[]; page?: Page };

// NOAA leaves the keyword off some forecasts.
export function asForecast(text: string): string {
  return /\bTAF\b/i.test(text) ? text : `TAF ${text}`;
}

// NOAA's CSV and XML have the same names for their fields.
export function noaaRecord(fields: Partial<Record<string, string>>): DownloadRecord {
  const {
    raw_text: text = '',
    observation_time: observed,
    issue_time: issued,
    valid_time_from: start,
  } = fields;
  const isForecast = text !== '' && 'station_id' in fields && 'issue_time' in fields;
  return { text: isForecast ? asForecast(text) : text, time: observed || issued || start };
}

// Pages of one answer state the same total. Two answers may too, and then each page comes twice.
export function hasEveryPage(pages: Page[]): boolean {
  return Object.values(groupBy(pages, ({ total }) => total)).every((answer) => {
    const copies = Object.values(countBy(answer, ({ start }) => start));
    const distinct = uniqBy(answer, ({ start }) => start);
    return uniq(copies).length === 1 && sumBy(distinct, ({ size }) => size) === answer[0]?.total;
  });
}

export function checkRecordCount(count: number): void {
  if (count > MAX_RECORDS)
    throw new Refusal(`The file is over the limit of ${formatFigure(MAX_RECORDS)} records.`);
}
