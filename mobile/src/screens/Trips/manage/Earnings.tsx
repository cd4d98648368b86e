import type { Ticket, TripView } from '@intercity/api-client';
import { afterFee, FEE_PERCENT, feeOn, piastres, totalOf } from '@intercity/domain/money';
import { hasTripEnded } from '@intercity/domain/trip';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { ReceiptTotal } from '../../../components/ReceiptTotal';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';

/** Give it ended bookings too, since a late cancellation pays the driver a share. */
export const Earnings = ({ trip, bookings }: { trip: TripView; bookings: Ticket[] }): ReactNode => {
  const payments = bookings.map(({ seatCharge, seats }) => piastres(seatCharge * seats));
  if (totalOf(payments) === 0) return null;
  const isFinal = hasTripEnded(trip.status);
  const earning = totalOf(payments.map(afterFee));
  return (
    <Card tone={isFinal ? 'success' : undefined}>
      <Fact label={t('trips.earnings.fares')} value={formatMoney(totalOf(payments))} />
      <Fact
        label={t('trips.earnings.fee', { percent: FEE_PERCENT })}
        value={formatMoney(totalOf(payments.map(feeOn)))}
      />
      {isFinal ? (
        <ReceiptTotal
          dealIds={bookings.map(({ id }) => id)}
          label={t('trips.earnings.earned')}
          amount={earning}
        />
      ) : (
        <Fact isTotal label={t('trips.earnings.expected')} value={formatMoney(earning)} />
      )}
      <Text variant="caption">
        {t(isFinal ? 'trips.earnings.inWallet' : 'trips.earnings.paidLater')}
      </Text>
    </Card>
  );
};
