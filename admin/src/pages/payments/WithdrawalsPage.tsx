import type { PayoutView } from '@intercity/api-client';
import { SECOND } from '@intercity/domain/durations';
import {
  ACCOUNT_KEPT,
  WITHDRAWAL_REJECTIONS,
  WITHDRAWAL_STATUSES,
  type WithdrawalStatus,
} from '@intercity/domain/withdrawals';
import { type ReactNode, useState } from 'react';
import { send } from '../../api/client';
import { useList } from '../../api/queries';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Filter } from '../../components/Filter';
import { Page } from '../../components/Page';
import { RejectionForm } from '../../components/RejectionForm';
import { type Column, Table } from '../../components/Table';
import { useAddressParam } from '../../components/useAddressParam';
import { appText, reasonText, t } from '../../i18n';
import { PayDialog } from './PayDialog';
import { paymentColumns, PaymentDialog } from './PaymentDialog';
import { isPayable, isWithColleague, usePayoutRun } from './usePayoutRun';

// Nothing announces that a reservation has lapsed or that earnings have become payable.
const AS_TIME_PASSES = { refetchInterval: 30 * SECOND };

/** While it waits, only the pay dialog has the whole number, so nobody pays without reserving. */
const Destination = ({ status, method, accountDetails, isClosing }: PayoutView): ReactNode => (
  <span className="lines">
    <code dir="ltr">
      {status === 'requested' ? `…${accountDetails.slice(-4)}` : accountDetails}
    </code>
    <small>{appText(`wallet.withdraw.methods.${method}`)}</small>
    {isClosing && <Badge label={t('payments.closesAccount')} />}
  </span>
);

const PROGRESS_HEADINGS = {
  requested: 'common.status',
  paid: 'payments.bankReference',
  rejected: 'common.reason',
} as const;

const Progress = (payout: PayoutView): ReactNode => {
  const { status, obstacle, reservation, payableAt, reference, reason } = payout;
  if (status !== 'requested') return <bdi>{reference ?? reasonText(reason ?? '')}</bdi>;
  if (obstacle) {
    return (
      <span className="lines">
        <Badge tone="warning" label={t('payments.notYet')} />
        <small>{t(`payments.obstacles.${obstacle}`, { payableAt })}</small>
      </span>
    );
  }
  if (!reservation) return <Badge tone="success" label={t('payments.ready')} />;
  const { hasLapsed, operatorName, until } = reservation;
  return (
    <span className="lines">
      <Badge
        tone={hasLapsed ? 'warning' : 'info'}
        label={t(hasLapsed ? 'payments.reservation.unfinished' : 'payments.reservation.underWay')}
      />
      <small>{t('payments.reservation.holder', { operatorName, until })}</small>
    </span>
  );
};

export const WithdrawalsPage = (): ReactNode => {
  const [status, setStatus] = useAddressParam<WithdrawalStatus>('status', 'requested');
  const list = useList('listPayouts', { query: { status } }, AS_TIME_PASSES);
  const queue = list.data ?? [];
  const run = usePayoutRun(queue);
  const [rejecting, setRejecting] = useState<PayoutView>();

  const reject = async ({ id }: PayoutView, reason: string): Promise<void> => {
    await send('rejectWithdrawal', { id, body: { reason } });
    setRejecting(undefined);
  };
  const actions: Column<PayoutView> = [
    t('common.actions'),
    (payout) => (
      <div className="actions">
        {isPayable(payout) && (
          <ActionButton
            variant="success"
            label={t('payments.pay')}
            onClick={() => run.open(payout)}
          />
        )}
        {!isWithColleague(payout) && (
          <Button label={t('common.reject')} onClick={() => setRejecting(payout)} />
        )}
      </div>
    ),
  ];

  return (
    <Page
      title={t('common.pages.withdrawals')}
      tools={
        <Filter
          options={WITHDRAWAL_STATUSES}
          labelOf={(option) => appText(`wallet.withdrawal.status.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <Table
        list={list}
        empty={t('payments.noWithdrawals')}
        columns={[
          ...paymentColumns(),
          [t('payments.destination'), Destination],
          [t(PROGRESS_HEADINGS[status]), Progress],
          ...(status === 'requested' ? [actions] : []),
        ]}
      />
      {run.current && (
        <PayDialog
          key={run.current.id}
          payout={run.current}
          queue={queue}
          onPay={run.pay}
          onClose={run.stop}
        />
      )}
      {rejecting && (
        <PaymentDialog
          title={t('payments.rejectAndRefund')}
          payment={rejecting}
          queue={queue}
          onClose={() => setRejecting(undefined)}
        >
          <RejectionForm
            label={t('payments.rejectAndRefund')}
            readyReasons={WITHDRAWAL_REJECTIONS.filter(
              (reason) => rejecting.isClosing || reason !== ACCOUNT_KEPT,
            )}
            onSubmit={(reason) => reject(rejecting, reason)}
          />
        </PaymentDialog>
      )}
    </Page>
  );
};
