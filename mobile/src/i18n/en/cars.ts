export const cars = {
  notices: {},
} as const;
