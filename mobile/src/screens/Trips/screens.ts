import type { TripsRoutes } from '../../navigation/routes/trips';
import type { ScreenTable } from '../../navigation/screenTable';

export const TRIPS_SCREENS: ScreenTable<TripsRoutes> = {};
