import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { ifGiven } from '@/core/aviation/figures';
import type { FuelLine } from '@/core/aviation/fuel/breakdown-wording';
import { formatMass } from '@/core/aviation/mass';
import { formatMinutes } from '@/core/aviation/time-format';
import { useMassUnit } from '@/store/hooks/use-open-flight';

// A part is set in and smaller, so nobody adds it to the column a second time.
const ROW_CLASSES: Record<FuelLine['kind'], string> = {
  item: 'py-1',
  part: 'ml-1 border-l-2 border-rule py-0.5 pl-3',
  total: 'mt-1 border-t border-rule pb-1 pt-2',
};
const LABEL_VARIANTS = { item: 'body', part: 'small', total: 'strong' } as const;

export function FuelLines({ lines }: { lines: FuelLine[] }): ReactNode {
  return lines.map((line, position) => <FuelRow key={position} line={line} />);
}

function FuelRow({ line: { label, detail, minutes, kg, kind } }: { line: FuelLine }): ReactNode {
  const unit = useMassUnit();
  const time = ifGiven(minutes, formatMinutes);
  const spoken = [detail ? `${label} · ${detail}` : label, time, formatMass(kg, unit)];
  return (
    <View accessible aria-label={spoken.filter(Boolean).join(', ')} className={ROW_CLASSES[kind]}>
      <View className="flex-row flex-wrap items-baseline justify-end gap-x-2">
        <AppText variant={LABEL_VARIANTS[kind]} tone={kind === 'total' ? 'plain' : 'quiet'} className="grow">
          {label}
        </AppText>
        <AppText variant="mono" tone="quiet">
          {time}
        </AppText>
        <AppText
          variant={kind === 'part' ? 'mono' : 'figure'}
          tone={kind === 'part' ? 'quiet' : 'plain'}
          className="min-w-[36%] text-right"
        >
          {formatMass(kg, unit)}
        </AppText>
      </View>
      {detail ? (
        <AppText variant="caption" tone="quiet">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}
