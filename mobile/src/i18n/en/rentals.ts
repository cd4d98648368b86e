export const rentals = {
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
      'The return was recorded. Answer within 24 hours, or it counts as confirmed.',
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
