import type { ReactElement } from 'react';
import {
  Controller,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './field.component';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown in place of the schema's message, which is not translated. */
  invalidText?: string;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  invalidText,
  error,
  onChangeText,
  ...props
}: FormFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={text => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          onBlur={field.onBlur}
          error={
            fieldState.error ? (invalidText ?? fieldState.error.message) : error
          }
        />
      )}
    />
  );
}
