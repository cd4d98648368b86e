import type { CaseFile, CasePayment } from '@intercity/api-client';
import { readAmount } from '@intercity/domain/banking';
import { assertRefundable } from '@intercity/domain/cases';
import { poundsFigure } from '@intercity/domain/money';
import { type ReactNode, useState } from 'react';
import { send } from '../../api/client';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Button } from '../../components/Button';
import { Form, useForm } from '../../components/Form';
import { TextField } from '../../components/TextField';
import { showSuccess } from '../../components/Toast';
import { formatName, t } from '../../i18n';

interface RefundDialogProps {
  caseId: string;
  /** As it was when the dialog opened, so that a colleague's refund since then stops this one. */
  payment: CasePayment;
  onClose(): void;
}

const RefundDialog = ({ caseId, payment, onClose }: RefundDialogProps): ReactNode => {
  const { payer, refundable, isHeld } = payment;
  const form = useForm(
    { amount: poundsFigure(refundable) },
    {
      amount(typed) {
        const amount = readAmount(typed);
        assertRefundable(amount, refundable);
        return amount;
      },
    },
  );
  return (
    <Dialog title={t('cases.refunding', { name: payer.name })} onClose={onClose}>
      <Form
        form={form}
        label={t('cases.refund')}
        onSubmit={async ({ amount }) => {
          const body = { payerId: payer.id, amount, expectedRefundable: refundable };
          await send('refundCase', { id: caseId, body }).then(onClose);
          showSuccess(t('cases.refunded', { amount }));
        }}
      >
        <TextField
          {...form.bind('amount')}
          label={t('cases.refundAmount')}
          hint={t(isHeld ? 'cases.refundEndsJob' : 'cases.refundSource')}
          inputMode="decimal"
          dir="ltr"
        />
      </Form>
    </Dialog>
  );
};

export const CasePayments = ({ file }: { file: CaseFile }): ReactNode => {
  const [refunding, setRefunding] = useState<CasePayment>();
  return (
    <Card title={t('cases.payments')}>
      {file.payments.length === 0 && <small>{t('cases.nothingPaid')}</small>}
      {file.payments.map((payment) => (
        <div key={payment.payer.id} className="row spread">
          <span className="lines">
            <bdi>{formatName(payment.payer)}</bdi>
            <small>{t('cases.paid', { paid: payment.paid, refundable: payment.refundable })}</small>
          </span>
          {payment.refundable > 0 && (
            <Button label={t('cases.refund')} onClick={() => setRefunding(payment)} />
          )}
        </div>
      ))}
      {refunding && (
        <RefundDialog
          caseId={file.id}
          payment={refunding}
          onClose={() => setRefunding(undefined)}
        />
      )}
    </Card>
  );
};
