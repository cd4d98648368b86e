export const bookings = {
  status: {
    pending: 'Pending',
    accepted: 'Accepted',
    declined: 'Declined',
    cancelled: 'Cancelled',
    completed: 'Completed',
    started: 'On the road',
    lapsed: 'Not answered',
  },
  trip: {
    title: 'Trip',
    atMost: 'Up to {{price, pounds}}',
    seatsLeft_one: '1 seat left',
    seatsLeft_other: '{{count}} seats left',
    soldOut: 'No seats left',
    cancelled: 'This trip was cancelled.',
    length: 'About {{km}} km · {{minutes, duration}}',
    book: 'Book seats',
    booked: 'You have a booking on this trip.',
    openTicket: 'Open your ticket',
    manage: 'Manage the trip',
    verify: 'Verify my identity',
  },
  split: {
    title: 'How the cost is split',
    whenFull: 'With every seat taken',
    cost: 'Fuel, wear and tolls (estimate)',
    statedCost: 'Trip cost, set by the driver',
    seat: 'Each seat',
    driver: 'The driver’s share',
    saving: 'You save {{saving, pounds}} compared with driving alone.',
    shared: 'Shared cost',
    sharedHint:
      'The price falls as the car fills. We hold the most you can pay, and return the difference when you arrive.',
    now: 'A seat’s share now',
    ifFull: 'If the car fills',
  },
  terms: {
    title: 'If plans change',
    freeUntil: 'Cancel free until {{until, moment}}. After that, {{percent}}% comes back.',
    late: 'It leaves within {{hours}} hours, so cancelling once accepted returns {{percent}}%.',
    always:
      'You get everything back if the request is not accepted, or if the driver cancels, changes the time, meeting point or car, or is {{minutes}} minutes late.',
  },
  sheet: {
    changeStops: 'Change where you get in or out',
    from: 'Get in at',
    to: 'Get out at',
    seats: 'Seats',
    addNote: 'Add a note for the driver',
    note: 'Note for the driver',
    notePlaceholder: 'I have one small bag',
    gone: 'The last seat on this part of the trip has gone. Nothing was taken from your wallet.',
    request: 'Request to book',
    confirm: 'Confirm booking',
  },
  ticket: {
    title: 'Booking',
    plate: 'Plate',
    plateLater: 'Shown once accepted',
    changed:
      'The driver changed the time, a meeting point or the car. If it no longer suits you, cancelling is free.',
    bookAgain: 'Book again',
    rideBack: 'Find a ride back',
  },
  state: {
    pending:
      'Waiting for the driver. With no answer by {{answerBy, moment}}, your money comes back.',
    accepted: 'Your seat is confirmed. We pay the driver only after the trip.',
    late: 'The driver has not set off yet, so cancelling is free. With no start by {{deadline, clock}}, your money comes back.',
    started: 'The driver has set off. Check the plate before you get in.',
    arrived: 'You have arrived. We hope it was a good ride.',
    declined: 'The driver could not take you. {{refund, money}} is back in your wallet.',
    lapsed: 'The driver did not answer in time. {{refund, money}} is back in your wallet.',
    no_room: 'The seats went before your turn. {{refund, money}} is back in your wallet.',
    withdrawn: 'The request was cancelled. {{refund, money}} is back in your wallet.',
    cancelled_free: 'The booking was cancelled. {{refund, money}} is back in your wallet.',
    cancelled_late: 'The booking was cancelled late. {{refund, money}} is back in your wallet.',
    trip_cancelled: 'The trip was cancelled. {{refund, money}} is back in your wallet.',
  },
  timeline: {
    title: 'Timeline',
    booked: 'Booked',
    accepted: 'Confirmed',
    changed: 'Trip changed',
    started: 'Trip started',
    arrived: 'Arrived',
    declined: 'Declined by the driver',
    lapsed: 'Time to answer ran out',
    no_room: 'Seats ran out',
    withdrawn: 'Request withdrawn',
    cancelled_free: 'Cancelled free',
    cancelled_late: 'Cancelled late',
    trip_cancelled: 'Trip cancelled',
  },
  payment: {
    title: 'Payment',
    receipt: 'Receipt',
    ownSeats: 'Seats you pay for',
    held: 'Held from your wallet',
    returned: 'Back in your wallet',
    paid: 'You paid',
  },
  cancel: {
    open: 'Cancel booking',
    title: 'Cancel this booking?',
    late: 'It leaves within {{hours}} hours, so part of the price goes to the driver.',
    companions: 'Your companions lose their seats too, and are refunded on the same terms.',
    charge: 'Late cancellation charge',
    refund: 'You get back',
    confirm: 'Yes, cancel it',
    keep: 'Keep my booking',
  },
  others: {
    title: 'Other trips on your route',
    earlier: 'Your earlier booking',
    find: 'Find another trip',
  },
  companions: {
    title: 'Split with companions',
    together: 'Travelling together',
    hint: 'Send each companion a link to pay for their own seat. Each time one does, {{price, pounds}} returns to your wallet.',
    invite: 'Invite a companion',
    paid: 'Paid',
    waiting: 'Invitation {{number}}: not paid yet',
    shareAgain: 'Send again',
    withdraw: 'Cancel invitation',
    bookedBy: 'Booked by {{name, isolated}}',
    message:
      'I booked us seats: {{route}}, {{departAt, moment}}. Yours is {{price, pounds}}. Pay here:',
  },
  invitation: {
    title: 'A seat for you',
    plainTitle: 'Invitation',
    from: '{{name, isolated}} booked you a seat. Pay for it from your wallet to get your own ticket.',
    pending: 'The driver has not accepted yet. If they do not, your money comes back.',
    onlyBooker: 'Only {{name, isolated}} can cancel the booking.',
    accept: 'Pay for my seat',
    unusable: 'This link cannot be used',
    withdrawn:
      'The link is incomplete, or the invitation was withdrawn. Ask your companion to send it again.',
  },
  request: {
    timeLeft: 'Time left to answer: {{left}}',
    travelsWith: 'Travelling with',
    willEarn: 'You receive, after the fee',
    earned: 'You received, after the fee',
    accept: 'Accept',
    accepted: 'Booking accepted',
    decline: 'Decline',
    declineTitle: 'Decline this request?',
    declineHint: 'The passenger gets everything back, and sees what you write.',
    reason: 'Reason (optional)',
    confirmDecline: 'Decline the request',
  },
  notices: {
    booking_requested:
      'New request for {{seats, seats}}: {{fromPlaceId, place}} to {{toPlaceId, place}}, {{departAt, moment}}.',
    booking_made:
      'New booking of {{seats, seats}}: {{fromPlaceId, place}} to {{toPlaceId, place}}, {{departAt, moment}}.',
    booking_waiting:
      'A passenger to {{toPlaceId, place}} is waiting for you. Answer before {{answerBy, clock}}.',
    booking_withdrawn:
      'A passenger withdrew their request to {{toPlaceId, place}} on {{departAt, date}}.',
    booking_cancelled:
      'A passenger to {{toPlaceId, place}} on {{departAt, date}} cancelled. Their seats are free again.',
    booking_cancelled_late:
      'A passenger to {{toPlaceId, place}} cancelled late, so you received {{earning, money}}.',
    booking_accepted: 'Your booking to {{toPlaceId, place}} is confirmed for {{departAt, moment}}.',
    booking_declined:
      'Your request to {{toPlaceId, place}} was declined, and {{refund, money}} is back. See other trips.',
    booking_lapsed:
      'The driver to {{toPlaceId, place}} did not answer, and {{refund, money}} is back. See other trips.',
    booking_no_room:
      'The seats to {{toPlaceId, place}} ran out, and {{refund, money}} is back. See other trips.',
    booking_called_off:
      'The booking you shared to {{toPlaceId, place}} was cancelled, and {{refund, money}} is back.',
    companion_paid:
      'A companion paid for their seat to {{toPlaceId, place}}, so {{refund, money}} is back.',
    companion_left:
      'A companion can no longer travel to {{toPlaceId, place}}. Seats still booked: {{seats}}.',
    ride_changed:
      'The time, meeting point or car of your trip to {{toPlaceId, place}} changed. It leaves {{departAt, moment}}, and cancelling is free.',
    ride_reminder: 'Your ride to {{toPlaceId, place}} leaves at {{departAt, clock}}.',
    ride_started: 'Your driver to {{toPlaceId, place}} has set off. Follow the trip live.',
    ride_started_early:
      'Your driver to {{toPlaceId, place}} started the trip early. You booked for {{departAt, moment}}, so check with them.',
    ride_completed: 'Welcome to {{toPlaceId, place}}. You paid {{paid, money}}.',
    ride_cancelled:
      'Your trip to {{toPlaceId, place}} was cancelled, and {{refund, money}} is back. See other trips.',
  },
} as const;
