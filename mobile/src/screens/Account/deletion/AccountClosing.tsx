import type { WithdrawalView } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { keepAccount } from '../../../api/accountDeletion';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';

interface AccountClosingProps {
  withdrawal: WithdrawalView;
  isInUse: boolean;
}

async function keep(): Promise<void> {
  await keepAccount({});
  showToast(t('account.deletion.closing.kept'));
}

/** The wait between asking for a closing withdrawal and its payment, which deletes the account. */
export const AccountClosing = ({
  withdrawal: { id, amount },
  isInUse,
}: AccountClosingProps): ReactNode => {
  const { navigate } = useNavigation();
  return (
    <Card title={isInUse ? undefined : t('account.deletion.closing.title')}>
      <Callout
        tone="warning"
        icon="time"
        message={t(`account.deletion.closing.${isInUse ? 'inUse' : 'waiting'}`, { amount })}
      />
      <ActionButton label={t('account.deletion.closing.keep')} onPress={keep} />
      <Button
        variant="secondary"
        label={t('account.deletion.closing.receipt')}
        onPress={() => navigate('Withdrawal', { withdrawalId: id })}
      />
    </Card>
  );
};
