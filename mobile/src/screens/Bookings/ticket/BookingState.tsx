import type { Ticket } from '@intercity/api-client';
import { toInstant } from '@intercity/domain/cairo-time';
import { later } from '@intercity/domain/durations';
import { ABANDONED_AFTER, LATE_START } from '@intercity/domain/trip';
import type { ReactNode } from 'react';
import { Callout } from '../../../components/Callout';
import { Note } from '../../../components/trips/Note';
import { useNow } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { ownMoney } from './ownMoney';

/** One sentence on where the booking and its money stand. */
export const BookingState = ({ booking }: { booking: Ticket }): ReactNode => {
  const { status, ending, answerBy, declineReason, trip } = booking;
  const now = useNow();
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
  if (trip.status === 'started') {
    return <Callout icon="car" message={t('bookings.state.started')} />;
  }
  const departure = new Date(trip.departAt);
  if (now >= later(departure, LATE_START)) {
    const deadline = toInstant(later(departure, ABANDONED_AFTER));
    return <Callout tone="warning" icon="alarm" message={t('bookings.state.late', { deadline })} />;
  }
  if (booking.tripChangedAt)
    return <Callout tone="warning" message={t('bookings.ticket.changed')} />;
  return <Callout tone="success" icon="checkmark-circle" message={t('bookings.state.accepted')} />;
};
