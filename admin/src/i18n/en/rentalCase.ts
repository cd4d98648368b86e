export const rentalCase = {
  title: 'Ruling',
  decide: 'Apply the ruling',
  decided: 'The ruling was applied, and both sides were told.',
  award: 'Awarded to the owner, in EGP',
  odometer: 'Correct odometer reading',
  reasons: 'Reasons',
  reasonsHint: 'The renter and the owner both read this.',
  rulings: {
    renter_absent: 'The renter did not come',
    owner_absent: 'The owner did not come',
    called_off: 'Cancel, with nobody at fault',
    handed_over: 'The car was handed over',
    ended: 'End the rental',
    still_out: 'The car is still out',
    award: 'Decide the claim',
  },
  effects: {
    renter_absent:
      'The renter gets back {{refund, money}} and any deposit. The owner gets the rest, less the fee.',
    owner_absent: 'The renter gets back {{rent, money}} and any deposit. The owner gets a strike.',
    called_off: 'The renter gets back {{rent, money}} and any deposit. Nobody gets a strike.',
    handed_over: 'The rental becomes active. Its money stays held until the return.',
    ended:
      'The owner is paid {{rent, money}} less the fee, and has $t(translation:rules.claimWindow) to claim. Late days run until the recorded return, or until now if there is none.',
    still_out: 'The return record is struck out, and the rental runs on.',
    award:
      'You can award up to {{limit, money}}, or 0 to reject the claim. It comes from the deposit first, then from the renter’s balance as far as that goes.',
  },
} as const;
