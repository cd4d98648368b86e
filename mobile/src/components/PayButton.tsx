import { type Piastres, piastres } from '@intercity/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWallet } from '../api/wallet';
import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import { formatMoney } from '../i18n/format';
import { ActionButton, SubmitButton } from './ActionButton';
import { Fact } from './Fact';
import { Stack } from './Layout';
import { Text } from './Text';

interface PayButtonProps {
  amount: Piastres;
  label: string;
  onPay(): Promise<unknown>;
  totalLabel?: string;
  disabledReason?: string;
}

/** Shows what a tap will cost beside the balance, and leads to Top up when that falls short. */
export const PayButton = ({
  amount,
  label,
  onPay,
  totalLabel = t('wallet.pay.total'),
  disabledReason,
}: PayButtonProps): ReactNode => {
  const navigation = useNavigation();
  const balance = useWallet().data?.balance;
  const pay = useAction(onPay);
  const missing = piastres(balance === undefined ? 0 : amount - balance);
  // A payment that is under way, or whose answer was lost, may be what lowered the balance.
  const mayHavePaid = pay.isPending || pay.isUnanswered;
  const isShort = missing > 0 && !mayHavePaid;

  return (
    <Stack gap="sm">
      <Fact isTotal label={totalLabel} value={formatMoney(amount)} />
      {balance !== undefined && (
        <Fact
          label={t('wallet.pay.balance')}
          value={formatMoney(balance)}
          tone={isShort ? 'warning' : 'plain'}
        />
      )}
      {isShort && disabledReason === undefined ? (
        <>
          <Text variant="label" tone="warning">
            {t('wallet.pay.short', { missing })}
          </Text>
          <ActionButton
            icon="add"
            label={t('wallet.topUp.title')}
            onPress={async () => navigation.navigate('TopUp', { needed: String(amount) })}
          />
        </>
      ) : (
        <SubmitButton label={label} action={pay} disabledReason={disabledReason} />
      )}
    </Stack>
  );
};
