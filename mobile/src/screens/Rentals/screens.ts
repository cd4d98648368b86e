import type { RentalsRoutes } from '../../navigation/routes/rentals';
import type { ScreenTable } from '../../navigation/screenTable';

export const RENTALS_SCREENS: ScreenTable<RentalsRoutes> = {};
