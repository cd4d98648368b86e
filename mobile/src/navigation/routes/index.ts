import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from './account';
import type { BookingsRoutes } from './bookings';
import type { CarsRoutes } from './cars';
import type { ChatRoutes } from './chat';
import type { OperationsRoutes } from './operations';
import type { RatingsRoutes } from './ratings';
import type { RentalsRoutes } from './rentals';
import type { SearchRoutes } from './search';
import type { ServicesRoutes } from './services';
import type { TrackingRoutes } from './tracking';
import type { TripsRoutes } from './trips';
import type { WalletRoutes } from './wallet';

export type TabRoutes = Record<'Trips' | 'Rentals' | 'Services' | 'Wallet' | 'Profile', undefined>;

/** Parameters are strings, so that every screen can be opened from its address. */
export type Routes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  BookingsRoutes &
  CarsRoutes &
  ChatRoutes &
  OperationsRoutes &
  RatingsRoutes &
  RentalsRoutes &
  SearchRoutes &
  ServicesRoutes &
  TrackingRoutes &
  TripsRoutes &
  WalletRoutes;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads this name.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- It merges with theirs.
    interface RootParamList extends Routes {}
  }
}
