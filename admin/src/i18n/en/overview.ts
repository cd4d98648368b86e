export const overview = {
  cases: 'Open cases',
  documents: 'Documents to review',
  withdrawals: 'Withdrawals to pay',
  transfers: 'Transfers to confirm',
  activity: 'Day by day',
  bookings: 'Bookings',
  rentals: 'Rentals',
  fees: 'Fees (EGP)',
  totals: 'Bookings: {{bookings}} · Rentals: {{rentals}} · Fees: {{fees}}',
} as const;
