import { zodResolver } from '@hookform/resolvers/zod';
import { mapValues } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import { formatFigure } from '@/core/aviation/figures';
import { ANY_AIRFIELD, companyMinimaFor, minimaFor, thresholdsSchema } from '@/core/aviation/weather/minima';
import {
  isBelow,
  overrideFormSchema,
  placeName,
  typedThresholdsSchema,
} from '@/settings/minima/minima-rules';
import { useMinima } from '@/store/hooks/use-pilot';
import { useSync } from '@/sync/use-sync';

const FIELD_PAIRS = [
  [
    { name: 'redVisM', label: 'Red visibility', unit: 'm' },
    { name: 'redCeilFt', label: 'Red ceiling', unit: 'ft' },
  ],
  [
    { name: 'amberVisM', label: 'Amber visibility', unit: 'm' },
    { name: 'amberCeilFt', label: 'Amber ceiling', unit: 'ft' },
  ],
] as const;

// Edits the override that the route names, or else adds one.
export function OverrideForm(): ReactNode {
  const { icao: editedIcao } = useLocalSearchParams<{ icao?: string }>();
  const minima = useMinima();
  const { record } = useSync();
  const overrides = minima.filter(({ scope }) => scope === 'user');
  const takenPlaces = overrides.map(({ icao }) => icao).filter((icao) => icao !== editedIcao);
  const start = overrides.find(({ icao }) => icao === editedIcao) ?? minimaFor(ANY_AIRFIELD, minima);
  const form = useForm({
    resolver: zodResolver(overrideFormSchema(takenPlaces)),
    defaultValues: { icao: editedIcao ?? '', thresholds: mapValues(thresholdsSchema.parse(start), String) },
  });
  const [typedIcao, typedThresholds] = useWatch({ control: form.control, name: ['icao', 'thresholds'] });
  const { isSubmitted } = useFormState({ control: form.control });
  const company = companyMinimaFor(typedIcao.trim().toUpperCase(), minima);
  const own = typedThresholdsSchema.safeParse(typedThresholds).data;

  // A figure that the pilot has not changed follows the airfield, so that none is lowered unseen.
  function startFromAirfield(typed: string): void {
    const applying = minimaFor(typed.trim().toUpperCase(), minima);
    for (const { name } of FIELD_PAIRS.flat()) {
      const field = `thresholds.${name}` as const;
      if (!form.getFieldState(field).isDirty)
        form.resetField(field, { defaultValue: String(applying[name]) });
    }
  }

  return (
    <FormFrame
      title={editedIcao ? 'Edit override' : 'Add override'}
      subtitle={editedIcao && placeName(editedIcao)}
      form={form}
      saveLabel="Save override"
      onSave={({ icao, thresholds }) => record(null, { kind: 'minima', icao, value: thresholds })}
      deletion={
        editedIcao
          ? {
              label: 'Remove override',
              question: 'Remove this override?',
              confirmLabel: 'Remove',
              onDelete: () => record(null, { kind: 'minima', icao: editedIcao, value: null }),
            }
          : undefined
      }
    >
      {!editedIcao && (
        <FormInput
          control={form.control}
          name="icao"
          label="Airfield"
          hint="Its ICAO code, or * for all airfields"
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          onChangeText={startFromAirfield}
        />
      )}
      {FIELD_PAIRS.map((pair) => (
        <View key={pair[0].name} className="flex-row gap-3">
          {pair.map(({ name, label, unit }) => (
            <View key={name} className="flex-1">
              <FormInput
                control={form.control}
                name={`thresholds.${name}`}
                label={label}
                unit={unit}
                hint={`Company ${formatFigure(company[name])} ${unit}`}
                isFigure
                selectTextOnFocus
                // Lowering red can mend the error under amber.
                onChangeText={isSubmitted ? () => void form.trigger() : undefined}
              />
            </View>
          ))}
        </View>
      ))}
      {own && isBelow(own, company) && (
        <Banner
          tone="caution"
          message="Below the company’s minima. Weather is marked wherever this decides its colour."
        />
      )}
    </FormFrame>
  );
}
