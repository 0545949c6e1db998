import type { DeskVoucher } from '@gym/core/shop/schemas';
import { handOverVoucher, refundVoucher } from '@gym/core/shop/voucherApi';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '../../../components/layout/Row';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { confirm } from '../../../components/ui/confirm';
import { RowText } from '../../../components/ui/RowText';
import { Text } from '../../../components/ui/Text';
import { showToast } from '../../../components/ui/toast';
import { refusalText } from '../../../i18n/refusalText';
import { useT } from '../../../i18n/useT';
import { useCommand } from '../../../services/api/useCommand';
import { useStudio } from '../../../store/account';
import { space } from '../../../theme';
import { priceText } from '../../shop/priceText';
import { groupedCode, voucherHistory } from '../../shop/wallet/voucherText';

interface Props {
  voucher: DeskVoucher;
}

export function DeskCard({ voucher }: Props): ReactElement {
  const t = useT();
  const { studioId, studio, role } = useStudio();
  const handOver = useCommand(handOverVoucher);
  const refund = useCommand(refundVoucher);
  const isWaiting = voucher.status === 'open';
  const isBusy = handOver.isPending || refund.isPending;
  const values = {
    item: voucher.title,
    name: voucher.displayName,
    code: groupedCode(voucher),
    price: priceText(voucher),
  };

  async function close(
    command: typeof handOver | typeof refund,
    question: Parameters<typeof confirm>[0],
    done: string
  ): Promise<void> {
    if (!(await confirm(question))) return;
    // A toast either way, since the refreshed list may no longer hold this card.
    await command
      .mutateAsync({ params: { studioId, code: voucher.code } })
      .then(
        () => showToast(done),
        (error: unknown) => showToast(refusalText(error), { tone: 'bad' })
      );
  }

  function askToHandOver(): void {
    const question = {
      title: t('shopAdmin.desk.handOverQuestion', values),
      message: t('shopAdmin.desk.handOverMessage', values),
      confirmLabel: t('shopAdmin.desk.handOver'),
    };
    void close(handOver, question, t('shopAdmin.desk.done.handedOver', values));
  }

  function askToRefund(): void {
    const caveat =
      voucher.currency === 'hearts'
        ? ` ${t('shopAdmin.desk.refundHearts')}`
        : '';
    const question = {
      title: t('shopAdmin.desk.refundQuestion', values),
      message: t('shopAdmin.desk.refundMessage', values) + caveat,
      confirmLabel: t('shopAdmin.desk.refund'),
      destructive: true,
    };
    void close(refund, question, t('shopAdmin.desk.done.refunded', values));
  }

  return (
    <View role="group" aria-label={`${values.name}: ${values.item}`}>
      <Card stripe={isWaiting ? 'good' : 'outline'} style={styles.card}>
        <Row gap="ms" align="flex-start">
          <RowText title={values.item} hint={values.name} />
          <Text
            variant="heading"
            color={isWaiting ? 'accentSoft' : 'textMuted'}
            style={!isWaiting && styles.spent}
          >
            {values.code}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {[
            voucherHistory(voucher, studio.timeZone),
            voucher.closedByName,
            values.price,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {isWaiting && (
          <Row wrap>
            {role === 'admin' && (
              <Button
                label={t('shopAdmin.desk.refund')}
                variant="secondary"
                size="small"
                busy={refund.isPending}
                disabled={isBusy}
                onPress={askToRefund}
              />
            )}
            <Button
              label={t('shopAdmin.desk.handOver')}
              icon="checkmark"
              size="small"
              busy={handOver.isPending}
              disabled={isBusy}
              onPress={askToHandOver}
              style={styles.main}
            />
          </Row>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
  spent: { textDecorationLine: 'line-through' },
  main: { flexGrow: 1 },
});
