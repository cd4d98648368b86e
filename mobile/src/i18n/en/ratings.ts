export const ratings = {
  profile: 'Profile and reviews',
  joined: 'Member since {{month}}',
  checked: {
    identity: 'National ID',
    drivingLicence: 'Driving licence',
    vehicleLicence: 'Vehicle licence',
  },
  reviews: 'Reviews',
  more: 'More reviews',
  none: {
    title: 'No reviews yet',
    message: 'Reviews come only from completed trips and rentals. There are none so far.',
  },
  prompt: 'How was it with {{name, isolated}}?',
  yours: 'Your rating',
  stars_one: '1 star',
  stars_other: '{{count}} stars',
  comment: 'Comment',
  commentHint: 'It stays hidden until you have both rated, or {{days}} days pass.',
  send: 'Send rating',
  given: 'You rated {{name, isolated}}',
  notices: { rating_received: 'You have a new rating.' },
} as const;
