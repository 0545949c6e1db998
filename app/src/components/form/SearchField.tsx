import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { IconButton } from '../ui/IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function SearchField({
  label,
  ...field
}: Omit<TextFieldProps, 'label'> & { label?: string }): ReactElement {
  const t = useT();
  const name = label ?? t('common.search');
  return (
    <TextField
      label={name}
      placeholder={name}
      hideLabel
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      right={
        field.value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('common.clear')}
            onPress={() => field.onChange('')}
          />
        )
      }
      {...field}
    />
  );
}
