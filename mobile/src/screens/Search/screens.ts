import type { SearchRoutes } from '../../navigation/routes/search';
import type { ScreenTable } from '../../navigation/screenTable';
import { RideAlertsScreen } from './RideAlertsScreen';
import { TripResultsScreen } from './TripResultsScreen';
import { WaitingRidersScreen } from './WaitingRidersScreen';

export const SEARCH_SCREENS: ScreenTable<SearchRoutes> = {
  TripResults: {
    component: TripResultsScreen,
    path: 'search/:originPlaceId/:destPlaceId',
    accent: 'trips',
  },
  RideAlerts: { component: RideAlertsScreen, path: 'alerts', accent: 'trips' },
  WaitingRiders: { component: WaitingRidersScreen, path: 'waiting-riders', accent: 'trips' },
};
