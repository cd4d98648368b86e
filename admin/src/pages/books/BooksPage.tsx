import type { ReconciliationReport } from '@intercity/api-client';
import { piastres } from '@intercity/domain/money';
import type { PropsWithChildren, ReactNode } from 'react';
import { Link } from 'react-router';
import { ON_OPENING, useAnswer } from '../../api/queries';
import { ActionButton } from '../../components/ActionButton';
import { Badge } from '../../components/Badge';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { formatMoney, t } from '../../i18n';
import { ExportForm } from './ExportForm';

const TOTALS = ['moneyIn', 'moneyOut', 'moneyOwed', 'fees'] as const;
const MISMATCHES = ['walletMismatches', 'holdMismatches'] as const;

const Check = ({
  label,
  passes,
  children,
}: PropsWithChildren<{ label: string; passes: boolean }>): ReactNode => (
  <div className="row">
    <Badge
      tone={passes ? 'success' : 'danger'}
      label={t(passes ? 'books.passes' : 'books.fails')}
    />
    {label}
    {!passes && children}
  </div>
);

const Reconciliation = (report: ReconciliationReport): ReactNode => {
  const difference = piastres(report.moneyIn - report.moneyOut - report.moneyOwed - report.fees);
  return (
    <>
      <Callout
        tone={report.balanced ? 'success' : 'danger'}
        message={t(report.balanced ? 'books.balanced' : 'books.unbalanced')}
      />
      <div className="figures amounts">
        {TOTALS.map((total) => (
          <Figure key={total} label={t(`books.${total}`)} value={formatMoney(report[total])} />
        ))}
      </div>
      <Card title={t('books.checks')}>
        <Check label={t('books.equation')} passes={difference === 0}>
          <strong>{t('books.difference', { difference })}</strong>
        </Check>
        {MISMATCHES.map((kind) => (
          <Check key={kind} label={t(`books.${kind}`)} passes={report[kind].length === 0}>
            {report[kind].map((userId) => (
              <Link key={userId} to={`/users/${userId}`}>
                {userId}
              </Link>
            ))}
          </Check>
        ))}
      </Card>
    </>
  );
};

export const BooksPage = (): ReactNode => {
  const reconciliation = useAnswer('reconcileLedger', {}, ON_OPENING);
  return (
    <Page
      title={t('common.pages.books')}
      tools={<ActionButton label={t('books.recompute')} onClick={reconciliation.refetch} />}
    >
      <Loaded query={reconciliation}>{(report) => <Reconciliation {...report} />}</Loaded>
      <div className="narrow">
        <Card title={t('books.export')}>
          <ExportForm />
        </Card>
      </div>
    </Page>
  );
};
