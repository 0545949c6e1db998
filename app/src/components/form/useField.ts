import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { issueText } from '../../i18n/issueText';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export type BoundProps<Props, Values extends FieldValues, Output> = Binding<
  Values,
  Output
> &
  Omit<Props, 'value' | 'onChange'>;

type Field<Values extends FieldValues> = Pick<
  ControllerRenderProps<Values>,
  'value' | 'onChange' | 'onBlur' | 'ref'
> & {
  error: string | undefined;
};

/** The props that tie one of our fields to a form. */
export function useField<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>
): Field<Values> {
  const { field, fieldState } = useController(binding);
  const { value, onChange, onBlur, ref } = field;
  return {
    value,
    onChange,
    onBlur,
    ref,
    error: issueText(fieldState.error?.message),
  };
}
