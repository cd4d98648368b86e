import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Divider, Stack } from '../../../components/Layout';
import { ReceiptTotal } from '../../../components/ReceiptTotal';
import { t } from '../../../i18n';
import { formatMoney, formatPounds } from '../../../i18n/format';
import { SharedPrices } from '../SharedPrices';
import { ownMoney } from './ownMoney';

/** What is held while the booking lives, and its receipt afterwards. */
export const Payment = ({ booking }: { booking: Ticket }): ReactNode => {
  const { status, ending, trip, seats, seatPrice, ownSeats } = booking;
  const { held, charge, refund } = ownMoney(booking);
  return (
    <Card title={t(ending ? 'bookings.payment.receipt' : 'bookings.payment.title')}>
      <Stack gap="xs">
        {trip.sharedCost !== null && !ending ? (
          <SharedPrices trip={trip} seat={booking} joining={status === 'pending' ? seats : 0} />
        ) : (
          <Fact label={t('trips.price.perSeat')} value={formatPounds(seatPrice)} />
        )}
        <Fact label={t('bookings.payment.ownSeats')} value={String(ownSeats)} />
        {ending && refund > 0 && (
          <Fact tone="success" label={t('bookings.payment.returned')} value={formatMoney(refund)} />
        )}
      </Stack>
      <Divider />
      {ending ? (
        <ReceiptTotal dealIds={[booking.id]} label={t('bookings.payment.paid')} amount={charge} />
      ) : (
        <Fact isTotal label={t('bookings.payment.held')} value={formatMoney(held)} />
      )}
    </Card>
  );
};
