export const services = {
  notices: {},
} as const;
