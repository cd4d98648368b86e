export const trips = {
  status: {
    open: 'Open',
    full: 'Full',
    started: 'On the road',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  rules: {
    luggageSizes: { small: 'Backpack only', medium: 'Medium suitcase', large: 'Large suitcase' },
    smoking: 'Smoking allowed',
    noSmoking: 'No smoking',
    pets: 'Pets welcome',
    noPets: 'No pets',
    airConditioning: 'Air conditioning',
    twoInBack: 'At most two in the back',
    verifiedOnly: 'Verified passengers only',
    womenOnly: 'Women only',
    autoAccept: 'Instant booking',
  },
  notices: {
    trip_reminder:
      'Your trip from {{fromPlaceId, place}} to {{toPlaceId, place}} leaves at {{departAt, clock}}.',
    trip_abandoned:
      'You did not start your trip from {{fromPlaceId, place}} to {{toPlaceId, place}}, so it was cancelled and a strike was recorded.',
    trip_auto_completed:
      'We marked your trip from {{fromPlaceId, place}} to {{toPlaceId, place}} as completed.',
    posting_paused: 'After repeated cancellations, posting is paused until {{until, moment}}.',
    strike_waived: 'We removed a strike from your record.',
  },
} as const;
