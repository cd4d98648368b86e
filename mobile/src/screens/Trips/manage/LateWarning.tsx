import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { ABANDONED_AFTER } from '@intercity/domain/trip';
import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';

export const LateWarning = ({ departAt }: { departAt: Instant }): ReactNode => {
  const departure = new Date(departAt);
  const deadline = toInstant(later(departure, ABANDONED_AFTER));
  return (
    useNow() > departure && (
      <Callout tone="warning" icon="alarm" message={t('trips.manage.late', { deadline })} />
    )
  );
};
