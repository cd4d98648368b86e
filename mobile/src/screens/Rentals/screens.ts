import type { RentalsRoutes } from '../../navigation/routes/rentals';
import type { ScreenTable } from '../../navigation/screenTable';
import { ClaimScreen } from './ClaimScreen';
import { ConditionScreen } from './ConditionScreen';
import { InspectionScreen } from './InspectionScreen';
import { MyRentalsScreen } from './MyRentalsScreen';
import { RentalScreen } from './RentalScreen';

const accent = 'rentals';

export const RENTALS_SCREENS: ScreenTable<RentalsRoutes> = {
  MyRentals: { component: MyRentalsScreen, path: 'my-rentals', accent },
  Rental: { component: RentalScreen, path: 'rentals/:rentalId', accent },
  RentalInspection: { component: InspectionScreen, path: 'rentals/:rentalId/inspection', accent },
  RentalCondition: { component: ConditionScreen, path: 'rentals/:rentalId/condition', accent },
  RentalClaim: { component: ClaimScreen, path: 'rentals/:rentalId/claim', accent },
};
