import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLOUR_TONES } from '@/briefing/level-looks';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import type { Forecast } from '@/core/aviation/weather/forecast';
import { WASH_CLASSES, type Tone } from '@/theme/tones';
import { keepSignsOnLine } from '@/utils/line-breaks';

export function TafLines({ forecast }: { forecast: Forecast }): ReactNode {
  return (
    <View className="-mx-2 gap-1.5">
      {forecast.lines.map(({ text, isDeciding, isUnreadable }, position) => {
        if (isUnreadable)
          return <MarkedLine key={position} text={text} tone="caution" note="Could not be read" />;
        if (isDeciding) {
          return (
            <MarkedLine
              key={position}
              text={text}
              tone={COLOUR_TONES[forecast.colour]}
              note="Decides the colour"
            />
          );
        }
        return (
          <AppText key={position} variant="mono" className="px-2">
            {keepSignsOnLine(text)}
          </AppText>
        );
      })}
    </View>
  );
}

function MarkedLine({ text, tone, note }: { text: string; tone: Tone; note: string }): ReactNode {
  return (
    <View accessible aria-label={`${note}: ${text}`} className={`rounded-lg px-2 py-1 ${WASH_CLASSES[tone]}`}>
      <AppText variant="mono">{keepSignsOnLine(text)}</AppText>
      <View className="flex-row items-center gap-1">
        <Icon name="corner-left-up" tone={tone} size={12} />
        <AppText variant="caption" tone={tone}>
          {note}
        </AppText>
      </View>
    </View>
  );
}
