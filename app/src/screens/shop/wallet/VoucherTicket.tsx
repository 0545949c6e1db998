import type { Voucher } from '@gym/core/shop/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { IconDisc } from '../../../components/ui/IconDisc';
import { RowText } from '../../../components/ui/RowText';
import { Text } from '../../../components/ui/Text';
import { useT } from '../../../i18n/useT';
import { useStudio } from '../../../store/account';
import { colors, radius, space } from '../../../theme';
import { groupedCode, voucherHistory } from './voucherText';

const NOTCH = 20;
const PERFORATIONS = 22;

export function VoucherTicket({ voucher }: { voucher: Voucher }): ReactElement {
  const t = useT();
  const { timeZone } = useStudio().studio;
  const spelled = [...voucher.code].join(' ');
  return (
    <View style={styles.ticket}>
      <Row gap="ms" style={styles.part}>
        <IconDisc name="gift" color="accentSoft" size={44} />
        <RowText
          title={voucher.title}
          hint={voucherHistory(voucher, timeZone)}
        />
      </Row>
      <Row justify="space-between" gap="xs" style={styles.tear}>
        <View style={styles.notch} />
        {Array.from({ length: PERFORATIONS }, (_, index) => (
          <View key={index} style={styles.perforation} />
        ))}
        <View style={styles.notch} />
      </Row>
      <Column align="center" gap="xs" style={styles.part}>
        <View
          accessible
          role="img"
          aria-label={t('shop.voucher.code', { code: spelled })}
        >
          <Text variant="display" center style={styles.code}>
            {groupedCode(voucher)}
          </Text>
        </View>
        <Text variant="small" color="accentSoft" center>
          {t('shop.voucher.show')}
        </Text>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    borderRadius: radius.card,
    backgroundColor: colors.selected,
    overflow: 'hidden',
  },
  part: { padding: space.md },
  tear: { marginHorizontal: -NOTCH / 2, marginVertical: -NOTCH / 2 },
  notch: {
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  perforation: { flex: 1, height: 1, backgroundColor: colors.accent },
  code: { letterSpacing: space.xs },
});
