export const chat = {
  open: 'Chat',
  notices: {},
} as const;
