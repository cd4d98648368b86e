import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Heading } from '../../../components/Heading';
import { PassengerCard } from '../../Bookings/PassengerCard';
import { RequestAnswer } from '../../Bookings/RequestAnswer';

export const PassengerGroup = ({
  title,
  bookings,
}: {
  title: string;
  bookings: Ticket[];
}): ReactNode =>
  bookings.length > 0 && (
    <>
      <Heading>{title}</Heading>
      {bookings.map((booking) => (
        <PassengerCard key={booking.id} booking={booking}>
          {booking.status === 'pending' && <RequestAnswer booking={booking} />}
        </PassengerCard>
      ))}
    </>
  );
