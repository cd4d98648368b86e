export type TripsRoutes = {
  PostTrip:
    | { originPlaceId?: string; destPlaceId?: string; date?: string; likeTripId?: string }
    | undefined;
  MyTrips: { role?: 'driving' | 'riding' } | undefined;
  DriverTrip: { tripId: string };
  Vehicles: undefined;
};
