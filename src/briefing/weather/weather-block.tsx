import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { WeatherChip } from '@/components/weather-chip';
import type { Judgement } from '@/core/aviation/weather/judgement';
import { describeOwnMinima } from '@/core/review/review-wording';

type WeatherBlockProps = {
  title: string;
  judgement: Judgement & { label: string };
  // The report's own age, then its feed's
  ages: (string | null)[];
  // The raw report, or null when there is none
  children: ReactNode;
};

export function WeatherBlock({ title, judgement, ages, children }: WeatherBlockProps): ReactNode {
  const { ownMinima } = judgement;
  return (
    <View className="gap-2 border-t border-rule py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="label">{title}</AppText>
        <WeatherChip colour={judgement.colour} label={`${judgement.label} · ${judgement.reason}`} />
      </View>
      {ownMinima && (
        <Banner
          tone={ownMinima.are === 'lower' ? 'caution' : 'quiet'}
          icon="sliders"
          message={upperFirst(describeOwnMinima(ownMinima))}
        />
      )}
      {children}
      {children && (
        <AppText variant="caption" tone="quiet">
          {ages.filter(Boolean).join(' · ')}
        </AppText>
      )}
    </View>
  );
}
