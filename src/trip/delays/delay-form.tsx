import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual, pick } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/button';
import { FormFrame } from '@/components/form-frame';
import { FormInput } from '@/components/form-input';
import type { BodyOf } from '@/core/records/entries/entry-schema';
import { delaySchema } from '@/core/records/entries/trip-bodies';
import { delayCodeMeaning } from '@/core/records/trip/delay-codes';
import { delayAccount, delayBodies, delaysOf } from '@/core/records/trip/delays';
import { useServices } from '@/store/hooks/use-app';
import { DelayCodeSheet } from '@/trip/delays/delay-code-sheet';
import { delayFormSchema } from '@/trip/forms/log-forms';
import { useTripAsOpened } from '@/trip/use-open-trip';
import { haptic } from '@/utils/haptics';

// Adds a delay, or edits the one that the address names.
export function DelayForm(): ReactNode {
  const { delayId } = useLocalSearchParams<{ delayId?: string }>();
  const { header, offBlockPlan, entries, log, record } = useTripAsOpened();
  const services = useServices();
  const delays = delaysOf(entries);
  const opened = delays.find(({ id }) => id === delayId);
  const [isSearching, setIsSearching] = useState(false);
  const form = useForm({
    resolver: zodResolver(delayFormSchema),
    defaultValues: {
      code: opened?.code ?? '',
      minutes: String(opened?.minutes ?? ''),
      remark: opened?.remark ?? '',
    },
  });
  const { control } = form;
  const typedCode = useWatch({ control, name: 'code' });
  const { unexplainedMinutes } = delayAccount(delays, offBlockPlan.header.etdUtc, log.offBlockUtc);

  function save(value: BodyOf<'delay'>['value']): void {
    if (opened && isEqual(value, pick(opened, ['code', 'minutes', 'remark']))) return;
    record(...delayBodies(delays, opened?.id ?? services.newId(), value));
  }

  function excessWarning(value: { minutes: number }): string | null {
    const after = [...delays.filter((delay) => delay !== opened), value];
    const { excessMinutes } = delayAccount(after, offBlockPlan.header.etdUtc, log.offBlockUtc);
    const isWorse = excessMinutes > 0 && value.minutes > (opened?.minutes ?? 0);
    return isWorse ? `The delays would add up to ${excessMinutes} min more than the flight was late.` : null;
  }

  function chooseCode(code: string): void {
    haptic('choice');
    form.setValue('code', code, { shouldDirty: true, shouldValidate: true });
    setIsSearching(false);
  }

  return (
    <FormFrame
      title={opened ? 'Edit delay' : 'New delay'}
      subtitle={header.flightNumber}
      form={form}
      saveLabel="Save delay"
      plausibilityWarning={excessWarning}
      onSave={save}
      deletion={
        opened && { label: 'Delete delay', question: 'Delete this delay?', onDelete: () => save(null) }
      }
    >
      <FormInput
        control={control}
        name="code"
        label="Code"
        hint={delayCodeMeaning(typedCode) ?? 'Any two letters or digits.'}
        isFigure
        keyboardType="default"
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={
          <Button
            isCompact
            variant="text"
            icon="search"
            label="Find a code"
            onPress={() => setIsSearching(true)}
          />
        }
      />
      <FormInput
        control={control}
        name="minutes"
        label="Minutes"
        hint={unexplainedMinutes > 0 ? `${unexplainedMinutes} min still to explain.` : undefined}
        unit="min"
        isFigure
        trailing={
          !opened &&
          delaySchema.shape.minutes.safeParse(unexplainedMinutes).success && (
            <Button
              isCompact
              variant="text"
              label={`Use ${unexplainedMinutes}`}
              spokenLabel={`Use ${unexplainedMinutes} minutes`}
              onPress={() =>
                form.setValue('minutes', String(unexplainedMinutes), {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          )
        }
      />
      <FormInput control={control} name="remark" label="Remark" multiline />
      {isSearching && <DelayCodeSheet onChoose={chooseCode} onClose={() => setIsSearching(false)} />}
    </FormFrame>
  );
}
