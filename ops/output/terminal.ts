import Table from 'cli-table3';
import { chunk, compact } from 'es-toolkit';

import { BLANK } from '@/core/aviation/figures';

// Control codes can drive a terminal, and direction marks can make one figure read as another.
const UNSAFE_CHARACTERS = /(?!\n)[\p{Cc}\p{Bidi_Control}]/gu;

// The table library's layout time grows with the square of the rows, so a long table is drawn in pieces.
const ROWS_PER_TABLE = 50;

export type Cell = string | number | null;

export function printable(text: string): string {
  return text.replace(/\r+\n/g, '\n').replace(/\t/g, ' ').replace(UNSAFE_CHARACTERS, '\uFFFD');
}

export function printText(text: string): void {
  if (text) console.log(printable(text));
}

// JSON.stringify escapes only some of the unsafe characters.
export function printJson(value: unknown): void {
  const escape = (character: string): string => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  console.log(JSON.stringify(value).replace(UNSAFE_CHARACTERS, escape));
}

export function printFailure(message: string): void {
  console.error(printable(message));
  process.exitCode = 1;
}

export function table(head: string[], rows: Cell[][]): string {
  const hasTallRows = rows.flat().some((cell) => String(cell).includes('\n'));
  return chunk(rows, ROWS_PER_TABLE)
    .map((piece) => {
      const drawn = new Table({ head, style: { head: [], border: [], compact: !hasTallRows } });
      drawn.push(...piece.map((row) => row.map((cell) => printable(String(cell ?? BLANK)))));
      return drawn.toString();
    })
    .join('\n');
}

// One cell with a line for each value
export function stacked(...values: Cell[]): string {
  return values.map((value) => value ?? BLANK).join('\n') || BLANK;
}

// Leaves out the lines that don't apply.
export function lines(...parts: (string | false | null)[]): string {
  return compact(parts).join('\n');
}

// ('Skipped', ['a', 'b']) -> "Skipped: a\nSkipped: b"
export function labelled(label: string, texts: string[]): string {
  return texts.map((text) => `${label}: ${text}`).join('\n');
}

// For text that a pilot typed, whose next line could pass for one of ours
export function oneLine(text: string): string {
  return text.replace(/\s*[\n\r\u2028\u2029]\s*/g, ' / ');
}
