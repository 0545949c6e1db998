import { parseTypedNumber } from '@gym/core/api/typedNumber';
import { type ReactElement, useState } from 'react';

import { formatNumber } from '../../i18n/format';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange'
> {
  /** Null while empty, NaN while the text is no number. */
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  decimal?: boolean;
  signed?: boolean;
  parse?: (typed: string) => number | null;
  format?: (value: number) => string;
}

function formatPlainly(value: number): string {
  return formatNumber(value, { useGrouping: false });
}

export function NumberField({
  value = null,
  onChange,
  decimal,
  signed,
  parse = parseTypedNumber,
  format = formatPlainly,
  ...field
}: NumberFieldProps): ReactElement {
  const [typed, setTyped] = useState<string>();
  // The text stays as typed for as long as it means the value.
  const isTyped = typed !== undefined && Object.is(parse(typed), value);
  const formatted = value === null || Number.isNaN(value) ? '' : format(value);
  const digitPad = decimal ? 'decimal-pad' : 'number-pad';
  return (
    <TextField
      keyboardType={signed ? 'numbers-and-punctuation' : digitPad}
      selectTextOnFocus
      {...field}
      value={isTyped ? typed : formatted}
      onChange={(text) => {
        setTyped(text);
        onChange(parse(text));
      }}
      onBlur={(event) => {
        if (!Number.isNaN(value)) setTyped(undefined);
        field.onBlur?.(event);
      }}
    />
  );
}
