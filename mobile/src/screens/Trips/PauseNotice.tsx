import type { ReactNode } from 'react';
import { useStrikes } from '../../api/trips';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';

export const PauseNotice = (): ReactNode => {
  const until = useStrikes().data?.pages[0]?.pausedUntil;
  return until ? (
    <Callout
      tone="warning"
      icon="pause-circle"
      message={t('trips.notices.posting_paused', { until })}
    />
  ) : null;
};
