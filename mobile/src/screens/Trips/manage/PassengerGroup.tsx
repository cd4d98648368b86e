import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { PassengerCard } from '../../Bookings/PassengerCard';

export const PassengerGroup = ({
  title,
  bookings,
}: {
  title: string;
  bookings: Ticket[];
}): ReactNode =>
  bookings.length > 0 && (
    <>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {bookings.map((booking) => (
        <PassengerCard key={booking.id} booking={booking} />
      ))}
    </>
  );
