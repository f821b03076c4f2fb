import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { inkBounds, readDrawing } from '@/scratch-pad/drawing';
import { Ink } from '@/scratch-pad/ink';

const HEIGHT = 150;

export function DrawingPreview({ strokesJson }: { strokesJson: string }): ReactNode {
  const drawing = readDrawing(strokesJson);
  if (!drawing) return <AppText tone="quiet">This drawing is damaged.</AppText>;

  const { x, y, width, height } = inkBounds(drawing.strokes);
  return (
    <Svg width="100%" height={HEIGHT} viewBox={`${x} ${y} ${width} ${height}`}>
      <Ink strokes={drawing.strokes} />
    </Svg>
  );
}
