import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { TripRules } from '../../../components/trips/TripRules';
import { t } from '../../../i18n';
import { ChatButton } from '../../Chat/ChatButton';
import { ReportButton } from '../../Operations/ReportButton';
import { RatePrompt } from '../../Ratings/RatePrompt';
import { FindTripsButton } from '../FindTripsButton';
import { BookingState } from './BookingState';
import { BookingTimeline } from './BookingTimeline';
import { CancelBooking } from './CancelBooking';
import { Companions } from './Companions';
import { dayStillWanted } from '../dayStillWanted';
import { OtherTrips } from './OtherTrips';
import { Payment } from './Payment';
import { TicketCard } from './TicketCard';

export const RiderTicket = ({ booking }: { booking: Ticket }): ReactNode => {
  const { id, status, trip, acceptedAt, ending, cancellation } = booking;
  const isBooker = booking.role === 'booker';
  return (
    <>
      <BookingState booking={booking} />
      <OtherTrips booking={booking} />
      {isBooker && status === 'completed' && (
        <RatePrompt deal={{ bookingId: id }} person={trip.driver} />
      )}
      <TicketCard booking={booking} />
      <Companions booking={booking} />
      <Payment booking={booking} />
      {!ending && (
        <Card title={t('trips.post.inTheCar')}>
          <TripRules trip={trip} />
        </Card>
      )}
      {isBooker && acceptedAt && ending && <ChatButton kind="booking" id={id} />}
      {(status === 'accepted' || status === 'completed') && (
        <FindTripsButton
          variant="secondary"
          icon="swap-horizontal"
          label={t('bookings.ticket.rideBack')}
          ride={{
            fromPlaceId: booking.toPlaceId,
            toPlaceId: booking.fromPlaceId,
            seats: booking.ownSeats,
          }}
          date={dayStillWanted(booking)}
        />
      )}
      <BookingTimeline booking={booking} />
      {cancellation && <CancelBooking booking={booking} quote={cancellation} />}
      {acceptedAt && <ReportButton kind="booking" id={id} />}
    </>
  );
};
