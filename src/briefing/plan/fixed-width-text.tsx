import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/app-text';

// Two or more lines in a row with a wide gap in each
const TYPED_TABLE = /((?:^.*\S {3,}\S.*$\n?){2,})/m;

// Prose wraps. A table that a dispatcher typed scrolls sideways, or its figures would fall under the wrong titles.
export function FixedWidthText({ text }: { text: string }): ReactNode {
  const runs = text.split(TYPED_TABLE).filter(Boolean);
  return (
    <View className="py-1">
      {runs.map((run, position) => {
        const lines = (
          <AppText variant="mono" selectable>
            {run.trimEnd()}
          </AppText>
        );
        return TYPED_TABLE.test(run) ? (
          <ScrollView
            key={position}
            horizontal
            persistentScrollbar
            className="my-1 rounded-input bg-well"
            contentContainerClassName="p-2"
          >
            {lines}
          </ScrollView>
        ) : (
          <View key={position}>{lines}</View>
        );
      })}
    </View>
  );
}
