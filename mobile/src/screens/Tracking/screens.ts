import type { TrackingRoutes } from '../../navigation/routes/tracking';
import type { ScreenTable } from '../../navigation/screenTable';

export const TRACKING_SCREENS: ScreenTable<TrackingRoutes> = {};
