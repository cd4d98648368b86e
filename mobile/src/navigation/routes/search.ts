export type SearchRoutes = {
  /** Without a date, it opens on the first day that has trips. */
  TripResults: {
    originPlaceId: string;
    destPlaceId: string;
    date?: string;
    seats?: string;
    sort?: string;
    timeOfDay?: string;
    maxPrice?: string;
    wishes?: string;
  };
  RideAlerts: undefined;
  WaitingRiders: undefined;
};
