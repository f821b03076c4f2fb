import { useEffect, useEffectEvent, useState } from 'react';

import { writeDrawing, type Drawing, type Stroke } from '@/scratch-pad/drawing';
import { afterClear, afterUndo, withStroke, type StrokeHistory } from '@/scratch-pad/stroke-history';

type DrawingInProgress = {
  history: StrokeHistory;
  // Null until the first stroke fixes the shape of a new sheet
  sheetHeight: number | null;
  // Empty for a blank sheet
  strokesJson: string;
  addStroke: (stroke: Stroke, sheetHeight: number) => void;
  undo: () => void;
  clear: () => void;
};

export function useDrawing(
  opened: Drawing | null,
  onChange: (strokesJson: string) => void,
): DrawingInProgress {
  const [history, setHistory] = useState<StrokeHistory>({ strokes: opened?.strokes ?? [], cleared: [] });
  const [sheetHeight, setSheetHeight] = useState(opened?.height ?? null);
  const { strokes } = history;
  const strokesJson = sheetHeight && strokes.length > 0 ? writeDrawing({ height: sheetHeight, strokes }) : '';

  const announceChange = useEffectEvent(onChange);
  useEffect(() => announceChange(strokesJson), [strokesJson]);

  return {
    history,
    sheetHeight,
    strokesJson,
    addStroke: (stroke, height) => {
      setSheetHeight(height);
      // Two quick strokes can arrive between renders.
      setHistory((current) => withStroke(current, stroke));
    },
    undo: () => setHistory(afterUndo),
    clear: () => setHistory(afterClear),
  };
}
