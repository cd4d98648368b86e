export const chat = {
  notices: {},
} as const;
