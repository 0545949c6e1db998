import DateTimePicker from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { useLanguage } from '../../i18n/languageStore';
import { useT } from '../../i18n/useT';
import { colors } from '../../theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { MomentPickerProps } from './momentPickerProps';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const FORMATS = { date: formatDay, time: formatTimeOfDay };

export function MomentPicker({
  mode,
  label,
  value,
  onChange,
}: MomentPickerProps): ReactElement {
  const t = useT();
  const tag = useLanguage((language) => language.tag);
  const [asking, setAsking] = useState(false);
  const moment = value ? DateTime.fromISO(value) : DateTime.now();
  const report = (picked: Date): void => {
    setAsking(false);
    onChange(
      DateTime.fromJSDate(picked).toFormat(PATTERNS[mode], {
        numberingSystem: 'latn',
      })
    );
  };

  const picker = (
    <DateTimePicker
      mode={mode}
      value={moment.toJSDate()}
      locale={tag}
      themeVariant="dark"
      accentColor={colors.accentText}
      accessibilityLabel={label}
      onValueChange={(_, picked) => report(picked)}
      onDismiss={() => setAsking(false)}
    />
  );

  // On iOS the picker is a button of its own; on Android it is a dialog.
  const inline = Platform.OS === 'ios';
  if (inline && value) return <View style={styles.target}>{picker}</View>;
  const shown = value ? FORMATS[mode](value) : t('common.choose');
  return (
    <>
      <Touchable
        label={`${label}: ${shown}`}
        onPress={() => (inline ? report(moment.toJSDate()) : setAsking(true))}
        style={styles.target}
      >
        <Text color={value ? 'text' : 'textMuted'}>{shown}</Text>
      </Touchable>
      {asking && picker}
    </>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, alignItems: 'flex-start', justifyContent: 'center' },
});
