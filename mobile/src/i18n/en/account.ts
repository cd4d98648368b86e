export const account = {
  verification: { title: 'Verification' },
  notices: {
    identity_verified: 'Your identity is verified. Others now see the badge beside your name.',
    licence_verified: 'Your identity and driving licence are approved.',
    driver_verified: 'You are a verified driver. You can now post trips and list cars.',
    document_rejected: 'We could not accept one of your photos. See why, and send it again.',
  },
} as const;
