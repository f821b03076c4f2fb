import { memo, type ReactNode } from 'react';
import { Path, type PathProps } from 'react-native-svg';

import type { Stroke, Tool } from '@/scratch-pad/drawing';
import { strokePath } from '@/scratch-pad/stroke-path';
import { useColours } from '@/theme/scheme';

const NIB_WIDTHS: Record<Tool, number> = { pen: 9, eraser: 80 };

// No colour is saved: the pen follows the theme's text, and the eraser paints in the colour of the sheet.
export function useNib(tool: Tool): PathProps {
  const colours = useColours();
  return {
    fill: 'none',
    stroke: tool === 'pen' ? colours.plain : colours.card,
    strokeWidth: NIB_WIDTHS[tool],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}

// Memoised, so a new stroke doesn't trace all the earlier ones again.
const StrokeLine = memo(function StrokeLine({ stroke }: { stroke: Stroke }): ReactNode {
  return <Path {...useNib(stroke.tool)} d={strokePath(stroke.points)} />;
});

export function Ink({ strokes }: { strokes: readonly Stroke[] }): ReactNode {
  return strokes.map((stroke, index) => <StrokeLine key={index} stroke={stroke} />);
}
