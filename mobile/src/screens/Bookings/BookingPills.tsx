import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { t } from '../../i18n';
import type { Tone } from '../../theme/accent';

const TONES = {
  pending: 'warning',
  accepted: 'success',
  started: 'accent',
  completed: 'neutral',
  lapsed: 'neutral',
  declined: 'danger',
  cancelled: 'danger',
} as const satisfies Record<string, Tone>;

function shownStatus({ status, ending, trip }: Ticket): keyof typeof TONES {
  if (ending === 'lapsed') return ending;
  return status === 'accepted' && trip.status === 'started' ? 'started' : status;
}

/** Its status and its seats. */
export const BookingPills = ({ booking }: { booking: Ticket }): ReactNode => {
  const status = shownStatus(booking);
  return (
    <>
      <Pill tone={TONES[status]} label={t(`bookings.status.${status}`)} />
      <Pill icon="person" label={t('common.units.seats', { count: booking.seats })} />
    </>
  );
};
