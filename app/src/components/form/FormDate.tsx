import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';
import { type BoundProps, useField } from './useField';

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<DateFieldProps, Values, Output>): ReactElement {
  const field = useField({ control, name });
  return <DateField {...field} {...props} error={field.error ?? props.error} />;
}
