import type { PayoutView } from '@intercity/api-client';
import {
  WITHDRAWAL_REJECTIONS,
  WITHDRAWAL_STATUSES,
  type WithdrawalStatus,
} from '@intercity/domain/withdrawals';
import { type ReactNode, useState } from 'react';
import { send } from '../../api/client';
import { useList } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { ChoiceField } from '../../components/ChoiceField';
import { Fact } from '../../components/Fact';
import { Page } from '../../components/Page';
import { RejectionForm } from '../../components/RejectionForm';
import { type Column, Table } from '../../components/Table';
import { showSuccess } from '../../components/Toast';
import { useAddressParam } from '../../components/useAddressParam';
import { appText, reasonText, t } from '../../i18n';
import { paymentColumns, PaymentDialog } from './PaymentDialog';
import { ReferenceForm } from './ReferenceForm';

const Destination = ({ method, accountDetails }: PayoutView): ReactNode => (
  <span className="lines">
    <code dir="ltr">{accountDetails}</code>
    <small>{appText(`wallet.withdraw.methods.${method}`)}</small>
  </span>
);

const Progress = ({ status, obstacle, payableAt, reference, reason }: PayoutView): ReactNode => {
  if (status !== 'requested') return <bdi>{reference ?? reasonText(reason ?? '')}</bdi>;
  if (!obstacle) return <Badge tone="success" label={t('payments.ready')} />;
  return (
    <span className="lines">
      <Badge tone="warning" label={t('payments.notYet')} />
      <small>{t(`payments.obstacles.${obstacle}`, { payableAt })}</small>
    </span>
  );
};

export const WithdrawalsPage = (): ReactNode => {
  const [status, setStatus] = useAddressParam<WithdrawalStatus>('status', 'requested');
  const list = useList('listPayouts', { query: { status } });
  const queue = list.data ?? [];
  const [paying, setPaying] = useState<PayoutView>();
  const [rejecting, setRejecting] = useState<PayoutView>();
  const obstacle = queue.find(({ id }) => id === paying?.id)?.obstacle;

  const pay = async ({ id, amount, user }: PayoutView, reference: string): Promise<void> => {
    await send('payWithdrawal', { id, body: { reference } });
    showSuccess(t('payments.paid', { amount, name: user.name }));
    setPaying((open) => open && queue.find((next) => next.id > id && !next.obstacle));
  };
  const reject = async ({ id }: PayoutView, reason: string): Promise<void> => {
    await send('rejectWithdrawal', { id, body: { reason } });
    setRejecting(undefined);
  };
  const actions: Column<PayoutView> = [
    t('common.actions'),
    (payout) => (
      <div className="actions">
        <Button
          variant="success"
          label={t('payments.pay')}
          disabled={payout.obstacle !== null}
          onClick={() => setPaying(payout)}
        />
        <Button label={t('common.reject')} onClick={() => setRejecting(payout)} />
      </div>
    ),
  ];

  return (
    <Page
      title={t('common.pages.withdrawals')}
      tools={
        <ChoiceField
          hideLabel
          label={t('common.show')}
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
          [t('common.status'), Progress],
          ...(status === 'requested' ? [actions] : []),
        ]}
      />
      {paying && (
        <PaymentDialog
          key={paying.id}
          title={t('payments.paying')}
          payment={paying}
          queue={queue}
          onClose={() => setPaying(undefined)}
        >
          <Fact label={t('payments.destination')}>
            <Destination {...paying} />
          </Fact>
          {obstacle && (
            <Callout
              tone="danger"
              message={t(`payments.obstacles.${obstacle}`, { payableAt: paying.payableAt })}
            />
          )}
          <ReferenceForm
            label={t('payments.markPaid')}
            hint={t('payments.payHint')}
            onSubmit={(reference) => pay(paying, reference)}
          />
        </PaymentDialog>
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
            readyReasons={WITHDRAWAL_REJECTIONS}
            onSubmit={(reason) => reject(rejecting, reason)}
          />
        </PaymentDialog>
      )}
    </Page>
  );
};
