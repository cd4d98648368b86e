export type CarsRoutes = {
  CarDetail: { carId: string; startDate?: string; endDate?: string };
  MyCars: undefined;
};
