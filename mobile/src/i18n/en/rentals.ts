import { forBothSides } from '../bothSides';

export const rentals = {
  title: 'Rental',
  receipt: 'Receipt',
  history: 'Timeline',
  dispute: 'Dispute',
  viewCar: 'See the car',
  rentAgain: 'Rent this car again',
  newRequest: 'A request for your car',
  alreadyYours: 'Open your booking for {{days}}',
  timeLeft: '{{time}} left',
  carDelayed: 'This car is late from the rental before. Keep in touch in the chat.',
  resolution: 'Our team’s decision',
  roles: { renter: 'Renter', owner: 'Owner' },
  noShow: { renter: 'The renter did not come', owner: 'The owner did not come' },
  mine: {
    title: 'My rentals',
    current: 'Current',
    past: 'Past',
    car: 'Car',
    none: { current: 'No rentals right now', past: 'No past rentals' },
    groups: {
      requested: 'Requests',
      active: 'On the road',
      returned: 'Just returned',
      confirmed: 'Upcoming',
    },
    renter: { tab: 'As a renter', empty: 'Cars that you book will be here.', start: 'Find a car' },
    owner: {
      tab: 'As an owner',
      empty: 'Requests for your cars and their rentals will be here.',
      start: 'Manage my cars',
    },
  },
  earnings: { earned: 'Earned so far', expected: 'Still to come', rented: 'Rented for' },
  plan: {
    pickup: 'Pickup',
    return: 'Return',
    includedKm: 'Included distance',
    unlimited: 'Unlimited',
    extraKmRate: 'Each extra km',
    city: 'City',
    address: 'Handover address',
    plate: 'Plate',
  },
  money: {
    rent: '{{days}} × {{rate, pounds}}',
    deposit: 'Refundable deposit',
    extension: 'Extension asked for',
    toHold: 'Held from your wallet now',
    held: 'Held for now',
    refund: 'Rent refunded',
    claim: 'Claim paid',
    depositHeld: 'Deposit still held',
    depositBack: 'Deposit returned',
    paid: 'Total paid',
    fee: 'Our fee ({{percent}}%)',
    willEarn: 'You will earn',
    earned: 'You earned',
  },
  book: {
    instant: { action: 'Book now', hint: 'Confirmed at once. The owner is paid after the return.' },
    request: {
      action: 'Send request',
      hint: 'The owner answers within $t(rules.answerWindow), or your money is released.',
    },
    verifyLicence: 'Verify your licence to book instantly',
  },
  cancelling: {
    free: 'Cancel free until {{until, moment}}; after that, {{percent}}% of the rent comes back.',
    late: 'Pickup is within $t(rules.freeCancellation), so cancelling once it is confirmed returns {{percent}}% of the rent.',
  },
  answer: {
    accept: 'Accept',
    decline: 'Decline',
    declineTitle: 'Decline this request?',
    declineMessage: 'We will tell the renter and release the money held for it.',
  },
  licence: {
    approved: 'Licence verified',
    seen: 'Licence seen by the owner',
    unchecked: 'Licence not verified',
    confirm: 'I have seen their driving licence',
    hint: 'We have not verified it, so check the name and the expiry date.',
  },
  cancel: {
    request: 'Cancel request',
    rental: 'Cancel rental',
    confirm: 'Yes, cancel',
    done: 'Cancelled',
    late: 'The free cancellation ended $t(rules.freeCancellation) before pickup, so you lose {{lost, money}}.',
    strike: 'The renter is counting on your car. Cancelling puts a strike on your account.',
    ownerAbsent:
      'If the owner is $t(rules.noShowWait) late, report that instead of cancelling. Our team can refund everything.',
    back: { renter: 'Back to your wallet', owner: 'Back to the renter' },
  },
  extension: {
    ask: 'Ask for more days',
    rate: 'At the same {{rate, pounds}} a day',
    days: 'Extra days',
    hint: 'The owner answers within $t(rules.answerWindow). Until they accept, your return time stands.',
    sent: 'We asked the owner',
    waiting: 'Extension requested',
    lastDay: 'New last day',
    timeLeft: 'Time left to answer',
    earning: 'You would earn',
    withdraw: 'Withdraw the request',
  },
  stages: {
    handover: {
      name: 'Handover',
      photos: 'Handover photos',
      record: 'Record the handover',
      review: 'Check the handover',
      confirm: 'Confirm handover',
      advice:
        'Walk around the car together. Photograph the front, the back, both sides, the dashboard and every scratch.',
      effect: 'Confirm only if this matches the car. The rental starts then.',
    },
    return: {
      name: 'Return',
      photos: 'Return photos',
      record: 'Record the return',
      review: 'Check the return',
      confirm: 'Confirm return',
      advice:
        'Take the same photos as at handover, in the same order. Days that were not used are not refunded.',
      effect: 'This ends the rental and pays its {{amount, money}}.',
    },
  },
  condition: {
    title: 'Condition of the car',
    detail: 'Photos, odometer and fuel',
    photos: 'Photos of the car',
    private: 'Only the two of you and our team can see them.',
    odometer: 'Odometer',
    km: 'km',
    fuel: 'Fuel',
    note: 'Notes',
    noteHint: 'Scratches, dents, or anything missing.',
    atHandover: 'At handover: {{value}}',
    driven: 'Distance driven',
    late: 'Late by',
    send: 'Send for confirmation',
    correct: 'Correct my record',
    none: 'Nothing recorded yet',
    noneHint: 'Either of you can record the car’s condition when you meet.',
    recordedBy: { renter: 'Recorded by renter', owner: 'Recorded by owner' },
    statuses: { pending: 'Unconfirmed', confirmed: 'Confirmed', disputed: 'Disputed' },
  },
  complaint: {
    hint: 'The other side and our team read this. The money stays held until we decide or you two agree.',
    photos: 'Your own photos',
    by: {
      renter: 'The renter says:',
      owner: 'The owner says:',
    },
    note: 'What happened?',
    send: 'Send to our team',
  },
  claim: {
    title: 'Owner’s claim',
    make: 'Make a claim',
    allGood: 'All is well',
    advice:
      'You can claim once. The renter accepts it, or our team decides from the photos and records.',
    late: 'Late return ({{days}})',
    extraKm: 'Extra distance ({{km}})',
    fuel: 'Missing fuel',
    damage: 'Damage',
    photos: 'Photos of damage or receipts',
    total: 'Total claimed',
    beyondDeposit: 'Anything above {{limit, money}} is paid only if the renter agrees to it.',
    send: 'Send the claim',
    withdraw: 'Withdraw the claim',
    accept: 'Accept claim',
    pay: 'Pay {{amount, money}}',
    fromDeposit: 'From your deposit',
    fromBalance: 'From your balance',
    statuses: {
      pending: 'Not answered',
      disputed: 'Disputed',
      accepted: 'Accepted',
      withdrawn: 'Withdrawn',
      ruled: 'Decided by our team',
    },
  },
  release: {
    title: 'Close this rental?',
    deposit:
      'The deposit of {{deposit, money}} goes back to the renter now, and you cannot claim afterwards.',
    final: 'You cannot claim anything afterwards.',
    confirm: 'Close the rental',
  },
  summary: {
    print: 'Print or save the summary',
    title: 'Car rental summary',
    agreement: 'What was agreed',
    licence: 'Driving licence',
    dates: 'Dates',
    rules: 'Terms',
    rulesText:
      'The renter cancels free until $t(rules.freeCancellation) before pickup; later, $t(rules.lateRefund) of the rent is refunded. An early return is not refunded. After a grace of $t(rules.returnGrace), each started late day costs the daily rate. The deposit is released $t(rules.claimWindow) after the return, unless the owner claims for late days, extra distance, fuel or damage.',
  },
  phases: {
    requested: {
      title: 'Awaiting an answer',
      renter:
        'The owner has until {{at, moment}} to answer. If they do not accept, all your money comes back.',
      owner: 'The money is already held. Answer by {{at, moment}}, or the request lapses.',
    },
    confirmed: {
      title: 'Confirmed',
      renter: 'Pick up the car on {{at, moment}}. Bring your driving licence.',
      owner: 'Hand over the car on {{at, moment}}. You are paid when it comes back.',
    },
    pickup: forBothSides(
      'Ready for handover',
      'Meet on {{at, moment}}. One of you records the car’s condition, and the other confirms it.',
    ),
    handover_sent: forBothSides(
      'Handover recorded',
      'Ask the other side to confirm it on their phone before the car leaves.',
    ),
    handover_to_check: forBothSides(
      'Handover needs your answer',
      'Compare the photos and figures with the car before it leaves.',
    ),
    active: {
      title: 'Under way',
      renter: 'Drive safely. Bring the car back by {{at, moment}}.',
      owner: 'Your car is due back on {{at, moment}}.',
    },
    overdue: {
      title: 'Overdue',
      renter:
        'The car was due back on {{at, moment}}. Each late day costs a day’s rent, so return it or ask for more days.',
      owner:
        'The car was due back on {{at, moment}}. Write to the renter. Our team steps in once it is $t(rules.silenceLimit) late.',
    },
    return_sent: forBothSides(
      'Return recorded',
      'If the other side does not answer by {{at, moment}}, it counts as confirmed.',
    ),
    return_to_check: forBothSides(
      'Return needs your answer',
      'Confirm or dispute it by {{at, moment}}. After that it counts as confirmed.',
    ),
    returned: {
      title: 'Returned',
      renter:
        'The owner can claim until {{at, moment}}. Without a claim, any deposit comes back then.',
      owner:
        'The rent is in your wallet. If anything is wrong with the car, claim by {{at, moment}}.',
    },
    claimed: {
      title: 'Claim made',
      renter: 'Accept or dispute it by {{at, moment}}. If you do not answer, our team decides.',
      owner: 'The renter has until {{at, moment}} to answer. After that, our team decides.',
    },
    disputed: forBothSides(
      'With our team',
      'We are looking at the records and your chat. The money stays held until we decide or you two agree.',
    ),
    closed: forBothSides('Completed', 'Everything is settled. Thank you!'),
    owner_declined: {
      title: 'Declined',
      renter: 'The owner cannot rent it out this time. All your money is back in your wallet.',
      owner: 'You declined this request.',
    },
    lapsed: {
      title: 'Not answered',
      renter: 'The owner did not answer in time. All your money is back in your wallet.',
      owner: 'The time to answer this request ran out.',
    },
    unavailable: {
      title: 'No longer free',
      renter: 'The car is not free on these days any more. All your money is back in your wallet.',
      owner: 'The car stopped being free on these days, so we declined the request for you.',
    },
    renter_cancelled: {
      title: 'Cancelled by the renter',
      renter: 'Your refund is in your wallet. The receipt has the details.',
      owner: 'Your car is free on these days again.',
    },
    owner_cancelled: {
      title: 'Cancelled by the owner',
      renter: 'We are sorry. All your money is back in your wallet.',
      owner: 'The renter was refunded in full, and a strike was recorded.',
    },
    renter_absent: forBothSides(
      'Renter did not come',
      'This counts as a late cancellation: $t(rules.lateCharge) of the rent went to the owner.',
    ),
    owner_absent: forBothSides(
      'Owner did not come',
      'The renter was refunded in full, and the owner got a strike.',
    ),
    called_off: forBothSides('Cancelled by our team', 'The renter was refunded in full.'),
  },
  events: {
    requested: 'Requested',
    confirmed: 'Booking confirmed',
    declined: 'Request not accepted',
    cancelled: 'Rental cancelled',
    handover_recorded: 'Condition recorded at handover',
    active: 'Car handed over',
    extension_requested: 'More days asked for',
    extension_accepted: 'Extension accepted',
    extension_declined: 'Extension declined',
    extension_lapsed: 'Extension not answered',
    extension_withdrawn: 'Extension withdrawn',
    return_recorded: 'Condition recorded at return',
    returned: 'Rental ended and rent paid',
    claim_made: 'The owner made a claim',
    claim_paid: 'Claim settled',
    closed: 'Closed with nothing owed',
    renter_no_show: 'The renter was reported absent',
    owner_no_show: 'The owner was reported absent',
    no_handover: 'No handover was confirmed',
    handover_disputed: 'The handover record was disputed',
    return_disputed: 'The return record was disputed',
    overdue: 'The car is a day overdue',
    claim_disputed: 'The renter disputed the claim',
    claim_unanswered: 'The claim was not answered',
    ruled: 'Our team decided',
  },
  notices: {
    rental_requested:
      'Someone wants your car for {{dates, dates}}. Answer by {{answerBy, moment}}.',
    rental_booked: 'Your car was booked for {{dates, dates}}.',
    rental_confirmed: 'The car is yours for {{dates, dates}}. The owner has confirmed.',
    rental_owner_declined:
      'The owner declined your request for {{dates, dates}}. Your money is back in your wallet.',
    rental_lapsed:
      'The owner did not answer your request for {{dates, dates}}. Your money is back in your wallet.',
    rental_unavailable:
      'The car is no longer free for {{dates, dates}}. Your money is back in your wallet.',
    rental_renter_cancelled:
      'The renter cancelled {{dates, dates}}. Your car is free on those days.',
    rental_owner_cancelled:
      'The owner cancelled your rental for {{dates, dates}}. You were refunded in full. See similar cars.',
    rental_called_off:
      'We had to cancel the rental for {{dates, dates}}. The renter was refunded in full.',
    rental_pickup_soon:
      'The car is picked up on {{at, moment}}. Photograph it together before it leaves.',
    rental_handover_recorded:
      'The handover was recorded. Check the photos and figures, then confirm.',
    rental_started: 'The rental has started. The car is due back on {{returnAt, moment}}.',
    rental_extension_requested: 'Your renter would like to keep the car until {{endDate, date}}.',
    rental_extension_accepted: 'You can keep the car until {{returnAt, moment}}.',
    rental_extension_declined:
      'Your extension was not accepted, so the return time stands. Its money is back in your wallet.',
    rental_return_soon: 'The car is due back on {{at, moment}}.',
    rental_overdue:
      'The car was due back on {{returnAt, moment}}. Return it or ask for more days, since late days are charged.',
    rental_car_overdue: 'Your car was due back on {{returnAt, moment}}, and no return is recorded.',
    rental_car_delayed:
      'The car that you booked for {{dates, dates}} is late from another rental. Check with its owner.',
    rental_return_recorded:
      'The return was recorded. Answer within $t(rules.silenceLimit), or it counts as confirmed.',
    rental_returned: 'Your rental for {{dates, dates}} is over. How was it?',
    rental_paid: 'You earned {{amount, money}} from the rental for {{dates, dates}}.',
    rental_claim_made:
      'The owner claims {{amount, money}}. Accept or dispute it by {{answerBy, moment}}.',
    rental_claim_paid: 'The renter accepted your claim and paid {{amount, money}}.',
    rental_claim_withdrawn: 'The owner withdrew the claim. You owe nothing.',
    rental_deposit_released: 'Your deposit of {{amount, money}} is back in your wallet.',
    rental_disputed:
      'Our team is looking into the rental for {{dates, dates}}. Its money stays held meanwhile.',
    rental_ruled: 'Our team has decided on the rental for {{dates, dates}}. Open it to read why.',
  },
} as const;
