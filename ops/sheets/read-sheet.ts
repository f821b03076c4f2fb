import { CsvError, parse } from 'csv-parse/sync';
import { attempt, intersection, isEqual, mapValues, maxBy } from 'es-toolkit';

import { MAX_SHEET_ROWS } from '@/core/api/ops-requests';
import { formatFigure } from '@/core/aviation/figures';
import { Refusal } from '@/core/aviation/refusal';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_LINES_ABOVE_HEADER = 50;

// By column, its headings in lower case without spaces or signs. Messages use the first.
type Headings<Column extends string> = Record<Column, string[]>;

// A column that the file lacks is blank.
export type SheetRow<Column extends string> = Record<Column, string> & { line: number };

type Line = { line: number; cells: string[] };

export const EMAIL_HEADINGS = ['email', 'emailaddress', 'mail'];
export const ROLE_HEADINGS = ['role', 'crewrole', 'position', 'rank'];

export function withoutSigns(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, '');
}

function linesOf(text: string, delimiter: string): Line[] {
  const lines: Line[] = [];
  parse(text, {
    delimiter,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    trim: true,
    on_record: (cells: string[], context) => {
      lines.push({ line: context.lines, cells: cells.map((cell) => cell.replace(/\s+/g, ' ').trim()) });
      if (lines.length > MAX_SHEET_ROWS)
        throw new Refusal(`A file can have at most ${formatFigure(MAX_SHEET_ROWS)} rows.`);
      return null;
    },
  });
  return lines;
}

// The line and the delimiter that give most of the columns
function findHeader(lines: string[], known: string[]): { line: number; delimiter: string; names: string[] } {
  const candidates = lines.slice(0, MAX_LINES_ABOVE_HEADER).flatMap((text, index) =>
    DELIMITERS.map((delimiter) => {
      const [, parsed] = attempt(() => linesOf(text, delimiter));
      return { line: index + 1, delimiter, names: parsed?.[0]?.cells.map(withoutSigns) ?? [] };
    }),
  );
  const best = maxBy(candidates, ({ names }) => intersection(known, names).length);
  return best ?? { line: 0, delimiter: ',', names: [] };
}

// Reads a CSV as spreadsheets save it, with a title above the header or without.
export function readSheet<Column extends string>(
  text: string,
  headings: Headings<Column>,
  required: NoInfer<Column>[],
): SheetRow<Column>[] {
  const lines = text.split('\n');
  const header = findHeader(lines, Object.values<string[]>(headings).flat());
  const positions = mapValues(headings, (names) =>
    header.names.indexOf(intersection(names, header.names)[0] ?? '?'),
  );
  const missing = required.filter((column) => positions[column] < 0).map((column) => headings[column][0]);
  if (missing.length > 0) throw new Refusal(`The file has no column headed ${missing.join(', ')}.`);
  try {
    const rows = linesOf(lines.slice(header.line).join('\n'), header.delimiter)
      // A printed export repeats its header on each page.
      .filter(({ cells }) => !isEqual(cells.map(withoutSigns), header.names));
    if (rows.length === 0) throw new Refusal('The file has no rows under its header.');
    return rows.map(({ line, cells }) => ({
      ...mapValues(positions, (position) => cells[position] ?? ''),
      line: header.line + line,
    }));
  } catch (error) {
    throw error instanceof CsvError ? new Refusal(`The CSV is damaged or cut short (${error.code}).`) : error;
  }
}
