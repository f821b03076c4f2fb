import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Backdrop } from '@/components/backdrop';
import { DeleteInPlace, type Deletion } from '@/components/delete-in-place';
import { FormBody } from '@/components/form-body';
import { QuestionSheet } from '@/components/question-sheet';
import { TitleBar } from '@/components/title-bar';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useErrorMessage } from '@/utils/error-message';
import { haptic } from '@/utils/haptics';

type FormFrameProps<Typed extends FieldValues, Parsed> = {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  saveLabel: string;
  // The form closes when this returns. If it throws, the form stays and shows why.
  onSave: (values: Parsed) => unknown;
  // A sentence about a value that is allowed but unlikely. The pilot is asked before it is saved.
  plausibilityWarning?: (values: Parsed) => string | null;
  deletion?: Deletion;
  onDiscard?: () => void;
  // False for a form that is pushed like a page
  isModal?: boolean;
  children: ReactNode;
};

export function FormFrame<Typed extends FieldValues, Parsed>(
  props: FormFrameProps<Typed, Parsed>,
): ReactNode {
  const {
    title,
    subtitle,
    form,
    saveLabel,
    onSave,
    plausibilityWarning,
    deletion,
    onDiscard,
    isModal = true,
    children,
  } = props;
  const { isDirty } = useFormState({ control: form.control });
  const { leave, discardQuestion } = useDiscardGuard(isDirty, onDiscard);
  const errorMessage = useErrorMessage();
  const [failure, setFailure] = useState<string | null>(null);
  const [questioned, setQuestioned] = useState<{ sentence: string; values: Parsed } | null>(null);
  // A second tap while the form slides away must not save twice.
  const isFinishing = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function finishWith(work: () => unknown): Promise<void> {
    if (isFinishing.current) return;
    isFinishing.current = true;
    setFailure(null);
    setIsBusy(true);
    try {
      await work();
      haptic('done');
      leave();
    } catch (error) {
      isFinishing.current = false;
      setIsBusy(false);
      haptic('danger');
      setFailure(errorMessage(error));
    }
  }

  function saveOrAsk(values: Parsed): void {
    const sentence = plausibilityWarning?.(values);
    if (sentence) setQuestioned({ sentence, values });
    else void finishWith(() => onSave(values));
  }

  function save(): void {
    void form.handleSubmit(saveOrAsk, () => setFailure(null))();
  }

  return (
    <Backdrop>
      <TitleBar title={title} subtitle={subtitle} isModal={isModal} />
      <FormBody
        failure={failure}
        submit={{ label: saveLabel, isBusy, onPress: save }}
        underSubmit={
          deletion && <DeleteInPlace {...deletion} onDelete={() => finishWith(deletion.onDelete)} />
        }
      >
        {children}
      </FormBody>
      {questioned && (
        <QuestionSheet
          leadsWithCancel
          title="Check this figure"
          detail={questioned.sentence}
          answers={[{ label: 'Save anyway', onPress: () => finishWith(() => onSave(questioned.values)) }]}
          cancelLabel="Correct it"
          onClose={() => setQuestioned(null)}
        />
      )}
      {discardQuestion}
    </Backdrop>
  );
}
