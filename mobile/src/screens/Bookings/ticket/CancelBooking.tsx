import type { SeatRefund, Ticket } from '@intercity/api-client';
import { FREE_CANCELLATION_HOURS, LATE_REFUND_PERCENT } from '@intercity/domain/cancellation';
import { piastres } from '@intercity/domain/money';
import { type ReactNode, useState } from 'react';
import { cancelBooking } from '../../../api/bookings';
import { refreshEverything } from '../../../api/queryClient';
import { ActionButton } from '../../../components/ActionButton';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Fact } from '../../../components/Fact';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatMoney } from '../../../i18n/format';
import { ownMoney } from './ownMoney';

interface CancelBookingProps {
  booking: Ticket;
  quote: SeatRefund;
}

export const CancelBooking = ({ booking, quote }: CancelBookingProps): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  const { refund, isLate, freeUntil: until } = quote;
  const { held } = ownMoney(booking);
  const close = (): void => setOpen(false);

  // The refund depends on the time, and the ticket may have been open for hours.
  const openWithFreshQuote = (): Promise<void> => refreshEverything().then(() => setOpen(true));
  const cancel = (): Promise<unknown> =>
    cancelBooking({ id: booking.id, body: { expectedRefund: refund } });

  return (
    <>
      {until && (
        <Text variant="caption" centered>
          {t('bookings.terms.freeUntil', { until, percent: LATE_REFUND_PERCENT })}
        </Text>
      )}
      <ActionButton
        variant="danger"
        label={t('bookings.cancel.open')}
        onPress={openWithFreshQuote}
      />
      <Sheet title={t('bookings.cancel.title')} isOpen={isOpen} onClose={close}>
        {isLate && (
          <Callout
            tone="warning"
            message={t('bookings.cancel.late', { hours: FREE_CANCELLATION_HOURS })}
          />
        )}
        {booking.companions.length > 0 && (
          <Text tone="muted">{t('bookings.cancel.companions')}</Text>
        )}
        <Fact label={t('bookings.payment.held')} value={formatMoney(held)} />
        {isLate && (
          <Fact
            tone="danger"
            label={t('bookings.cancel.charge')}
            value={formatMoney(piastres(held - refund))}
          />
        )}
        <Fact isTotal label={t('bookings.cancel.refund')} value={formatMoney(refund)} />
        <ActionButton variant="danger" label={t('bookings.cancel.confirm')} onPress={cancel} />
        <Button variant="secondary" label={t('bookings.cancel.keep')} onPress={close} />
      </Sheet>
    </>
  );
};
