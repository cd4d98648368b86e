import type { CaseSummary, Input } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useList } from '../../api/queries';
import { Badge } from '../../components/Badge';
import { PersonLink } from '../../components/PersonLink';
import { Table } from '../../components/Table';
import { formatDateTime, t } from '../../i18n';

const TONES = { sos: 'danger', dispute: 'warning', report: 'info' } as const;

export const CaseBadges = ({ kind, status }: CaseSummary): ReactNode => (
  <span className="row">
    <Badge tone={TONES[kind]} label={t(`cases.kinds.${kind}`)} />
    {status === 'resolved' && <Badge tone="success" label={t('cases.status.resolved')} />}
  </span>
);

export const CaseTable = ({ query }: Input<'listCases'>): ReactNode => (
  <Table
    list={useList('listCases', { query })}
    empty={t('cases.empty')}
    columns={[
      [t('cases.kind'), CaseBadges],
      [
        t('common.reason'),
        ({ id, reason, subjectKind }) => (
          <span className="lines">
            <Link to={`/cases/${id}`}>{t(`cases.reasons.${reason}`)}</Link>
            <small>{t(`cases.subjects.${subjectKind}.name`)}</small>
          </span>
        ),
      ],
      [
        t('cases.from'),
        ({ reporter }) => (reporter ? <PersonLink person={reporter} /> : t('cases.byDeadline')),
      ],
      [t('cases.against'), ({ against }) => against && <PersonLink person={against} />],
      [t('common.when'), ({ createdAt }) => formatDateTime(createdAt)],
    ]}
  />
);
