import type { CarsRoutes } from '../../navigation/routes/cars';
import type { ScreenTable } from '../../navigation/screenTable';

export const CARS_SCREENS: ScreenTable<CarsRoutes> = {};
