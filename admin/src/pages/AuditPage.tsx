import type { AuditEntryView } from '@intercity/api-client';
import { DOCUMENT_TYPES } from '@intercity/domain/documents';
import { piastres } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useList } from '../api/queries';
import { Filter } from '../components/Filter';
import { Page } from '../components/Page';
import { PersonLink } from '../components/PersonLink';
import { Table } from '../components/Table';
import { useAddressParam } from '../components/useAddressParam';
import { formatClock, formatDateParts, formatMoney, isolated, t } from '../i18n';
import { documentName } from './verification/DocumentCard';

const SCOPES = ['everything', 'decisions'] as const;
const IN_PIASTRES = ['amount', 'fuelPerLitre', 'wearPerKm'];

const momentText = ({ createdAt }: AuditEntryView): string =>
  `${formatDateParts(createdAt, { dateStyle: 'long' })} · ${formatClock(createdAt)}`;

const Action = ({ action, subjectId }: AuditEntryView): ReactNode => {
  const words = t(`audit.actions.${action}`, action);
  return /^(case|chat)\./.test(action) ? <Link to={`/cases/${subjectId}`}>{words}</Link> : words;
};

function detailText([name, value]: [string, string | number]): string {
  const type = DOCUMENT_TYPES.find((known) => known === value);
  if (type) return documentName({ type });
  return IN_PIASTRES.includes(name)
    ? formatMoney(piastres(Number(value)))
    : isolated(String(value));
}

const detailsText = ({ details }: AuditEntryView): string =>
  Object.entries(details)
    .filter(([name]) => !name.endsWith('Id'))
    .map(detailText)
    .join(' · ');

export const AuditPage = (): ReactNode => {
  const [scope, setScope] = useAddressParam<(typeof SCOPES)[number]>('show', 'everything');
  const [operatorId, setOperatorId] = useAddressParam('operator', '');
  const operators = useList('listOperators', {}).data;
  return (
    <Page
      title={t('common.pages.audit')}
      tools={
        <>
          <select
            aria-label={t('audit.operator')}
            value={operatorId}
            onChange={({ target }) => setOperatorId(target.value)}
          >
            <option value="">{t('audit.everyone')}</option>
            {operators?.map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </select>
          <Filter
            options={SCOPES}
            labelOf={(option) => t(`audit.${option}`)}
            value={scope}
            onChange={setScope}
          />
        </>
      }
    >
      <Table
        list={useList('listAuditEntries', {
          query: { operatorId, decisionsOnly: scope === 'decisions' },
        })}
        empty={t('audit.empty')}
        columns={[
          [t('common.when'), momentText],
          [t('audit.operator'), ({ operatorName }) => operatorName],
          [t('audit.action'), Action],
          [t('common.person'), ({ person }) => person && <PersonLink person={person} />],
          [t('audit.details'), detailsText],
        ]}
      />
    </Page>
  );
};
