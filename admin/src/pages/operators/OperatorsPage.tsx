import type { OperatorView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { send } from '../../api/client';
import { useAnswer, useList } from '../../api/queries';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { DialogButton } from '../../components/Dialog';
import { Page } from '../../components/Page';
import { Table } from '../../components/Table';
import { t } from '../../i18n';
import { NewOperatorForm, PasswordForm } from './OperatorForms';

const Access = ({ operator: { id, isDisabled } }: { operator: OperatorView }): ReactNode => {
  const me = useAnswer('getSignedInOperator', {}).data;
  return id === me?.id ? (
    <DialogButton label={t('team.changePassword')}>
      {(close) => <PasswordForm onDone={close} />}
    </DialogButton>
  ) : (
    <ActionButton
      label={t(isDisabled ? 'team.enable' : 'team.disable')}
      onClick={() => send(isDisabled ? 'enableOperator' : 'disableOperator', { id })}
    />
  );
};

export const OperatorsPage = (): ReactNode => (
  <Page
    title={t('common.pages.operators')}
    tools={
      <DialogButton variant="primary" label={t('team.add')}>
        {(close) => <NewOperatorForm onDone={close} />}
      </DialogButton>
    }
  >
    <Table
      list={useList('listOperators', {})}
      empty={t('team.add')}
      columns={[
        [t('team.name'), ({ id, name }) => <Link to={`/audit?operator=${id}`}>{name}</Link>],
        [t('common.email'), ({ email }) => email],
        [
          t('common.status'),
          ({ isDisabled }) => (
            <Badge
              tone={isDisabled ? 'neutral' : 'success'}
              label={t(isDisabled ? 'team.disabled' : 'team.active')}
            />
          ),
        ],
        [t('common.actions'), (operator) => <Access operator={operator} />],
      ]}
    />
  </Page>
);
