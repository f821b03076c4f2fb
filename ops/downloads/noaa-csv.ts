import { CsvError, parse } from 'csv-parse/sync';
import { snakeCase } from 'es-toolkit';

import { Refusal } from '@/core/aviation/refusal';

import { MAX_RECORDS, noaaRecord, type Download } from './download';

// Older files have a few lines about the request above it.
const HEADER_ROW = /^(?:[\w" ]*[,;\t])*[" ]*raw[_ ]text[" ]*(?:[,;\t].*)?$/im;
const OPENING_CHARACTERS = 20_000;

// Null for any other text.
export function readNoaaCsv(text: string): Download | null {
  const header = HEADER_ROW.exec(text.slice(0, OPENING_CHARACTERS));
  if (!header) return null;
  try {
    const rows = parse<Record<string, string>>(text.slice(header.index), {
      columns: (names: string[]) => names.map((name) => snakeCase(name)),
      delimiter: /[,;\t]/.exec(header[0])?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      // A forecast's row is as long as its groups need.
      relax_column_count: true,
      skip_records_with_empty_values: true,
      trim: true,
      to: MAX_RECORDS + 1,
    });
    const lastRow = rows.at(-1);
    if (lastRow && /station[_ ]id/i.test(header[0]) && lastRow.station_id === undefined)
      throw new Refusal('The CSV is cut short.');
    return { records: rows.map(noaaRecord) };
  } catch (error) {
    throw error instanceof CsvError
      ? new Refusal(`The CSV is damaged or cut short: ${error.message}`)
      : error;
  }
}
