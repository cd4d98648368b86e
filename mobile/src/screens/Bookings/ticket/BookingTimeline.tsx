import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Timeline } from '../../../components/Timeline';
import { t } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';

export const BookingTimeline = ({ booking }: { booking: Ticket }): ReactNode => {
  const { createdAt, acceptedAt, tripChangedAt, trip, ending, endedAt } = booking;
  const lastMoment = endedAt ? Date.parse(endedAt) : Infinity;
  const events = [
    ['booked', createdAt],
    ['accepted', acceptedAt],
    ['changed', tripChangedAt],
    ['started', trip.startedAt],
    [ending, endedAt],
  ] as const;
  const steps = events
    .flatMap(([event, at]) => (event && at && Date.parse(at) <= lastMoment ? { event, at } : []))
    .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
    .map(({ event, at }) => ({
      title: t(`bookings.timeline.${event}`),
      aside: formatDateTime(at),
    }));
  return (
    <Card title={t('bookings.timeline.title')}>
      <Timeline steps={steps} />
    </Card>
  );
};
