import type { Ticket } from '@intercity/api-client';
import type { Instant } from '@intercity/domain/cairo-time';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Divider, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Timeline, type TimelineStep } from '../../../components/Timeline';
import { VehicleSummary } from '../../../components/trips/VehicleSummary';
import { t } from '../../../i18n';
import { formatClock, formatDate, formatPlace, isolated } from '../../../i18n/format';
import { BookingPills } from '../BookingPills';

/** All that a rider needs at the roadside: when, where, how many seats and which car. */
export const TicketCard = ({ booking }: { booking: Ticket }): ReactNode => {
  const { status, departAt, trip } = booking;
  const { plate } = trip.car;
  const stop = (placeId: string, at: Instant): TimelineStep => ({
    title: formatPlace(placeId),
    aside: formatClock(at),
    detail: trip.stops.find((each) => each.placeId === placeId)?.meetingPoint || undefined,
  });
  return (
    <Card tone={status === 'accepted' ? 'accent' : undefined}>
      <Row spread align="flex-start">
        <Stack gap="none">
          <Text variant="title">{formatClock(departAt)}</Text>
          <Text tone="muted">{formatDate(departAt)}</Text>
        </Stack>
        <Stack gap="xs" align="flex-end">
          <BookingPills booking={booking} />
        </Stack>
      </Row>
      <Timeline
        steps={[stop(booking.fromPlaceId, departAt), stop(booking.toPlaceId, booking.arriveAt)]}
      />
      <Divider />
      <Stack gap="xs">
        <VehicleSummary car={{ ...trip.car, plate: null }} />
        {plate !== null && (
          <Fact isTotal label={t('bookings.ticket.plate')} value={isolated(plate)} />
        )}
        {status === 'pending' && (
          <Fact
            tone="muted"
            label={t('bookings.ticket.plate')}
            value={t('bookings.ticket.plateLater')}
          />
        )}
      </Stack>
    </Card>
  );
};
