import type { ReactNode } from 'react';
import { useList } from '../../api/queries';
import { Page } from '../../components/Page';
import { PersonLink } from '../../components/PersonLink';
import { SearchField } from '../../components/SearchField';
import { Standing } from '../../components/Standing';
import { Table } from '../../components/Table';
import { useAddressParam } from '../../components/useAddressParam';
import { formatDateParts, t } from '../../i18n';

export const UsersPage = (): ReactNode => {
  const [q, setQ] = useAddressParam('q', '');
  return (
    <Page title={t('common.pages.users')}>
      <SearchField label={t('people.search')} value={q} onSearch={setQ} />
      <Table
        list={useList('findUsers', { query: { q } })}
        empty={t('people.nobody')}
        columns={[
          [t('common.person'), (user) => <PersonLink person={user} />],
          [t('common.status'), (user) => <Standing user={user} />],
          [
            t('people.joined'),
            ({ createdAt }) => formatDateParts(createdAt, { dateStyle: 'long' }),
          ],
        ]}
      />
    </Page>
  );
};
