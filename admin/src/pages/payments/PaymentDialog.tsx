import type { PayoutView, TransferView } from '@intercity/api-client';
import { useIsMutating } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { Fact } from '../../components/Fact';
import { PersonLink } from '../../components/PersonLink';
import { Standing } from '../../components/Standing';
import type { Column } from '../../components/Table';
import { formatDateTime, formatMoney, formatName, t } from '../../i18n';

type Payment = PayoutView | TransferView;

interface PaymentDialogProps extends PropsWithChildren {
  title: string;
  payment: Payment;
  /** The list as it is now, which tells whether a colleague has decided this meanwhile. */
  queue: Payment[] | undefined;
  onClose(): void;
}

export const paymentColumns = (): Column<Payment>[] => [
  [t('common.person'), ({ user }) => <PersonLink person={user} />],
  [t('common.amount'), ({ amount }) => <strong>{formatMoney(amount)}</strong>],
  [t('common.when'), ({ createdAt }) => formatDateTime(createdAt)],
];

export const PaymentDialog = ({
  payment,
  queue,
  children,
  ...dialog
}: PaymentDialogProps): ReactNode => {
  const isDeciding = useIsMutating() > 0;
  const isWaiting = queue?.some(({ id, status }) => id === payment.id && status === payment.status);
  return (
    <Dialog {...dialog}>
      <Fact label={t('common.person')}>
        <span className="row">
          <bdi>{formatName(payment.user)}</bdi>
          <Standing user={payment.user} />
        </span>
      </Fact>
      <Fact label={t('common.amount')}>
        <strong>{formatMoney(payment.amount)}</strong>
      </Fact>
      {isWaiting || isDeciding ? (
        children
      ) : (
        <Callout tone="danger" message={t('common.takenByOther')} />
      )}
    </Dialog>
  );
};
