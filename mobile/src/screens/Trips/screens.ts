import type { TripsRoutes } from '../../navigation/routes/trips';
import type { ScreenTable } from '../../navigation/screenTable';
import { DriverTripScreen } from './DriverTripScreen';
import { EditTripScreen } from './EditTripScreen';
import { MyTripsScreen } from './MyTripsScreen';
import { PostTripScreen } from './PostTripScreen';
import { StrikesScreen } from './StrikesScreen';
import { VehicleScreen } from './VehicleScreen';
import { VehiclesScreen } from './VehiclesScreen';

export const TRIPS_SCREENS: ScreenTable<TripsRoutes> = {
  PostTrip: { component: PostTripScreen, path: 'post-trip', accent: 'trips' },
  MyTrips: { component: MyTripsScreen, path: 'my-trips', accent: 'trips' },
  DriverTrip: { component: DriverTripScreen, path: 'my-trips/:tripId', accent: 'trips' },
  EditTrip: { component: EditTripScreen, path: 'my-trips/:tripId/edit', accent: 'trips' },
  Strikes: { component: StrikesScreen, path: 'strikes', accent: 'trips' },
  Vehicles: { component: VehiclesScreen, path: 'vehicles', accent: 'trips' },
  Vehicle: { component: VehicleScreen, path: 'vehicle', accent: 'trips' },
};
