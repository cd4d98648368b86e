export const rentals = {
  notices: {},
} as const;
