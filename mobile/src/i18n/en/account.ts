export const account = {
  sending: 'Sending… {{percent}}%',
  banner: {
    none: 'Verify your identity so people can trust you',
    unfinished: 'Send the remaining photos to get verified',
    pending: 'We are reviewing your documents',
    rejected: 'One of your photos needs sending again',
    suspended: 'Your account is suspended. You can still see your history and withdraw.',
  },
  stage: {
    none: 'Not started',
    unfinished: 'Unfinished',
    pending: 'In review',
    rejected: 'A photo needs sending again',
    verified: 'ID verified',
    driver: 'Verified driver',
  },
  verification: {
    title: 'Verification',
    toDrive: 'To post a trip, list a car or make an offer, you need all five photos approved.',
    inReview: 'We are reviewing your photos, and will tell you as soon as we are done.',
    complete: 'All five documents are approved.',
    private: 'Only you and our review team see these photos. Deleting your account deletes them.',
    add: 'Add: {{name}}',
    identity: {
      title: 'Your identity',
      benefit: 'Earns the verified badge, and opens trips and cars kept for verified people.',
    },
    driving: {
      title: 'Your licences',
      benefit:
        'A driving licence lets you rent instant-booking cars. Add the vehicle licence to post trips or list a car.',
    },
  },
  documents: {
    national_id_front: {
      name: 'National ID, front',
      advice: 'Lay the card flat in good light, with all four corners in view and no glare.',
    },
    national_id_back: {
      name: 'National ID, back',
      advice: 'Turn the card over. The expiry date must be easy to read.',
    },
    selfie: {
      name: 'Selfie',
      advice:
        'Face the camera without sunglasses. We only compare it with your ID; it is not shown on your profile.',
    },
    driving_licence: {
      name: 'Driving licence',
      advice: 'It must be valid and in your own name, with the expiry date easy to read.',
    },
    vehicle_licence: {
      name: 'Vehicle licence',
      advice:
        'The licence of the car that you will use, with its plate and expiry date easy to read.',
    },
  },
  documentStatus: {
    missing: 'Not sent yet',
    pending: 'In review',
    approved: 'Approved',
    rejected: 'Not accepted. Send it again',
  },
  reasons: {
    blurry: 'The photo is blurry or too dark to read.',
    cropped: 'Part of the document is cut off.',
    expired: 'The document has expired.',
    wrong_document: 'This is not the document that we asked for.',
    name_mismatch: 'The name on it differs from the name on your account.',
    face_mismatch: 'We could not match the selfie to the ID.',
    not_received: 'No transfer with this reference reached us.',
    wrong_amount:
      'The amount that reached us is different. Start a top-up for what you sent, without sending it again.',
    wrong_account: 'The account or wallet number did not accept the transfer.',
    not_account_holder: 'The account or wallet is not in your name.',
    over_limit: 'The amount is more than this account or wallet can receive.',
    account_kept: 'This was to close the account, which is staying open.',
  },
  notifications: {
    title: 'Notifications',
    new: 'New',
    unknown: 'There is an update. Tap to see it.',
    emptyTitle: 'Nothing new yet',
    emptyMessage: 'We will tell you here about your bookings, messages and money.',
  },
  profile: {
    edit: 'Edit profile',
    addPhoto: 'Add a photo',
    changePhoto: 'Change photo',
    photoAdvice: 'A clear photo of your face helps people find you at the meeting point.',
    reviews: 'My ratings',
    support: 'Contact support',
    privacy: 'Privacy',
  },
  signOut: {
    title: 'Sign out',
    question: 'Sign out?',
    message:
      'Your bookings and balance stay safe. Drafts and unsent messages on this phone are removed.',
  },
  deletion: {
    title: 'Delete account',
    removed:
      'We remove your name, number, e-mail, photos, documents, vehicles, messages and payout details for good.',
    kept: 'We keep the record of payments, without your name. People you travelled with see “Deleted user”, and keep the messages that they wrote.',
    blocked: 'These must end first',
    balance: 'You still have {{balance, money}}',
    withdraw: 'Withdraw {{amount, money}} and delete',
    afterPayout: 'There is no minimum. Your account is deleted as soon as we have sent it.',
    closing: {
      question: 'Send {{amount, money}} and delete your account?',
      check:
        'Check the number: {{account}}. Once we have sent the money, your account is deleted for good.',
      confirm: 'Yes, send it and delete',
      title: 'Your account is closing',
      waiting:
        'We will send your {{amount, money}}, then delete your account. If the transfer fails, or you choose to keep the account, the money returns to your wallet.',
      inUse:
        'Your account is in use again, so we cannot close it. Keep it to get your {{amount, money}} back in your wallet now.',
      receipt: 'See the withdrawal',
      keep: 'Keep my account',
      kept: 'Your account stays, and the money is back in your wallet',
    },
    giveUp: 'Give up this balance instead',
    submit: 'Delete my account',
    question: 'Delete your account for good?',
    final: 'This cannot be undone.',
    finalWithLoss: 'You will lose {{balance, money}}. This cannot be undone.',
    confirm: 'Yes, delete it',
    done: 'Your account is deleted',
  },
  notices: {
    identity_verified: 'Your identity is verified. Others now see the badge beside your name.',
    licence_verified: 'Your identity and driving licence are approved.',
    driver_verified: 'You are a verified driver. You can now post trips and list cars.',
    document_rejected: 'We could not accept one of your photos. See why, and send it again.',
    document_revoked:
      'One of your documents is no longer approved. Anything coming up that needed it is cancelled and refunded. See why, and send a new one.',
  },
} as const;
