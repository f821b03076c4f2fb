import { chunk } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import type { RoutePoint } from '@/core/aviation/plan/detail-schemas';
import { fuelColumn, LOG_COLUMNS, type LogColumn } from '@/core/documents/briefing/log-columns';
import { useMassUnit } from '@/store/hooks/use-open-flight';

const MAX_SCALE = 1.2;

export function DiversionLog({ points }: { points: RoutePoint[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const label = `Log to ${points.at(-1)?.ident}`;
  return (
    <View className={isOpen ? '' : '-mb-3'}>
      <Tappable
        aria-label={label}
        aria-expanded={isOpen}
        className="min-h-control flex-row items-center justify-between border-t border-rule"
        onPress={() => setIsOpen(!isOpen)}
      >
        <AppText variant="label" tone="action">
          {label}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} tone="action" />
      </Tappable>
      {isOpen && <LogRow point={null} />}
      {isOpen && points.map((point, position) => <LogRow key={position} point={point} />)}
    </View>
  );
}

// Each point folds into two lines. With no point, it is the row of titles.
function LogRow({ point }: { point: RoutePoint | null }): ReactNode {
  const columns: LogColumn<RoutePoint>[] = [...Object.values(LOG_COLUMNS), fuelColumn(useMassUnit())];
  const spoken = point && columns.map(({ title, textOf }) => `${title} ${textOf(point)}`).join(', ');
  return (
    <View
      accessible
      aria-hidden={!point}
      aria-label={spoken ?? undefined}
      className={`flex-row py-1 ${point ? 'border-t border-rule' : ''}`}
    >
      {chunk(columns, 2).map((pair, column) => (
        <View key={column} className={column > 0 ? 'w-[23%] items-end' : 'flex-1'}>
          {pair.map(({ title, textOf }, line) => (
            <AppText
              key={title}
              variant={point ? 'mono' : 'caption'}
              tone={point && line === 0 ? 'plain' : 'quiet'}
              maxFontSizeMultiplier={MAX_SCALE}
            >
              {point ? textOf(point) : title}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}
