import type { RentalRole } from '@intercity/domain/rentals';

export type RentalsRoutes = {
  MyRentals: { role?: RentalRole; carId?: string; when?: 'current' | 'past' } | undefined;
  Rental: { rentalId: string };
  RentalInspection: { rentalId: string };
  RentalCondition: { rentalId: string };
  RentalClaim: { rentalId: string };
};
