import type { ReactNode } from 'react';
import { useTransactions, useWallet } from '../../api/wallet';
import { DayHeading } from '../../components/DayHeading';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { BalanceCard } from './BalanceCard';
import { AwaitedTransfers } from './topUp/AwaitedTransfers';
import { TransactionRow } from './TransactionRow';

const WalletSummary = (): ReactNode => (
  <>
    <Loaded query={useWallet()} skeletonCards={1}>
      {(wallet) => <BalanceCard {...wallet} />}
    </Loaded>
    <AwaitedTransfers />
    <Heading>{t('wallet.statement.title')}</Heading>
  </>
);

export const WalletScreen = (): ReactNode => (
  <Screen scrolls={false}>
    <PagedList
      query={useTransactions()}
      header={<WalletSummary />}
      renderItem={(transaction, previous) => (
        <Stack gap="sm">
          <DayHeading at={transaction.createdAt} previous={previous?.createdAt} />
          <TransactionRow transaction={transaction} />
        </Stack>
      )}
      empty={
        <EmptyState
          title={t('wallet.statement.emptyTitle')}
          message={t('wallet.statement.emptyMessage')}
        />
      }
    />
  </Screen>
);
