import type { BookingsRoutes } from '../../navigation/routes/bookings';
import type { ScreenTable } from '../../navigation/screenTable';

export const BOOKINGS_SCREENS: ScreenTable<BookingsRoutes> = {};
