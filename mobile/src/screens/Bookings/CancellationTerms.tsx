import { type Instant, toInstant } from '@intercity/domain/cairo-time';
import {
  FREE_CANCELLATION_HOURS,
  freeCancellationUntil,
  isLateCancellation,
  LATE_REFUND_PERCENT,
} from '@intercity/domain/cancellation';
import { MINUTE } from '@intercity/domain/durations';
import { LATE_START } from '@intercity/domain/trip';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';

interface TermsProps {
  departAt: Instant;
}

export const CancellationDeadline = ({ departAt }: TermsProps): ReactNode => {
  const startsAt = new Date(departAt);
  const isLate = isLateCancellation(startsAt, useNow());
  const percent = LATE_REFUND_PERCENT;
  const until = toInstant(freeCancellationUntil(startsAt));
  return (
    <Text variant="label" tone={isLate ? 'warning' : 'success'}>
      {isLate
        ? t('bookings.terms.late', { hours: FREE_CANCELLATION_HOURS, percent })
        : t('bookings.terms.freeUntil', { until, percent })}
    </Text>
  );
};

export const CancellationTerms = ({
  departAt,
  children,
}: PropsWithChildren<TermsProps>): ReactNode => (
  <Card title={t('bookings.terms.title')}>
    {children}
    <CancellationDeadline departAt={departAt} />
    <Text variant="caption">{t('bookings.terms.always', { minutes: LATE_START / MINUTE })}</Text>
  </Card>
);
