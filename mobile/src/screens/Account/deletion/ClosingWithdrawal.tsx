import type { Piastres } from '@intercity/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { requestClosingWithdrawal } from '../../../api/accountDeletion';
import { ActionButton } from '../../../components/ActionButton';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { BLANK_PAYOUT, confirmPayout, PAYOUT_READERS } from '../../Wallet/withdraw/payoutForm';
import { PayoutFields } from '../../Wallet/withdraw/PayoutFields';

export const ClosingWithdrawal = ({ amount }: { amount: Piastres }): ReactNode => {
  const navigation = useNavigation();
  const form = useForm(BLANK_PAYOUT, PAYOUT_READERS);
  const withdraw = (): Promise<void> =>
    form.submit(async (payout) => {
      const body = { ...payout, amount };
      if (!(await confirmPayout(body))) return;
      const { id } = await requestClosingWithdrawal({ body });
      navigation.navigate('Withdrawal', { withdrawalId: id });
    });

  return (
    <>
      <PayoutFields method={form.bind('method')} account={form.bind('accountDetails')} />
      <ActionButton label={t('account.deletion.withdraw', { amount })} onPress={withdraw} />
      <Text variant="caption">{t('account.deletion.afterPayout')}</Text>
    </>
  );
};
