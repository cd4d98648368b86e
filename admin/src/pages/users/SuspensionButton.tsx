import type { Account } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { send } from '../../api/client';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { DialogButton } from '../../components/Dialog';
import { ReasonForm } from '../../components/ReasonForm';
import { t } from '../../i18n';

export const SuspensionButton = ({ user }: { user: Account }): ReactNode => {
  const { id, name, isDeleted, isSuspended } = user;
  if (isDeleted) return null;
  if (isSuspended) {
    return <ActionButton label={t('people.restore')} onClick={() => send('restoreUser', { id })} />;
  }
  return (
    <DialogButton label={t('people.suspend')}>
      {() => (
        <>
          <Callout tone="warning" message={t('people.suspensionEffects', { name })} />
          <ReasonForm
            variant="danger"
            label={t('people.suspend')}
            question={t('common.reason')}
            hint={t('common.operatorsRead')}
            onSubmit={(reason) => send('suspendUser', { id, body: { reason } })}
          />
        </>
      )}
    </DialogButton>
  );
};
