export const chat = {
  open: 'Chat',
  field: 'Write a message',
  send: 'Send',
  report: 'Report this chat',
  removed: 'This message was removed with its account.',
  marks: { sending: 'Sending', delivered: 'Delivered', read: 'Seen', refused: 'Not sent' },
  empty: {
    title: 'Say hello',
    message:
      'Agree where and when to meet. Keep every payment in the app, where your money is protected.',
  },
  notices: { new_message: 'You have a new message.' },
} as const;
