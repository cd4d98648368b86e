import type { DeletionCheck } from '@intercity/api-client';
import { type ReactNode, useState } from 'react';
import { deleteAccount } from '../../../api/accountDeletion';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Toggle } from '../../../components/inputs/Toggle';
import { Divider } from '../../../components/Layout';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { Blocker } from './Blocker';
import { ClosingWithdrawal } from './ClosingWithdrawal';

export const DeletionSteps = ({ blockers, balance }: DeletionCheck): ReactNode => {
  const [givesUp, setGivesUp] = useState(false);
  const remove = async (): Promise<void> => {
    await deleteAccount(balance);
    showToast(t('account.deletion.done'));
  };

  if (blockers.length > 0) {
    return (
      <Card title={t('account.deletion.blocked')}>
        {blockers.map((blocker) => (
          <Blocker key={blocker.code} problem={blocker} />
        ))}
      </Card>
    );
  }
  return (
    <>
      {balance > 0 && (
        <Card title={t('account.deletion.balance', { balance })}>
          {!givesUp && <ClosingWithdrawal amount={balance} />}
          <Divider />
          <Toggle label={t('account.deletion.giveUp')} value={givesUp} onChange={setGivesUp} />
        </Card>
      )}
      <ActionButton
        variant="danger"
        label={t('account.deletion.submit')}
        disabledReason={balance > 0 && !givesUp ? t('account.deletion.settleFirst') : undefined}
        asks={{
          title: t('account.deletion.question'),
          message: givesUp
            ? t('account.deletion.finalWithLoss', { balance })
            : t('account.deletion.final'),
          confirmLabel: t('account.deletion.confirm'),
          isDestructive: true,
        }}
        onPress={remove}
      />
    </>
  );
};
