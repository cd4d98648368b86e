export const ratings = {
  notices: {},
} as const;
