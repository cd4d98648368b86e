import type { TopUpView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { abandonTransfer, useTopUp } from '../../api/wallet';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { Receipt } from './Receipt';
import { TransferDetails } from './topUp/TransferDetails';

const TONES = {
  pending: 'warning',
  done: 'success',
  failed: 'danger',
  cancelled: 'neutral',
} as const;

const wentUnpaid = ({ status }: TopUpView): boolean =>
  status === 'failed' || status === 'cancelled';

const TopUpReceipt = ({ topUp }: { topUp: TopUpView }): ReactNode => {
  const { id, status, reference, transferTo } = topUp;
  return (
    <>
      <Receipt of={topUp} status={t(`wallet.topUp.status.${status}`)} tone={TONES[status]}>
        {!transferTo && <Fact label={t('wallet.reference')} value={reference} />}
        <TransferDetails topUp={topUp} />
      </Receipt>
      {wentUnpaid(topUp) && <Text tone="muted">{t('wallet.topUp.unchanged')}</Text>}
      {transferTo && (
        <ActionButton
          variant="secondary"
          label={t('wallet.transfer.abandon')}
          asks={{
            title: t('wallet.transfer.abandon'),
            message: t('wallet.transfer.abandonMessage'),
            confirmLabel: t('wallet.transfer.notSent'),
            isDestructive: true,
          }}
          onPress={() => abandonTransfer({ id })}
        />
      )}
    </>
  );
};

export const TopUpReceiptScreen = ({
  route,
  navigation,
}: ScreenProps<'TopUpReceipt'>): ReactNode => {
  const topUp = useTopUp({ id: route.params.topUpId });
  const tryAgain = topUp.data && wentUnpaid(topUp.data) && (
    <Button icon="add" label={t('wallet.topUp.title')} onPress={() => navigation.popTo('TopUp')} />
  );
  return (
    <Screen title={t('wallet.statement.type.topup')} onRefresh={topUp.refetch} footer={tryAgain}>
      <Loaded query={topUp} skeletonCards={1}>
        {(found) => <TopUpReceipt topUp={found} />}
      </Loaded>
    </Screen>
  );
};
