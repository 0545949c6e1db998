import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { NumberField, type NumberFieldProps } from './NumberField';
import { type BoundProps, useField } from './useField';

export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<NumberFieldProps, Values, Output>): ReactElement {
  const field = useField({ control, name });
  return (
    <NumberField {...field} {...props} error={field.error ?? props.error} />
  );
}
