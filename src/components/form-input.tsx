import type { ReactNode } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from '@/components/input';

type FormInputProps<Typed extends FieldValues, Parsed> = Omit<
  InputProps,
  'value' | 'error' | 'ref' | 'onBlur'
> & {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
};

export function FormInput<Typed extends FieldValues, Parsed>({
  control,
  name,
  onChangeText,
  ...props
}: FormInputProps<Typed, Parsed>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Input
          {...props}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
