import type { BookingsRoutes } from '../../navigation/routes/bookings';
import type { ScreenTable } from '../../navigation/screenTable';
import { BookingScreen } from './BookingScreen';
import { InvitationScreen } from './InvitationScreen';
import { TripDetailScreen } from './TripDetailScreen';

export const BOOKINGS_SCREENS: ScreenTable<BookingsRoutes> = {
  TripDetail: { component: TripDetailScreen, path: 'trips/:tripId', accent: 'trips' },
  Booking: { component: BookingScreen, path: 'bookings/:bookingId', accent: 'trips' },
  Invitation: { component: InvitationScreen, path: 'invitations/:token', accent: 'trips' },
};
