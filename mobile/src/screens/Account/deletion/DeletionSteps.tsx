import type { DeletionCheck } from '@intercity/api-client';
import { type ReactNode, useState } from 'react';
import { deleteAccount } from '../../../api/accountDeletion';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { Toggle } from '../../../components/inputs/Toggle';
import { Divider } from '../../../components/Layout';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';
import { AccountClosing } from './AccountClosing';
import { Blocker } from './Blocker';
import { ClosingWithdrawal } from './ClosingWithdrawal';

export const DeletionSteps = ({
  blockers,
  balance,
  closingWithdrawal,
}: DeletionCheck): ReactNode => {
  const [givesUp, setGivesUp] = useState(false);
  const remove = async (): Promise<void> => {
    await deleteAccount(balance);
    showToast(t('account.deletion.done'));
  };

  if (closingWithdrawal) {
    // A report only delays the payout, as the withdrawal's own screen explains.
    const isInUse = balance > 0 || blockers.some(({ code }) => code !== 'REPORT_UNDER_REVIEW');
    return <AccountClosing withdrawal={closingWithdrawal} isInUse={isInUse} />;
  }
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
      {(balance === 0 || givesUp) && (
        <ActionButton
          variant="danger"
          label={t('account.deletion.submit')}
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
      )}
    </>
  );
};
