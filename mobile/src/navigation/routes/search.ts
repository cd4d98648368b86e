export type SearchRoutes = {
  TripResults: { originPlaceId: string; destPlaceId: string; date?: string; seats?: string };
};
