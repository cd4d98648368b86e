import { CASE_STATUSES, type CaseStatus } from '@intercity/domain/cases';
import type { ReactNode } from 'react';
import { Filter } from '../../components/Filter';
import { Page } from '../../components/Page';
import { useAddressParam } from '../../components/useAddressParam';
import { t } from '../../i18n';
import { CaseTable } from './CaseTable';

export const CasesPage = (): ReactNode => {
  const [status, setStatus] = useAddressParam<CaseStatus>('status', 'open');
  return (
    <Page
      title={t('common.pages.cases')}
      tools={
        <Filter
          options={CASE_STATUSES}
          labelOf={(option) => t(`cases.status.${option}`)}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <CaseTable query={{ status }} />
    </Page>
  );
};
