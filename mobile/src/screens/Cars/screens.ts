import type { CarsRoutes } from '../../navigation/routes/cars';
import type { ScreenTable } from '../../navigation/screenTable';
import { CarDetailScreen } from './CarDetailScreen';
import { EditCarScreen } from './EditCarScreen';
import { ListCarScreen } from './ListCarScreen';
import { MyCarScreen } from './MyCarScreen';
import { MyCarsScreen } from './MyCarsScreen';

export const CARS_SCREENS: ScreenTable<CarsRoutes> = {
  CarDetail: { component: CarDetailScreen, path: 'cars/:carId', accent: 'rentals' },
  MyCars: { component: MyCarsScreen, path: 'my-cars', accent: 'rentals' },
  MyCar: { component: MyCarScreen, path: 'my-cars/:carId', accent: 'rentals' },
  ListCar: { component: ListCarScreen, path: 'list-car', accent: 'rentals' },
  EditCar: { component: EditCarScreen, path: 'my-cars/:carId/edit', accent: 'rentals' },
};
