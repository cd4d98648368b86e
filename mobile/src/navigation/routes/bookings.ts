export type BookingsRoutes = {
  TripDetail: { tripId: string; fromPlaceId?: string; toPlaceId?: string; seats?: string };
  Booking: { bookingId: string };
  Invitation: { token: string };
};
