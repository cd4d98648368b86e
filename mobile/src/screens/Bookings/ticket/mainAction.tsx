import type { Ticket } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { ChatButton } from '../../Chat/ChatButton';
import { LiveTripButton } from '../../Tracking/LiveTripButton';
import { FindTripsButton } from '../FindTripsButton';
import { ManageTripButton } from '../ManageTripButton';
import { RequestAnswer } from '../RequestAnswer';
import { dayStillWanted } from '../dayStillWanted';

/** Nothing while there is nothing to do but wait. */
export function mainActionOf(booking: Ticket): ReactNode {
  const { id, role, status, trip } = booking;
  if (status === 'pending') return role === 'driver' && <RequestAnswer booking={booking} />;
  if (role === 'driver') return <ManageTripButton tripId={trip.id} />;
  if (status === 'completed') {
    // Not filled, so that nobody takes it for the button that sends the rating above.
    return (
      <FindTripsButton
        variant="secondary"
        icon="repeat"
        label={t('bookings.ticket.bookAgain')}
        ride={booking}
      />
    );
  }
  if (status !== 'accepted')
    return <FindTripsButton ride={booking} date={dayStillWanted(booking)} />;
  return (
    <Row>
      <LiveTripButton grow tripId={trip.id} variant={trip.startedAt ? 'primary' : 'secondary'} />
      {role === 'booker' && <ChatButton grow kind="booking" id={id} />}
    </Row>
  );
}
