import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLOUR_TONES } from '@/briefing/level-looks';
import { AppText } from '@/components/app-text';
import type { Notice } from '@/core/aviation/notices/notice-schema';
import { BRAKING_WORDS, runwayCodeColour, runwayCodesOf } from '@/core/aviation/notices/runway-codes';
import { WASH_CLASSES } from '@/theme/tones';

const THIRDS = ['First third', 'Middle third', 'Last third'];

export function RunwayThirds({ notice }: { notice: Notice }): ReactNode {
  return runwayCodesOf(notice).map(({ runway, codes }, position) => (
    <View key={position} className="gap-1">
      <AppText variant="label">Runway {runway}, by thirds from its threshold</AppText>
      <View className="flex-row gap-0.5 overflow-hidden rounded-input">
        {THIRDS.map((third, index) => (
          <Third key={third} third={third} code={codes[index] ?? null} />
        ))}
      </View>
    </View>
  ));
}

function Third({ third, code }: { third: string; code: number | null }): ReactNode {
  const tone = code === null ? 'quiet' : COLOUR_TONES[runwayCodeColour(code)];
  const braking = code === null ? 'Not reported' : BRAKING_WORDS[code];

  return (
    <View
      accessible
      aria-label={`${third}, ${code ?? 'no code'}, ${braking}`}
      className={`flex-1 items-center px-1 py-1.5 ${WASH_CLASSES[tone]}`}
    >
      <AppText variant="figureTitle" tone={tone}>
        {code ?? 'NR'}
      </AppText>
      <AppText variant="caption" tone={tone} className="text-center">
        {braking}
      </AppText>
    </View>
  );
}
