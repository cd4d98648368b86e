import type { Piastres } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { requestClosingWithdrawal } from '../../../api/accountDeletion';
import { ActionButton } from '../../../components/ActionButton';
import { confirm } from '../../../components/ConfirmModal';
import { Text } from '../../../components/Text';
import { useForm } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import {
  BLANK_PAYOUT,
  formatPayoutAccount,
  PAYOUT_READERS,
} from '../../Wallet/withdraw/payoutForm';
import { PayoutFields } from '../../Wallet/withdraw/PayoutFields';

export const ClosingWithdrawal = ({ amount }: { amount: Piastres }): ReactNode => {
  const form = useForm(BLANK_PAYOUT, PAYOUT_READERS);
  const withdraw = (): Promise<void> =>
    form.submit(async (payout) => {
      const isSure = await confirm({
        title: t('account.deletion.closing.question', { amount }),
        message: t('account.deletion.closing.check', { account: formatPayoutAccount(payout) }),
        confirmLabel: t('account.deletion.closing.confirm'),
        isDestructive: true,
      });
      if (isSure) await requestClosingWithdrawal({ body: { ...payout, amount } });
    });

  return (
    <>
      <PayoutFields method={form.bind('method')} account={form.bind('accountDetails')} />
      <ActionButton
        variant="danger"
        label={t('account.deletion.withdraw', { amount })}
        onPress={withdraw}
      />
      <Text variant="caption">{t('account.deletion.afterPayout')}</Text>
    </>
  );
};
