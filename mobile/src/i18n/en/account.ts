export const account = {
  notices: {},
} as const;
