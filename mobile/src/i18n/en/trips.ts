export const trips = {
  notices: {},
} as const;
