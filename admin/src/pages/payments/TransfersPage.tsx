import type { TransferView } from '@intercity/api-client';
import { TOP_UP_STATUSES, type TopUpStatus, TRANSFER_REJECTIONS } from '@intercity/domain/top-ups';
import { type ReactNode, useState } from 'react';
import { send } from '../../api/client';
import { useList } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Filter } from '../../components/Filter';
import { Page } from '../../components/Page';
import { RejectionForm } from '../../components/RejectionForm';
import { SearchField } from '../../components/SearchField';
import { Table } from '../../components/Table';
import { showSuccess } from '../../components/Toast';
import { useAddressParam } from '../../components/useAddressParam';
import { reasonText, t } from '../../i18n';
import { paymentColumns, PaymentDialog } from './PaymentDialog';
import { ReferenceForm } from './ReferenceForm';

const Outcome = ({ status, reason }: TransferView): ReactNode => (
  <span className="lines">
    <Badge
      tone={status === 'done' ? 'success' : 'neutral'}
      label={t(`payments.transferStatus.${status}`)}
    />
    {reason !== null && <small>{reasonText(reason)}</small>}
  </span>
);

export const TransfersPage = (): ReactNode => {
  const [status, setStatus] = useAddressParam<TopUpStatus>('status', 'pending');
  const [reference, setReference] = useAddressParam('reference', '');
  const list = useList('listTransfers', { query: { status, reference } });
  const [open, setOpen] = useState<{ transfer: TransferView; verdict: 'credit' | 'refuse' }>();
  const close = (): void => setOpen(undefined);

  const credit = async (
    { id, amount, user }: TransferView,
    bankReference: string,
  ): Promise<void> => {
    await send('confirmTransfer', { id, body: { bankReference } }).then(close);
    showSuccess(t('payments.credited', { amount, name: user.name }));
  };
  const actionsFor = (transfer: TransferView): ReactNode =>
    transfer.status === 'pending' ? (
      <div className="actions">
        <Button
          variant="success"
          label={t('payments.credit')}
          onClick={() => setOpen({ transfer, verdict: 'credit' })}
        />
        <Button
          label={t('common.reject')}
          onClick={() => setOpen({ transfer, verdict: 'refuse' })}
        />
      </div>
    ) : (
      <Outcome {...transfer} />
    );

  return (
    <Page
      title={t('common.pages.transfers')}
      tools={
        !reference && (
          <Filter
            options={TOP_UP_STATUSES}
            labelOf={(option) => t(`payments.transferStatus.${option}`)}
            value={status}
            onChange={setStatus}
          />
        )
      }
    >
      <SearchField label={t('payments.findTransfer')} value={reference} onSearch={setReference} />
      <Table
        list={list}
        empty={t(reference ? 'payments.noSuchTransfer' : 'payments.noTransfers')}
        columns={[
          ...paymentColumns(),
          [t('payments.note'), (transfer) => <code>{transfer.reference}</code>],
          [t('common.actions'), actionsFor],
        ]}
      />
      {open && (
        <PaymentDialog
          title={t(`payments.${open.verdict}`)}
          payment={open.transfer}
          queue={list.data}
          onClose={close}
        >
          <Fact label={t('payments.note')}>
            <code>{open.transfer.reference}</code>
          </Fact>
          {open.verdict === 'credit' ? (
            <ReferenceForm
              label={t('payments.credit')}
              hint={t('payments.creditHint')}
              onSubmit={(bankReference) => credit(open.transfer, bankReference)}
            />
          ) : (
            <RejectionForm
              label={t('payments.refuse')}
              readyReasons={TRANSFER_REJECTIONS}
              onSubmit={(reason) =>
                send('rejectTransfer', { id: open.transfer.id, body: { reason } }).then(close)
              }
            />
          )}
        </PaymentDialog>
      )}
    </Page>
  );
};
