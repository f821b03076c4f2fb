import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Box, Size } from '@/core/aviation/route/geometry';
import { MAX_STROKES_CHARACTERS } from '@/core/records/entries/note-bodies';

// Strokes are measured on a sheet of this width and not in screen points, so they look the same anywhere.
export const SHEET_WIDTH = 1000;
const MAX_SHEET_HEIGHT = 3000;

const NEARLY_FULL_SHARE = 0.9;
const CHARACTERS_PER_POINT = `${SHEET_WIDTH},${MAX_SHEET_HEIGHT},`.length;
const CHARACTERS_PER_STROKE = '{"tool":"eraser","points":[]},'.length;

// One plain pass, because a schema for each number is slow on the 200,000 of a full drawing.
function isPointList(value: unknown): boolean {
  return Array.isArray(value) && value.length > 0 && value.length % 2 === 0 && value.every(Number.isInteger);
}

const strokeSchema = z.object({
  tool: z.enum(['pen', 'eraser']),
  // x, y, x, y… One pair alone is a dot.
  points: z.custom<number[]>(isPointList),
});
export type Stroke = z.infer<typeof strokeSchema>;
export type Tool = Stroke['tool'];

const drawingSchema = z.object({
  height: z.int().min(1).max(MAX_SHEET_HEIGHT),
  strokes: z.array(strokeSchema),
});
export type Drawing = z.infer<typeof drawingSchema>;

// The sheet takes the shape of the space that it is started in, and keeps it.
export function sheetHeightFor(space: Size): number {
  return Math.min(Math.floor((SHEET_WIDTH * space.height) / space.width), MAX_SHEET_HEIGHT);
}

export function writeDrawing({ height, strokes }: Drawing): string {
  return JSON.stringify({ height, strokes });
}

// Null when the text is not a drawing
export function readDrawing(strokesJson: string): Drawing | null {
  const [, drawing] = attempt(() => drawingSchema.parse(JSON.parse(strokesJson)));
  return drawing;
}

export function hasInk(strokes: readonly Stroke[]): boolean {
  return strokes.some(({ tool }) => tool === 'pen');
}

export type Room = {
  // How long the next stroke may be for the drawing still to be saved
  points: number;
  isNearlyFull: boolean;
};

export function roomIn(strokesJson: string): Room {
  const characters = MAX_STROKES_CHARACTERS - strokesJson.length - CHARACTERS_PER_STROKE;
  return {
    points: Math.max(Math.floor(characters / CHARACTERS_PER_POINT), 0),
    isNearlyFull: strokesJson.length >= MAX_STROKES_CHARACTERS * NEARLY_FULL_SHARE,
  };
}

// On the sheet. The least length keeps a lone dot from filling a preview.
const BORDER = 20;
const MIN_LENGTH = 400;

function stretchOf(values: number[]): { start: number; length: number } {
  const low = values.reduce((a, b) => Math.min(a, b), values[0] ?? 0);
  const high = values.reduce((a, b) => Math.max(a, b), low);
  const length = Math.max(high - low + 2 * BORDER, MIN_LENGTH);
  return { start: (low + high - length) / 2, length };
}

// The part of the sheet that the pen has touched
export function inkBounds(strokes: readonly Stroke[]): Box {
  const values = strokes.flatMap(({ tool, points }) => (tool === 'pen' ? points : []));
  const across = stretchOf(values.filter((_, index) => index % 2 === 0));
  const down = stretchOf(values.filter((_, index) => index % 2 === 1));
  return { x: across.start, y: down.start, width: across.length, height: down.length };
}
