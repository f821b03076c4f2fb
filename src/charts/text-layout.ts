import { clamp, dropWhile } from 'es-toolkit';

const TAB_COLUMNS = 8;

// Wider than any printed table. A longer line is prose, and is wrapped.
const MAX_COLUMNS = 160;

// A character of Geist Mono is 0.6 of its size wide. The rest keeps rounding from wrapping a full line.
const CHARACTER_WIDTH = 0.61;

export const TYPE_SIZES = { smallest: 6, legible: 11, usual: 14, largest: 36 };

type TextLayout = { lines: string[]; columns: number };

function expandTabs(line: string): string {
  return line
    .split('\t')
    .reduce((before, next) => before + ' '.repeat(TAB_COLUMNS - (before.length % TAB_COLUMNS)) + next);
}

export function layOutText(text: string): TextLayout {
  const lines = text.split(/\r*\n|[\r\f]/).map((line) => expandTabs(line).trimEnd());
  const longest = lines.reduce((most, { length }) => Math.max(most, length), 1);
  return { lines: dropWhile(lines, (line) => line === ''), columns: Math.min(longest, MAX_COLUMNS) };
}

export function widthOfColumns(columns: number, typeSize: number): number {
  return Math.ceil(columns * typeSize * CHARACTER_WIDTH);
}

// Small enough to show whole lines, unless that would be too small to read.
export function openingTypeSize(columns: number, width: number, fontScale: number): number {
  const fitting = Math.floor(width / columns / CHARACTER_WIDTH);
  return clamp(fitting, TYPE_SIZES.legible * fontScale, TYPE_SIZES.usual * fontScale);
}
