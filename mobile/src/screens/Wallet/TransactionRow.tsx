import type { TransactionView } from '@intercity/api-client';
import { balanceChange } from '@intercity/domain/wallet';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Layout';
import { SubjectIcon } from '../../components/SubjectIcon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenSubject } from '../../hooks/useOpenSubject';
import { t } from '../../i18n';
import { formatClock, formatMoney, formatRoute, isolated } from '../../i18n/format';
import { formatChange } from '../../i18n/lines';
import { transactionText } from '../../i18n/records';

function subjectOf({
  about: { fromPlaceId, toPlaceId, carModel },
}: TransactionView): string | null {
  if (fromPlaceId) return formatRoute(String(fromPlaceId), String(toPlaceId));
  return carModel ? isolated(String(carModel)) : null;
}

/** Only a line that moved the balance has a sign, so nothing looks charged twice. */
const Amount = ({ transaction }: { transaction: TransactionView }): ReactNode => {
  const change = balanceChange(transaction);
  const tone = change > 0 ? 'success' : 'plain';
  const isVoid = change === 0 && transaction.status === 'failed';
  return (
    <Text variant="strong" tone={change === 0 ? 'muted' : tone} style={isVoid && styles.struckOut}>
      {change === 0 ? formatMoney(transaction.amount) : formatChange(change)}
    </Text>
  );
};

const Remark = ({ transaction }: { transaction: TransactionView }): ReactNode => {
  const { status, type } = transaction;
  if (status !== 'done') {
    return (
      <Text variant="label" tone={status === 'failed' ? 'danger' : 'warning'}>
        {t(`wallet.statement.status.${status}`)}
      </Text>
    );
  }
  const hint = type === 'fee' ? 'wallet.statement.feeHint' : 'wallet.statement.paymentHint';
  return balanceChange(transaction) === 0 && <Text variant="caption">{t(hint)}</Text>;
};

export const TransactionRow = ({ transaction }: { transaction: TransactionView }): ReactNode => {
  const openSubject = useOpenSubject();
  const { refKind: kind, refId: id, createdAt } = transaction;
  const subject = subjectOf(transaction);
  return (
    <Touchable onPress={() => openSubject({ kind, id })}>
      <Row gap="md">
        <SubjectIcon kind={kind} />
        <Stack gap="none" grow>
          <Text variant="strong">{transactionText(transaction)}</Text>
          {subject !== null && <Text variant="caption">{subject}</Text>}
          <Remark transaction={transaction} />
        </Stack>
        <Stack gap="none" align="flex-end">
          <Amount transaction={transaction} />
          <Text variant="caption">{formatClock(createdAt)}</Text>
        </Stack>
      </Row>
    </Touchable>
  );
};

const styles = StyleSheet.create({ struckOut: { textDecorationLine: 'line-through' } });
