import { ACCOUNT_SCREENS } from '../screens/Account/screens';
import { BOOKINGS_SCREENS } from '../screens/Bookings/screens';
import { CARS_SCREENS } from '../screens/Cars/screens';
import { CHAT_SCREENS } from '../screens/Chat/screens';
import { OPERATIONS_SCREENS } from '../screens/Operations/screens';
import { RATINGS_SCREENS } from '../screens/Ratings/screens';
import { RENTALS_SCREENS } from '../screens/Rentals/screens';
import { SEARCH_SCREENS } from '../screens/Search/screens';
import { SERVICES_SCREENS } from '../screens/Services/screens';
import { TRACKING_SCREENS } from '../screens/Tracking/screens';
import { TRIPS_SCREENS } from '../screens/Trips/screens';
import { WALLET_SCREENS } from '../screens/Wallet/screens';
import type { ScreenEntry } from './screenTable';

export const SCREENS: Record<string, ScreenEntry<unknown>> = {
  ...ACCOUNT_SCREENS,
  ...BOOKINGS_SCREENS,
  ...CARS_SCREENS,
  ...CHAT_SCREENS,
  ...OPERATIONS_SCREENS,
  ...RATINGS_SCREENS,
  ...RENTALS_SCREENS,
  ...SEARCH_SCREENS,
  ...SERVICES_SCREENS,
  ...TRACKING_SCREENS,
  ...TRIPS_SCREENS,
  ...WALLET_SCREENS,
};
