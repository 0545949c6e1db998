import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TimeOfDayField, type TimeOfDayFieldProps } from './TimeOfDayField';
import { type BoundProps, useField } from './useField';

export function FormTimeOfDay<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<TimeOfDayFieldProps, Values, Output>): ReactElement {
  const field = useField({ control, name });
  return (
    <TimeOfDayField {...field} {...props} error={field.error ?? props.error} />
  );
}
