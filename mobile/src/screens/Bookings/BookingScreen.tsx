import type { ReactNode } from 'react';
import { useTicket } from '../../api/bookings';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { PassengerCard } from './PassengerCard';
import { RiderTicket } from './ticket/RiderTicket';
import { mainActionOf } from './ticket/mainAction';

export const BookingScreen = ({ route }: ScreenProps<'Booking'>): ReactNode => {
  const query = useTicket(route.params.bookingId);
  return (
    <Screen
      title={t('bookings.ticket.title')}
      onRefresh={query.refetch}
      footer={query.data && mainActionOf(query.data)}
    >
      <Loaded query={query}>
        {(booking) =>
          booking.role === 'driver' ? (
            <PassengerCard booking={booking} />
          ) : (
            <RiderTicket booking={booking} />
          )
        }
      </Loaded>
    </Screen>
  );
};
