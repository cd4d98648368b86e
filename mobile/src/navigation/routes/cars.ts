export type CarsRoutes = {
  CarDetail: { carId: string; startDate?: string; endDate?: string };
  MyCars: undefined;
  MyCar: { carId: string };
  ListCar: undefined;
  EditCar: { carId: string };
};
