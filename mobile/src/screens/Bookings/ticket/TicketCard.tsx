import type { Ticket } from '@intercity/api-client';
import type { Instant } from '@intercity/domain/cairo-time';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Divider, Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { DriverAndCar } from '../../../components/trips/DriverAndCar';
import { type ListedStop, StopList } from '../../../components/trips/StopList';
import { t } from '../../../i18n';
import { formatClock, formatDate } from '../../../i18n/format';
import { BookingPills } from '../BookingPills';

/** All that a rider needs at the roadside: when, where, with whom and in which car. */
export const TicketCard = ({ booking }: { booking: Ticket }): ReactNode => {
  const { status, departAt, trip } = booking;
  // The booking keeps its own times, since the trip can be changed after it has ended.
  const stop = (placeId: string, at: Instant): ListedStop => ({
    placeId,
    at,
    meetingPoint: trip.stops.find((each) => each.placeId === placeId)?.meetingPoint ?? '',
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
      <StopList
        stops={[stop(booking.fromPlaceId, departAt), stop(booking.toPlaceId, booking.arriveAt)]}
      />
      <Divider />
      <DriverAndCar trip={trip} />
      {status === 'pending' && (
        <Fact
          tone="muted"
          label={t('bookings.ticket.plate')}
          value={t('bookings.ticket.plateLater')}
        />
      )}
    </Card>
  );
};
