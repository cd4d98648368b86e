import type { NewWithdrawal } from '@intercity/api-client';
import { readAmount } from '@intercity/domain/banking';
import { type Piastres, poundsFigure, toPiastres } from '@intercity/domain/money';
import { assertWithdrawable, MIN_WITHDRAWAL } from '@intercity/domain/withdrawals';
import { type ReactNode, useEffect, useRef } from 'react';
import { requestWithdrawal, useWallet } from '../../api/wallet';
import { SubmitButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Chip } from '../../components/Chip';
import { Fact } from '../../components/Fact';
import { PoundsField } from '../../components/inputs/PoundsField';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { discardDraft, draftOr, useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { BLANK_PAYOUT, confirmPayout, PAYOUT_READERS } from './withdraw/payoutForm';
import { PayoutFields } from './withdraw/PayoutFields';

const DRAFT = 'withdrawal';
const LEAST = toPiastres(MIN_WITHDRAWAL);

export const WithdrawScreen = ({ navigation }: ScreenProps<'Withdraw'>): ReactNode => {
  const wallet = useWallet().data;
  // A request whose answer was lost may have lowered the balance, and must still be repeatable.
  const sent = useRef<NewWithdrawal>(undefined);
  const readWithdrawable = (typed: string): Piastres => {
    const amount = readAmount(typed);
    if (wallet && amount !== sent.current?.amount) assertWithdrawable(amount, wallet.balance);
    return amount;
  };
  const form = useForm(draftOr(DRAFT, { amount: '', ...BLANK_PAYOUT }), {
    amount: readWithdrawable,
    ...PAYOUT_READERS,
  });
  const amount = form.bind('amount');
  const allowLeaving = useLeaveGuard(amount.value !== '' || form.values.accountDetails !== '');
  useDraft(DRAFT, form);
  // It outlives a restart, but not a visit: a payment form should not open filled in days later.
  useEffect(() => () => discardDraft(DRAFT), []);

  const withdraw = useAction(() =>
    form.submit(async (body) => {
      const isRetry = JSON.stringify(body) === JSON.stringify(sent.current);
      if (!isRetry && !(await confirmPayout(body))) return;
      sent.current = body;
      const { id } = await requestWithdrawal({ body });
      allowLeaving();
      navigation.replace('Withdrawal', { withdrawalId: id });
    }),
  );

  return (
    <Screen
      title={t('wallet.withdraw.title')}
      footer={<SubmitButton label={t('wallet.withdraw.submit')} action={withdraw} />}
    >
      {wallet && <Fact label={t('wallet.available')} value={formatMoney(wallet.balance)} />}
      {wallet && wallet.balance < LEAST && !form.isDirty && (
        <Callout tone="warning" message={t('wallet.withdraw.tooLittle', { min: MIN_WITHDRAWAL })} />
      )}
      <PoundsField
        {...amount}
        label={t('wallet.amount')}
        hint={t('wallet.withdraw.minimum', { min: MIN_WITHDRAWAL })}
        inputMode="decimal"
      />
      {wallet && wallet.balance >= LEAST && (
        <Row>
          <Chip
            label={t('wallet.withdraw.all')}
            onPress={() => amount.onChange(poundsFigure(wallet.balance))}
          />
        </Row>
      )}
      <PayoutFields method={form.bind('method')} account={form.bind('accountDetails')} />
      <Text variant="caption">{t('wallet.withdraw.timing')}</Text>
    </Screen>
  );
};
