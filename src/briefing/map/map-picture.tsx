import type { ReactNode } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { Size } from '@/core/aviation/route/geometry';
import type { MapInk, RouteMap } from '@/core/aviation/route/route-map';
import type { ColourName } from '@/theme/colours';
import { FONT_FAMILIES } from '@/theme/font-families';
import { useColours } from '@/theme/scheme';

const INKS: Record<MapInk, ColourName> = {
  land: 'raised',
  coast: 'outline',
  route: 'action',
  faint: 'quiet',
  strong: 'plain',
  caution: 'caution',
  warning: 'warning',
};

export function MapPicture({ map: { shapes, labels }, size }: { map: RouteMap; size: Size }): ReactNode {
  const colours = useColours();
  return (
    <Svg {...size}>
      {shapes.map(({ path, fill, fillOpacity, stroke, width, dashes }, layer) => (
        <Path
          key={layer}
          d={path}
          fill={fill ? colours[INKS[fill]] : 'none'}
          fillOpacity={fillOpacity}
          stroke={colours[INKS[stroke]]}
          strokeWidth={width}
          strokeDasharray={dashes}
          strokeLinejoin="round"
        />
      ))}
      {labels.map(({ anchor, kind, text, fontSize }, position) => (
        <Text
          key={position}
          {...anchor}
          textAnchor="middle"
          fontFamily={kind === 'airfield' ? FONT_FAMILIES.figure : FONT_FAMILIES.mono}
          fontSize={fontSize}
          fill={kind === 'waypoint' ? colours.action : colours.plain}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
}
