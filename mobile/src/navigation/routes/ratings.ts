export type RatingsRoutes = {
  Person: { userId: string };
};
