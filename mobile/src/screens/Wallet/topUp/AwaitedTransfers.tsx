import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAwaitedTransfers } from '../../../api/wallet';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { t } from '../../../i18n';

export const AwaitedTransfers = (): ReactNode => {
  const navigation = useNavigation();
  return useAwaitedTransfers().data?.items.map(({ id, amount, reference }) => (
    <Card key={id} tone="warning">
      <MenuRow
        icon="time"
        tone="warning"
        label={t('wallet.transfer.awaited', { amount })}
        detail={reference}
        onPress={() => navigation.navigate('TopUpReceipt', { topUpId: id })}
      />
    </Card>
  ));
};
