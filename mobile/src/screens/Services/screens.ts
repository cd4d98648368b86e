import type { ServicesRoutes } from '../../navigation/routes/services';
import type { ScreenTable } from '../../navigation/screenTable';

export const SERVICES_SCREENS: ScreenTable<ServicesRoutes> = {};
