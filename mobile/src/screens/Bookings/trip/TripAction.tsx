import type { TripView } from '@intercity/api-client';
import type { Refusal } from '@intercity/domain/refusal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { useIsOnline } from '../../../api/socket';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatPounds } from '../../../i18n/format';
import { problemText } from '../../../i18n/problems';
import { FindTripsButton } from '../FindTripsButton';
import { ManageTripButton } from '../ManageTripButton';
import { dayStillWanted } from '../dayStillWanted';
import { VerifyButton } from '../VerifyButton';
import type { SeatChoice } from './useSeatChoice';

interface TripActionProps {
  trip: TripView;
  choice: SeatChoice;
  onBook(): void;
}

function whyNot({ status }: TripView, obstacle: Refusal): string {
  if (status === 'cancelled') return t('bookings.trip.cancelled');
  return obstacle.code === 'NOT_ENOUGH_SEATS' ? t('bookings.trip.soldOut') : problemText(obstacle);
}

/** Book, or the next best thing for someone who cannot. */
export const TripAction = ({ trip, choice, onBook }: TripActionProps): ReactNode => {
  const { navigate } = useNavigation();
  const me = useMe();
  const isOnline = useIsOnline();
  const { ride, seat, seatsLeft, ownBooking, obstacle } = choice;

  if (trip.driverId === me.id) return <ManageTripButton tripId={trip.id} />;
  if (ownBooking) {
    const openTicket = (): void => navigate('Booking', { bookingId: ownBooking.id });
    return (
      <>
        <Callout tone="success" icon="checkmark-circle" message={t('bookings.trip.booked')} />
        <Button icon="ticket" label={t('bookings.trip.openTicket')} onPress={openTicket} />
      </>
    );
  }
  // While any leg has a seat, the sheet can offer fewer seats or other stops.
  const isFixableInSheet = obstacle?.code === 'NOT_ENOUGH_SEATS' && trip.status === 'open';
  if (obstacle && !isFixableInSheet) {
    return (
      <>
        <Callout tone="warning" message={whyNot(trip, obstacle)} />
        {obstacle.code === 'TRIP_FOR_VERIFIED_ONLY' ? (
          <VerifyButton />
        ) : (
          <FindTripsButton ride={ride} date={dayStillWanted(choice)} />
        )}
      </>
    );
  }
  return (
    <Row gap="lg">
      <Stack gap="none">
        <Text variant="heading" tone="accent">
          {trip.sharedCost === null
            ? formatPounds(seat.seatPrice)
            : t('bookings.trip.atMost', { price: seat.seatPrice })}
        </Text>
        <Text variant="caption">{t('bookings.trip.seatsLeft', { count: seatsLeft })}</Text>
      </Stack>
      <Button
        grow
        label={t('bookings.trip.book')}
        disabledReason={isOnline ? undefined : t('common.offline.needed')}
        onPress={onBook}
      />
    </Row>
  );
};
