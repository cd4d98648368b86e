import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useRecentWithdrawals } from '../../../api/wallet';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { t } from '../../../i18n';

export const ClosingReminder = (): ReactNode => {
  const { navigate } = useNavigation();
  const withdrawals = useRecentWithdrawals().data?.items;
  if (!withdrawals?.some(({ isClosing, status }) => isClosing && status === 'requested'))
    return null;
  return (
    <Card tone="warning">
      <MenuRow
        icon="time"
        tone="warning"
        label={t('account.deletion.closing.title')}
        onPress={() => navigate('DeleteAccount')}
      />
    </Card>
  );
};
