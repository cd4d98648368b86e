import type { UserFile } from '@intercity/api-client';
import { type ReactNode, useState } from 'react';
import { useParams } from 'react-router';
import { useAnswer, useList } from '../../api/queries';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Dialog } from '../../components/Dialog';
import { Fact } from '../../components/Fact';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Standing } from '../../components/Standing';
import { Table } from '../../components/Table';
import { appText, formatDateTime, formatMoney, formatName, t, transactionText } from '../../i18n';
import { CaseTable } from '../cases/CaseTable';
import { Strikes } from './Strikes';
import { SuspensionButton } from './SuspensionButton';
import { UserDocuments } from './UserDocuments';

const Profile = (user: UserFile): ReactNode => {
  const [showsDocuments, setShowsDocuments] = useState(false);
  return (
    <Card
      title={t('people.account')}
      aside={<Button label={t('people.documents')} onClick={() => setShowsDocuments(true)} />}
    >
      <Fact label={appText('common.signIn.phone')}>
        <code dir="ltr">{user.phone}</code>
      </Fact>
      {user.email && <Fact label={t('common.email')}>{user.email}</Fact>}
      {user.gender && (
        <Fact label={t('verification.gender')}>{t(`people.genders.${user.gender}`)}</Fact>
      )}
      <Fact label={t('people.rating')}>
        {user.ratingCount > 0
          ? `${user.ratingAvg.toFixed(1)} ★ (${user.ratingCount})`
          : appText('common.person.unrated')}
      </Fact>
      <Fact label={appText('wallet.available')}>{formatMoney(user.wallet.balance)}</Fact>
      <Fact label={appText('wallet.held')}>{formatMoney(user.wallet.held)}</Fact>
      {showsDocuments && (
        <Dialog wide title={formatName(user)} onClose={() => setShowsDocuments(false)}>
          <UserDocuments user={user} />
        </Dialog>
      )}
    </Card>
  );
};

const Statement = ({ id }: UserFile): ReactNode => (
  <Table
    list={useList('listUserTransactions', { id })}
    empty={appText('wallet.statement.emptyTitle')}
    columns={[
      [t('common.when'), ({ createdAt }) => formatDateTime(createdAt)],
      [t('people.transaction'), transactionText],
      [t('common.amount'), ({ amount }) => formatMoney(amount)],
      [
        t('common.status'),
        ({ status }) =>
          appText(status === 'done' ? 'common.done' : `wallet.statement.status.${status}`),
      ],
    ]}
  />
);

export const UserPage = (): ReactNode => {
  const { id = '' } = useParams();
  return (
    <Loaded query={useAnswer('getUserFile', { id })}>
      {(user) => (
        <Page
          title={formatName(user) || t('common.person')}
          tools={
            <>
              <Standing user={user} />
              <SuspensionButton user={user} />
            </>
          }
        >
          {user.suspensionReason && (
            <Callout
              tone="warning"
              message={t('people.suspendedFor', { reason: user.suspensionReason })}
            />
          )}
          <div className="columns">
            <Profile {...user} />
            <Card title={t('people.strikes')}>
              <Strikes userId={id} />
            </Card>
          </div>
          <h2>{t('common.pages.cases')}</h2>
          <CaseTable query={{ userId: id }} />
          <h2>{appText('wallet.statement.title')}</h2>
          <Statement {...user} />
        </Page>
      )}
    </Loaded>
  );
};
