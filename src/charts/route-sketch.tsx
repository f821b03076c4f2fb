import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Measured } from '@/components/measured';
import { formatCount } from '@/core/aviation/figures';
import type { Waypoint } from '@/core/aviation/plan/plan-schema';
import type { Point, Size } from '@/core/aviation/route/geometry';
import { sketchRoute, withPositions, type SketchedWaypoint } from '@/core/aviation/route/sketch';
import { FONT_FAMILIES } from '@/theme/font-families';
import { useColours } from '@/theme/scheme';

// Centres a line of capitals on its box. Baseline alignment differs between the two systems.
const BASELINE_DROP = 0.35;

function lineThrough(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function SketchPicture({ waypoints, size }: { waypoints: SketchedWaypoint[]; size: Size }): ReactNode {
  const colours = useColours();
  const sketch = sketchRoute(waypoints, size);
  if (!sketch) return null;

  const { grid, fixes, start, finish, labels } = sketch;
  const gridPath = grid.flatMap(({ segments }) => segments.map(lineThrough)).join('');
  // One path of very short lines with round ends draws 2,000 dots as cheaply as 20.
  const dotsPath = fixes.map((fix) => `${lineThrough([fix])}h0.1`).join('');

  return (
    <Svg {...size}>
      <Path d={gridPath} fill="none" stroke={colours.outline} strokeOpacity={0.35} strokeWidth={0.75} />
      {/* The grid stops short of each label. */}
      {labels.map(({ x, y, width, height }) => (
        <Rect key={`${x} ${y}`} x={x} y={y} width={width} height={height} fill={colours.well} />
      ))}
      <Path
        d={lineThrough(fixes)}
        fill="none"
        stroke={colours.action}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d={dotsPath} fill="none" stroke={colours.action} strokeWidth={5} strokeLinecap="round" />
      <Circle cx={start.x} cy={start.y} r={5} fill={colours.card} stroke={colours.action} strokeWidth={2} />
      <Circle cx={finish.x} cy={finish.y} r={6} fill={colours.action} />
      {labels.map(({ x, y, width, height, kind, text, fontSize }) => (
        <Text
          key={`${x} ${y}`}
          x={x + width / 2}
          y={y + height / 2 + fontSize * BASELINE_DROP}
          textAnchor="middle"
          fontFamily={kind === 'end' ? FONT_FAMILIES.figure : FONT_FAMILIES.mono}
          fontSize={fontSize}
          fill={{ end: colours.plain, waypoint: colours.action, grid: colours.quiet }[kind]}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}

export function RouteSketch({ waypoints }: { waypoints: readonly Waypoint[] }): ReactNode {
  const placed = withPositions(waypoints);
  const unplacedCount = waypoints.length - placed.length;
  if (placed.length < 2) {
    return <Banner tone="quiet" icon="map" message="The plan gives too few positions to sketch the route." />;
  }

  return (
    <View className="gap-2">
      <Measured
        accessible
        role="img"
        aria-label={`Route sketch from ${placed[0]?.ident} to ${placed.at(-1)?.ident}`}
        className="h-[220px] overflow-hidden rounded-button bg-well"
      >
        {(size) => <SketchPicture waypoints={placed} size={size} />}
      </Measured>
      {unplacedCount > 0 && (
        <AppText variant="caption" tone="quiet">
          Not drawn: {formatCount(unplacedCount, 'waypoint')} with no position
        </AppText>
      )}
    </View>
  );
}
