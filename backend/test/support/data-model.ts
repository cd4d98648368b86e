const FIELDS = {
  User: 'id phone name email photoUrl verification driverVerified ratingAvg ratingCount createdAt',
  Document: 'id userId type fileUrl status reason reviewedAt',
  Vehicle: 'id ownerId make model year color plate seats',
  Place: 'id nameAr nameEn governorate lat lon',
  Trip: `id driverId vehicleId originPlaceId destPlaceId pickupText departAt seatsTotal seatsLeft
    pricePerSeat autoAccept notes status`,
  Booking: 'id tripId passengerId seats amount status createdAt',
  TripLocation: 'tripId lat lon recordedAt',
  ShareLink: 'id tripId token expiresAt',
  Message: 'id bookingId senderId body sentAt readAt',
  Car: 'id ownerId model year seats transmission dailyRate city cityPlaceId photoUrls active',
  Rental: 'id carId renterId startDate endDate days amount status',
  ServiceRequest: 'id requesterId originPlaceId destPlaceId date description budget status',
  Offer: 'id requestId driverId price message status',
  Wallet: 'userId balance held',
  Transaction: 'id userId type amount refId status createdAt',
  Withdrawal: 'id userId amount method accountDetails status',
  Rating: 'id fromUserId toUserId bookingId rentalId stars comment',
  Notification: 'id userId type payload readAt',
};

/** Matches a record that has every field promised to outside programs, and these values. */
export function a(record: keyof typeof FIELDS, values: object = {}) {
  const present = { asymmetricMatch: (value: unknown) => value !== undefined };
  const fields = FIELDS[record].split(/\s+/).map((field) => [field, present]);
  return expect.objectContaining({ ...Object.fromEntries(fields), ...values });
}
