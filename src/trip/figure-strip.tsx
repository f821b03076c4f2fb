import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';

// `subject` tells a screen reader whose figures they are, where a page has several strips.
export function FigureStrip({
  figures,
  subject,
}: {
  figures: Record<string, string>;
  subject?: string;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-3">
      {Object.entries(figures).map(([label, value]) => (
        <View key={label} accessible aria-label={compact([subject, label, value]).join(', ')}>
          <AppText variant="caption" tone="quiet">
            {label}
          </AppText>
          <AppText variant="figure">{value}</AppText>
        </View>
      ))}
    </View>
  );
}
