import type { WithdrawalDetails } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { useWithdrawal } from '../../api/wallet';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Fact } from '../../components/Fact';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatDateTime, isolated } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { SupportRow } from '../Account/SupportRow';
import { Receipt } from './Receipt';
import { formatPayoutAccount } from './withdraw/payoutForm';

const TONES = { requested: 'warning', paid: 'success', rejected: 'danger' } as const;

const PayoutTiming = ({ payableAt, createdAt, awaitsReport }: WithdrawalDetails): ReactNode => {
  const now = useNow();
  if (awaitsReport) {
    return (
      <Callout tone="warning" icon="time" message={t('wallet.withdrawal.awaitsReport')}>
        <SupportRow />
      </Callout>
    );
  }
  const mustWait = payableAt !== createdAt && new Date(payableAt) > now;
  return (
    <>
      <Fact
        label={t('wallet.withdrawal.earliest')}
        value={mustWait ? formatDateTime(payableAt) : t('wallet.withdrawal.anyTime')}
      />
      <Callout
        tone="neutral"
        icon="time"
        message={t(mustWait ? 'wallet.withdrawal.recentEarnings' : 'wallet.withdrawal.queued')}
      />
    </>
  );
};

const WithdrawalReceipt = ({ withdrawal }: { withdrawal: WithdrawalDetails }): ReactNode => {
  const { status, method, reference, decidedAt } = withdrawal;
  return (
    <Receipt of={withdrawal} status={t(`wallet.withdrawal.status.${status}`)} tone={TONES[status]}>
      <Fact
        label={t(`wallet.withdraw.methods.${method}`)}
        value={formatPayoutAccount(withdrawal)}
      />
      {status === 'requested' && <PayoutTiming {...withdrawal} />}
      {status === 'paid' && decidedAt && (
        <Fact label={t('wallet.withdrawal.paidAt')} value={formatDateTime(decidedAt)} />
      )}
      {reference !== null && <Fact label={t('wallet.reference')} value={isolated(reference)} />}
      {status === 'rejected' && <Callout icon="wallet" message={t('wallet.withdrawal.returned')} />}
    </Receipt>
  );
};

export const WithdrawalScreen = ({ route, navigation }: ScreenProps<'Withdrawal'>): ReactNode => {
  const withdrawal = useWithdrawal({ id: route.params.withdrawalId });
  const aboutClosing = withdrawal.data?.isClosing && withdrawal.data.status === 'requested' && (
    <Button
      variant="secondary"
      label={t('account.deletion.closing.title')}
      onPress={() => navigation.popTo('DeleteAccount')}
    />
  );
  return (
    <Screen
      title={t('wallet.withdrawal.title')}
      onRefresh={withdrawal.refetch}
      footer={aboutClosing}
    >
      <Loaded query={withdrawal} skeletonCards={1}>
        {(found) => <WithdrawalReceipt withdrawal={found} />}
      </Loaded>
    </Screen>
  );
};
