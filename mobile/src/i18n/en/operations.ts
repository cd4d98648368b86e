export const operations = {
  notices: {},
} as const;
