import type { Ticket } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Row, Stack } from '../../components/Layout';
import { PersonRow } from '../../components/PersonRow';
import { Text } from '../../components/Text';
import { formatDateTime, formatMoney, formatRoute } from '../../i18n/format';
import { BookingPills } from './BookingPills';
import { ownMoney } from './ticket/ownMoney';

/** A booking in its rider's list. */
export const BookingCard = ({ booking }: { booking: Ticket }): ReactNode => {
  const navigation = useNavigation();
  const { charge } = ownMoney(booking);
  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <Row align="flex-start">
        <Stack gap="none" grow>
          <Text variant="heading">{formatRoute(booking.fromPlaceId, booking.toPlaceId)}</Text>
          <Text variant="caption">{formatDateTime(booking.departAt)}</Text>
        </Stack>
        {charge > 0 && (
          <Text variant="heading" tone="accent">
            {formatMoney(charge)}
          </Text>
        )}
      </Row>
      <PersonRow person={booking.trip.driver} />
      <Row wrap>
        <BookingPills booking={booking} />
      </Row>
    </Card>
  );
};
