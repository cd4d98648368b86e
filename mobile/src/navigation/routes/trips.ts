export type TripsRoutes = {
  PostTrip:
    | { originPlaceId?: string; destPlaceId?: string; date?: string; likeTripId?: string }
    | undefined;
  EditTrip: { tripId: string };
  MyTrips: { role?: 'driving' | 'riding'; when?: 'upcoming' | 'past' } | undefined;
  DriverTrip: { tripId: string };
  Strikes: undefined;
  Vehicles: undefined;
  /** Without an id, it adds one. */
  Vehicle: { vehicleId?: string } | undefined;
};
