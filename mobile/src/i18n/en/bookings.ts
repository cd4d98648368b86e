export const bookings = {
  notices: {},
} as const;
