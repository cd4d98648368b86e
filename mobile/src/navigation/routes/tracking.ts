export type TrackingRoutes = {
  LiveTrip: { tripId: string };
};
