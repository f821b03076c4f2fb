import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Judgement } from '@/aviation/weather/colour';
import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { WeatherChip } from '@/components/weather-chip';

type ReportBlockProps = {
  title: string;
  // Its age, or the hours that it is judged for
  when: string | null;
  judgement: Judgement & { label: string };
  children: ReactNode;
};

// A METAR or a TAF: what it is, its chip, and its raw text.
export function ReportBlock({ title, when, judgement, children }: ReportBlockProps): ReactNode {
  return (
    <View className="gap-2 border-t border-rule py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <AppText variant="label">{title}</AppText>
        <AppText variant="small" tone="quiet">
          {when}
        </AppText>
      </View>
      <WeatherChip colour={judgement.colour} label={`${judgement.label} · ${judgement.reason}`} />
      {judgement.isByLowerOverride && (
        <Banner
          tone="caution"
          icon="sliders"
          message="By your override. Company minima give a worse colour."
        />
      )}
      {children}
    </View>
  );
}
