export type RentalsRoutes = {
  MyRentals: { role?: 'renter' | 'owner'; carId?: string } | undefined;
  Rental: { rentalId: string };
};
