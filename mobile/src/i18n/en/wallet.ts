export const wallet = {
  notices: {},
} as const;
