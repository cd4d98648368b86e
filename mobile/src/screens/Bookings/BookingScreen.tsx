import type { ReactNode } from 'react';
import { useTicket } from '../../api/bookings';
import { refreshEverything } from '../../api/queryClient';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { ManageTripButton } from './ManageTripButton';
import { PassengerCard } from './PassengerCard';
import { RiderTicket } from './ticket/RiderTicket';
import { mainActionOf } from './ticket/mainAction';

export const BookingScreen = ({ route }: ScreenProps<'Booking'>): ReactNode => {
  const query = useTicket(route.params.bookingId);
  return (
    <Screen
      // Starts at the top again, where it says how the booking ended.
      stage={query.data?.ending ?? 'live'}
      title={t('bookings.ticket.title')}
      onRefresh={refreshEverything}
      footer={query.data && mainActionOf(query.data)}
    >
      <Loaded query={query}>
        {(booking) =>
          booking.role === 'driver' ? (
            <>
              <PassengerCard booking={booking} />
              {booking.status === 'pending' && <ManageTripButton tripId={booking.tripId} />}
            </>
          ) : (
            <RiderTicket booking={booking} />
          )
        }
      </Loaded>
    </Screen>
  );
};
