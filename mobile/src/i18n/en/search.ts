export const search = {
  notices: {},
} as const;
