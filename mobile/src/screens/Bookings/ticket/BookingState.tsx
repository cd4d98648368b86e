import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { Note } from '../../../components/trips/Note';
import { t } from '../../../i18n';
import { ownMoney } from './ownMoney';

/** One sentence on where the booking and its money stand. */
export const BookingState = ({ booking }: { booking: Ticket }): ReactNode => {
  const { status, ending, answerBy, declineReason } = booking;
  if (ending === 'arrived') {
    return <Callout tone="success" icon="flag" message={t('bookings.state.arrived')} />;
  }
  if (ending) {
    const { refund } = ownMoney(booking);
    return (
      <Callout tone="warning" icon="wallet" message={t(`bookings.state.${ending}`, { refund })}>
        <Note text={declineReason} />
      </Callout>
    );
  }
  if (status === 'pending') {
    return (
      <Callout tone="warning" icon="time" message={t('bookings.state.pending', { answerBy })} />
    );
  }
  if (booking.trip.status === 'started') {
    return <Callout icon="car" message={t('bookings.state.started')} />;
  }
  if (booking.tripChangedAt)
    return <Callout tone="warning" message={t('bookings.ticket.changed')} />;
  return <Callout tone="success" icon="checkmark-circle" message={t('bookings.state.accepted')} />;
};
