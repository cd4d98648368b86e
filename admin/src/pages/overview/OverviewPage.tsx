import { ACTIVITY_DAYS, queueSizeText } from '@intercity/domain/operators';
import { type ReactNode, useState } from 'react';
import { ON_OPENING, useAnswer } from '../../api/queries';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { Filter } from '../../components/Filter';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { appText, t } from '../../i18n';
import { ActivityChart } from './ActivityChart';

const PERIODS = [7, ACTIVITY_DAYS.default, ACTIVITY_DAYS.max];

export const OverviewPage = (): ReactNode => {
  const [days, setDays] = useState<number>(ACTIVITY_DAYS.default);
  return (
    <Page title={t('common.pages.overview')}>
      <Loaded query={useAnswer('getQueueSizes', {})}>
        {(waiting) => (
          <div className="figures">
            <Figure to="/cases" label={t('overview.cases')} value={queueSizeText(waiting.cases)} />
            <Figure
              to="/verification"
              label={t('overview.documents')}
              value={queueSizeText(waiting.documents)}
            />
            <Figure
              to="/withdrawals"
              label={t('overview.withdrawals')}
              value={queueSizeText(waiting.withdrawals)}
            />
            <Figure
              to="/transfers"
              label={t('overview.transfers')}
              value={queueSizeText(waiting.transfers)}
            />
          </div>
        )}
      </Loaded>
      <Card
        title={t('overview.activity')}
        aside={
          <Filter
            options={PERIODS}
            labelOf={(count) => appText('common.units.days', { count })}
            value={days}
            onChange={setDays}
          />
        }
      >
        <Loaded query={useAnswer('getActivity', { query: { days } }, ON_OPENING)}>
          {(activity) => <ActivityChart days={activity.days} />}
        </Loaded>
      </Card>
    </Page>
  );
};
