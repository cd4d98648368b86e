import type { TrackingRoutes } from '../../navigation/routes/tracking';
import type { ScreenTable } from '../../navigation/screenTable';
import { LiveTripScreen } from './LiveTripScreen';

export const TRACKING_SCREENS: ScreenTable<TrackingRoutes> = {
  LiveTrip: { component: LiveTripScreen, path: 'trips/:tripId/live', accent: 'trips' },
};
