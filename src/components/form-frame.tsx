import { useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Backdrop } from '@/components/backdrop';
import { DeleteInPlace, type Deletion } from '@/components/delete-in-place';
import { FormBody } from '@/components/form-body';
import { TitleBar } from '@/components/title-bar';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { messageOf } from '@/utils/error-message';
import { haptic } from '@/utils/haptics';

type FormFrameProps<Typed extends FieldValues, Parsed> = {
  title: string;
  subtitle?: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  saveLabel: string;
  // The form closes when this returns. If it throws, the form stays and shows why.
  onSave: (values: Parsed) => unknown;
  deletion?: Deletion;
  // False for a form that is pushed like a page
  isModal?: boolean;
  children: ReactNode;
};

export function FormFrame<Typed extends FieldValues, Parsed>(
  props: FormFrameProps<Typed, Parsed>,
): ReactNode {
  const { title, subtitle, form, saveLabel, onSave, deletion, isModal = true, children } = props;
  const { isDirty } = useFormState({ control: form.control });
  const { leave, discardQuestion } = useDiscardGuard(isDirty);
  const [failure, setFailure] = useState<string | null>(null);
  // A second tap while the form slides away must not save twice.
  const isFinishing = useRef(false);

  async function finishWith(work: () => unknown): Promise<void> {
    if (isFinishing.current) return;
    isFinishing.current = true;
    setFailure(null);
    try {
      await work();
      haptic('done');
      leave();
    } catch (error) {
      isFinishing.current = false;
      haptic('danger');
      setFailure(messageOf(error));
    }
  }

  function save(): void {
    void form.handleSubmit(
      (values) => finishWith(() => onSave(values)),
      () => setFailure(null),
    )();
  }

  return (
    <Backdrop>
      <TitleBar title={title} subtitle={subtitle} isModal={isModal} />
      <FormBody
        failure={failure}
        submit={{ label: saveLabel, onPress: save }}
        underSubmit={
          deletion && <DeleteInPlace {...deletion} onDelete={() => finishWith(deletion.onDelete)} />
        }
      >
        {children}
      </FormBody>
      {discardQuestion}
    </Backdrop>
  );
}
