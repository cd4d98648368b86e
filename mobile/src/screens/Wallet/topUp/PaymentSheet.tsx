import type { TopUpView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { cancelTopUp, confirmTopUp, failTopUp } from '../../../api/wallet';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Sheet } from '../../../components/Sheet';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { BigAmount } from '../BigAmount';
import { TransferDetails } from './TransferDetails';

interface PaymentSheetProps {
  topUp: TopUpView;
  /** Gets the top-up as it stands when the person is done with it. */
  onFinish(topUp: TopUpView): void;
  onCancel(): void;
}

const LocalPayment = ({ topUp: { id, amount }, onFinish }: PaymentSheetProps): ReactNode => (
  <>
    <Callout tone="warning" icon="flask" message={t('wallet.topUp.trial')} />
    <ActionButton
      label={t('wallet.topUp.confirm', { amount })}
      onPress={() => confirmTopUp({ id }).then(onFinish)}
    />
    <ActionButton
      variant="link"
      label={t('wallet.topUp.fail')}
      onPress={() => failTopUp({ id }).then(onFinish)}
    />
  </>
);

export const PaymentSheet = (props: PaymentSheetProps): ReactNode => {
  const { topUp, onFinish, onCancel } = props;
  const isTransfer = topUp.gateway === 'transfer';
  // A transfer may be on its way already, so closing the sheet leaves it waiting in the wallet.
  const leaveWaiting = (): void => onFinish(topUp);
  // If this call is lost, the session expires by itself.
  const cancel = useAction(() => {
    onCancel();
    return cancelTopUp({ id: topUp.id });
  });

  return (
    <Sheet
      isOpen
      title={t('wallet.topUp.sheetTitle')}
      onClose={isTransfer ? leaveWaiting : cancel.run}
    >
      <BigAmount label={t('wallet.amount')} amount={topUp.amount} />
      <TransferDetails topUp={topUp} />
      {isTransfer ? (
        <Button label={t('wallet.transfer.sent')} onPress={leaveWaiting} />
      ) : (
        <LocalPayment {...props} />
      )}
    </Sheet>
  );
};
