import type { NewWithdrawal } from '@intercity/api-client';
import { readPayoutAccount } from '@intercity/domain/withdrawals';
import { confirm } from '../../../components/ConfirmModal';
import { t } from '../../../i18n';
import { formatIban, formatPhone } from '../../../i18n/format';

type Payout = Omit<NewWithdrawal, 'amount'>;

export const BLANK_PAYOUT: Payout = { method: 'mobile_wallet', accountDetails: '' };

export const PAYOUT_READERS = {
  accountDetails: (typed: string, { method }: Payout): string => readPayoutAccount(typed, method),
};

export function formatPayoutAccount({ method, accountDetails }: Payout): string {
  return method === 'bank' ? formatIban(accountDetails) : formatPhone(accountDetails);
}

/** A mistyped mobile number is usually still somebody's, so it is read back first. */
export function confirmPayout({ amount, ...payout }: NewWithdrawal): Promise<boolean> {
  return confirm({
    title: t('wallet.withdraw.question', { amount }),
    message: t('wallet.withdraw.check', { account: formatPayoutAccount(payout) }),
    confirmLabel: t('wallet.withdraw.confirm'),
  });
}
