import { type Seat, seatShare, type SharedTrip } from '@intercity/domain/cost-split';
import type { ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatPounds } from '../../i18n/format';

interface SharedPricesProps {
  trip: SharedTrip;
  seat: Seat;
  /** Seats about to be taken, which the trip does not count yet. */
  joining: number;
}

/** The three prices of a seat on a shared-cost trip. */
export const SharedPrices = ({ trip, seat, joining }: SharedPricesProps): ReactNode => (
  <Stack gap="xs">
    <Fact label={t('trips.price.mostPerSeat')} value={formatPounds(seat.seatPrice)} />
    <Fact label={t('bookings.split.now')} value={formatPounds(seatShare(trip, seat, joining))} />
    <Fact
      tone="success"
      label={t('bookings.split.ifFull')}
      value={formatPounds(seatShare(trip, seat, trip.seatsTotal))}
    />
    <Text variant="caption">{t('bookings.split.sharedHint')}</Text>
  </Stack>
);
