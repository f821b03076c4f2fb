import { zodResolver } from '@hookform/resolvers/zod';
import { isEqual } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { EstimatesCard } from '@/briefing/recalculate/estimates-card';
import { ExtraFuel } from '@/briefing/recalculate/extra-fuel';
import { LoadResult } from '@/briefing/recalculate/load-result';
import { SavedRecalculations } from '@/briefing/recalculate/saved-recalculations';
import { useCurrentLoad, useOldOrderCaution } from '@/briefing/recalculate/use-current-load';
import { Banner } from '@/components/banner';
import { Footnote } from '@/components/footnote';
import { FormBody } from '@/components/form-body';
import { FormInput } from '@/components/form-input';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { recalcCautions } from '@/core/aviation/fuel/fuel-wording';
import {
  loadFormSchema,
  type Load,
  type LoadFigures,
  type TypedLoad,
} from '@/core/aviation/fuel/recalculate';
import { massAsTyped, type MassUnit } from '@/core/aviation/mass';
import { hasLeft } from '@/core/records/flight/flight-state';
import { recalcBody } from '@/core/records/flight/recalculations';
import { useOpenFlight } from '@/store/hooks/use-open-flight';
import { useSync } from '@/sync/use-sync';
import { useErrorMessage } from '@/utils/error-message';
import { haptic } from '@/utils/haptics';

function asTyped(
  { zfwKg, blockFuelKg, taxiFuelKg }: Pick<LoadFigures, keyof Load>,
  unit: MassUnit,
): TypedLoad {
  return {
    zfwKg: massAsTyped(zfwKg, unit),
    blockFuelKg: massAsTyped(blockFuelKg, unit),
    taxiFuelKg: massAsTyped(taxiFuelKg, unit),
  };
}

type RecalculationFormProps = { closesOnSave?: boolean };

// A plan that arrives while the form is open starts it again, so no old figure stands under its name.
export function RecalculationForm(props: RecalculationFormProps): ReactNode {
  const { revisionId } = useOpenFlight();
  const [openedWith] = useState(revisionId);
  return <LoadForm key={revisionId} {...props} isNewPlan={revisionId !== openedWith} />;
}

// The result is worked out from the fields on every keystroke, so it can never belong to other inputs.
function LoadForm({ closesOnSave, isNewPlan }: RecalculationFormProps & { isNewPlan: boolean }): ReactNode {
  const { flight, revision, entries } = useOpenFlight();
  const oldOrder = useOldOrderCaution();
  const { figures, saved } = useCurrentLoad();
  const { record } = useSync();
  const errorMessage = useErrorMessage();
  const [failure, setFailure] = useState<string | null>(null);
  const unit = revision.plan.massUnit;
  const schema = loadFormSchema(unit);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: asTyped(figures, unit) });
  const typed = useWatch({ control: form.control });
  const load = schema.safeParse(typed).data;

  const savedReason = saved[0]?.extra?.reason ?? null;
  const [reason, setReason] = useState(savedReason);
  const result = load && recalcBody(load, revision, reason);
  const isChanged =
    !isEqual(load ? asTyped(load, unit) : typed, asTyped(figures, unit)) ||
    (result?.extra?.reason ?? null) !== savedReason;
  // A format-1 recalculation can be saved again, to make it the order.
  const isSaved = !isChanged && saved[0]?.extra !== undefined;
  const { leave, discardQuestion } = useDiscardGuard(isChanged);

  function save(checked: Load): void {
    try {
      record(flight.id, recalcBody(checked, revision, reason));
    } catch (error) {
      return setFailure(errorMessage(error));
    }
    haptic('done');
    setFailure(null);
    Keyboard.dismiss();
    if (closesOnSave) leave();
  }

  // Every field is checked on each change, because a new block fuel can make or mend the taxi fuel's error.
  const kgInput = {
    control: form.control,
    unit: unit,
    isFigure: true,
    selectTextOnFocus: true,
    onChangeText: () => void form.trigger(),
  };

  return (
    <FormBody
      failure={failure}
      submit={{
        label: isSaved ? 'Recalculation saved' : 'Save recalculation',
        icon: isSaved ? 'check' : undefined,
        isDisabled: isSaved,
        onPress: () => void form.handleSubmit(save)(),
      }}
    >
      {isNewPlan && !isSaved && (
        <Banner tone="caution" message="A new plan came, so the form started again from its figures." />
      )}
      {oldOrder && <Banner tone="caution" message={oldOrder} />}
      <FormInput {...kgInput} name="zfwKg" label="Zero fuel weight" />
      <View className="flex-row gap-3">
        <View className="flex-1">
          <FormInput {...kgInput} name="blockFuelKg" label="Block fuel" />
        </View>
        <View className="flex-1">
          <FormInput {...kgInput} name="taxiFuelKg" label="Taxi fuel" />
        </View>
      </View>
      {load && (
        <ExtraFuel
          blockFuelKg={load.blockFuelKg}
          plan={revision.plan}
          reason={reason}
          onChangeBlock={(kg) =>
            form.setValue('blockFuelKg', massAsTyped(kg, unit), { shouldValidate: true })
          }
          onChangeReason={setReason}
        />
      )}
      <View className="gap-2">
        {result ? (
          <>
            <LoadResult figures={result} plan={revision.plan} cautions={recalcCautions(result, revision)} />
            <EstimatesCard figures={result} plan={revision.plan} />
          </>
        ) : (
          <Banner tone="quiet" message="Enter all three to see the result." />
        )}
        {!hasLeft(entries) && (
          <Footnote>The last result saved before off-block is the crew’s fuel order.</Footnote>
        )}
      </View>
      <SavedRecalculations />
      {discardQuestion}
    </FormBody>
  );
}
