import type { Stroke } from '@/scratch-pad/drawing';

export type StrokeHistory = {
  strokes: Stroke[];
  // What each Clear took away, oldest first, so that Undo can bring it back
  cleared: Stroke[][];
};

export function withStroke({ strokes, cleared }: StrokeHistory, stroke: Stroke): StrokeHistory {
  return { strokes: [...strokes, stroke], cleared };
}

export function afterClear({ strokes, cleared }: StrokeHistory): StrokeHistory {
  return { strokes: [], cleared: [...cleared, strokes] };
}

export function canUndo({ strokes, cleared }: StrokeHistory): boolean {
  return strokes.length > 0 || cleared.length > 0;
}

export function afterUndo({ strokes, cleared }: StrokeHistory): StrokeHistory {
  if (strokes.length > 0) return { strokes: strokes.slice(0, -1), cleared };
  return { strokes: cleared.at(-1) ?? [], cleared: cleared.slice(0, -1) };
}
