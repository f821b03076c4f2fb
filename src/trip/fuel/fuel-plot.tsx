import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import { useColours } from '@/theme/scheme';
import type { FuelProfile, PlotPoint } from '@/trip/fuel/fuel-profile';

// Keeps a dot at the edge whole
const INSET = 4;

type FuelPlotProps = { profile: FuelProfile; width: number; height: number };

// The sizes give its shape and the weight of its lines. It is drawn as wide as its parent.
export function FuelPlot({ profile, width, height }: FuelPlotProps): ReactNode {
  const colours = useColours();
  const latest = profile.actual.at(-1);

  function xOf(along: number): number {
    return INSET + along * (width - 2 * INSET);
  }

  function yOf(level: number): number {
    return height - INSET - level * (height - 2 * INSET);
  }

  function lineThrough(points: PlotPoint[]): string {
    return points.map(({ along, level }) => `${xOf(along).toFixed(1)},${yOf(level).toFixed(1)}`).join(' ');
  }

  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Line x1={0} x2={width} y1={yOf(0)} y2={yOf(0)} stroke={colours.rule} />
        {profile.limits.map(({ tone, level }) => (
          <Line key={tone} x1={0} x2={width} y1={yOf(level)} y2={yOf(level)} stroke={colours[tone]} />
        ))}
        <Polyline
          points={lineThrough(profile.planned)}
          fill="none"
          stroke={colours.quiet}
          strokeDasharray="3 3"
        />
        <Polyline
          points={lineThrough(profile.actual)}
          fill="none"
          stroke={colours.action}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {latest && <Circle cx={xOf(latest.along)} cy={yOf(latest.level)} r={3.5} fill={colours.action} />}
      </Svg>
    </View>
  );
}
