import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { ChatButton } from '../../Chat/ChatButton';
import { ReportButton } from '../../Operations/ReportButton';
import { RatePrompt } from '../../Ratings/RatePrompt';
import { DriverCard } from '../DriverCard';
import { BookingState } from './BookingState';
import { BookingTimeline } from './BookingTimeline';
import { CancelBooking } from './CancelBooking';
import { Companions } from './Companions';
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
      <DriverCard trip={trip}>
        {isBooker && acceptedAt && ending && <ChatButton compact kind="booking" id={id} />}
      </DriverCard>
      <BookingTimeline booking={booking} />
      {cancellation && <CancelBooking booking={booking} quote={cancellation} />}
      {acceptedAt && <ReportButton kind="booking" id={id} />}
    </>
  );
};
