import type { Ticket } from '@intercity/api-client';
import { piastres } from '@intercity/domain/money';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useLaterRefund } from '../../api/wallet';
import { Card } from '../../components/Card';
import { CardHeadline } from '../../components/CardHeadline';
import { Row } from '../../components/Layout';
import { PersonRow } from '../../components/PersonRow';
import { formatDateTime, formatMoney, formatRoute } from '../../i18n/format';
import { BookingPills } from './BookingPills';
import { ownMoney } from './ticket/ownMoney';

/** A booking in its rider's list. */
export const BookingCard = ({ booking }: { booking: Ticket }): ReactNode => {
  const navigation = useNavigation();
  const laterRefund = useLaterRefund(booking.ending ? [booking.id] : []);
  const charge = piastres(ownMoney(booking).charge - laterRefund);
  return (
    <Card onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}>
      <CardHeadline
        title={formatRoute(booking.fromPlaceId, booking.toPlaceId)}
        detail={formatDateTime(booking.departAt)}
        price={charge > 0 ? formatMoney(charge) : undefined}
      />
      <PersonRow person={booking.trip.driver} />
      <Row wrap>
        <BookingPills booking={booking} />
      </Row>
    </Card>
  );
};
