import type { PayoutView } from '@intercity/api-client';
import { nationalNumber } from '@intercity/domain/phone';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Fact } from '../../components/Fact';
import { showSuccess } from '../../components/Toast';
import { appText, t } from '../../i18n';
import { PaymentDialog } from './PaymentDialog';
import { ReferenceForm } from './ReferenceForm';

interface PayDialogProps {
  payout: PayoutView;
  queue: PayoutView[];
  onPay(payout: PayoutView, reference: string): Promise<void>;
  onClose(): void;
}

const Destination = ({ method, accountDetails }: PayoutView): ReactNode => {
  const account = method === 'bank' ? accountDetails : nationalNumber(accountDetails);
  const copy = async (): Promise<void> => {
    await navigator.clipboard.writeText(account);
    showSuccess(appText('wallet.transfer.copied'));
  };
  return (
    <Fact label={appText(`wallet.withdraw.methods.${method}`)}>
      <span className="row">
        <code dir="ltr">{account}</code>
        <ActionButton label={t('payments.copy')} onClick={copy} />
      </span>
    </Fact>
  );
};

/** Whether it is still safe to send the money. */
const Clearance = ({ id, obstacle, payableAt, reservation }: PayoutView): ReactNode => {
  if (obstacle) {
    return <Callout tone="danger" message={t(`payments.obstacles.${obstacle}`, { payableAt })} />;
  }
  if (!reservation || reservation.hasLapsed) {
    return (
      <Callout tone="danger" message={t('payments.reservation.lapsed')}>
        <ActionButton
          label={t('payments.reservation.renew')}
          onClick={() => send('reserveWithdrawal', { id })}
        />
      </Callout>
    );
  }
  const { isMine, operatorName, until } = reservation;
  return isMine ? (
    <Callout message={t('payments.reservation.yours', { until })} />
  ) : (
    <Callout tone="danger" message={t('payments.reservation.lost', { operatorName })} />
  );
};

export const PayDialog = ({ payout, queue, onPay, onClose }: PayDialogProps): ReactNode => {
  const latest = queue.find(({ id }) => id === payout.id);
  const operatorName = payout.reservation?.operatorName;
  return (
    <PaymentDialog title={t('payments.paying')} payment={payout} queue={queue} onClose={onClose}>
      <Destination {...payout} />
      {operatorName !== undefined && (
        <Callout tone="warning" message={t('payments.reservation.inherited', { operatorName })} />
      )}
      {payout.isClosing && <Callout tone="warning" message={t('payments.closingEffects')} />}
      {latest && <Clearance {...latest} />}
      <ReferenceForm
        label={t('payments.markPaid')}
        hint={t('payments.payHint')}
        onSubmit={(reference) => onPay(payout, reference)}
      />
    </PaymentDialog>
  );
};
