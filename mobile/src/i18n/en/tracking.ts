export const tracking = {
  notices: {},
} as const;
