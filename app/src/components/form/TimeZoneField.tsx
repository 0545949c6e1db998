import type { ReactElement } from 'react';

import { useT } from '../../i18n/useT';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { Chip } from '../ui/Chip';
import { TextField, type TextFieldProps } from './TextField';
import { suggestTimeZones } from './timeZones';

export function TimeZoneField({
  label,
  ...field
}: Omit<TextFieldProps, 'label'> & { label?: string }): ReactElement {
  const t = useT();
  return (
    <Column gap="xs">
      <TextField
        label={label ?? t('common.timeZone.label')}
        hint={t('common.timeZone.hint')}
        icon="globe-outline"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        {...field}
      />
      <Row wrap gap="xs">
        {suggestTimeZones(field.value).map((zone) => (
          <Chip key={zone} label={zone} onPress={() => field.onChange(zone)} />
        ))}
      </Row>
    </Column>
  );
}
