import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { type BoundProps, useField } from './useField';

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TextFieldProps, Values, Output>): ReactElement {
  const field = useField({ control, name });
  return (
    <TextField
      {...field}
      {...props}
      value={field.value ?? ''}
      error={field.error ?? props.error}
    />
  );
}
