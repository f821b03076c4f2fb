import type { Stroke } from '@/aviation/notes/drawing';
import type { Box } from '@/aviation/route/geometry';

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
