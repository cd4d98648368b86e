import { nationalNumber } from '@intercity/domain/phone';
import { PAYOUT_METHODS, type PayoutMethod } from '@intercity/domain/withdrawals';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { useRecentWithdrawals } from '../../../api/wallet';
import { Chip } from '../../../components/Chip';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { TextField } from '../../../components/inputs/TextField';
import { Row } from '../../../components/Layout';
import type { Binding } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { formatPayoutAccount } from './payoutForm';

interface PayoutFieldsProps {
  method: Binding<PayoutMethod>;
  account: Binding<string>;
}

/** The account that was paid last, or else the person's own number for a mobile wallet. */
function useLikelyAccount(method: PayoutMethod): string | null {
  const { phone } = useMe();
  const lastPaid = useRecentWithdrawals().data?.items.find(
    (withdrawal) => withdrawal.method === method && withdrawal.status === 'paid',
  );
  return lastPaid?.accountDetails ?? (method === 'mobile_wallet' ? phone : null);
}

export const PayoutFields = ({ method, account }: PayoutFieldsProps): ReactNode => {
  const likely = useLikelyAccount(method.value);
  const isBank = method.value === 'bank';
  return (
    <>
      <ChoiceField
        {...method}
        label={t('wallet.withdraw.method')}
        options={PAYOUT_METHODS}
        labelOf={(option) => t(`wallet.withdraw.methods.${option}`)}
      />
      <TextField
        {...account}
        label={t(`wallet.withdraw.account.${method.value}`)}
        hint={t(`wallet.withdraw.accountHint.${method.value}`)}
        inputMode={isBank ? 'text' : 'tel'}
        autoCapitalize="characters"
        autoCorrect={false}
        leftToRight
      />
      {likely !== null && account.value === '' && (
        <Row>
          <Chip
            icon={isBank ? 'card-outline' : 'phone-portrait-outline'}
            label={formatPayoutAccount({ method: method.value, accountDetails: likely })}
            onPress={() => account.onChange(isBank ? likely : nationalNumber(likely))}
          />
        </Row>
      )}
    </>
  );
};
