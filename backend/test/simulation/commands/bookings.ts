import { Booking } from '../model/booking';
import { peopleIn } from '../model/person';
import { Trip } from '../model/trip';
import { priceOf } from '../model/trip-terms';
import { on, shown } from './command';

export const BOOKING_COMMANDS = {
  'book seats': on(Trip, 36, (trip, dice) => {
    const { world, terms } = trip;
    const { cities, legs } = terms.route;
    const booker = dice.pick(peopleIn(world));
    const from = dice.percent(40) ? 0 : dice.between(0, legs - 1);
    const part = { from, to: dice.percent(40) ? legs : dice.between(from + 1, legs) };
    const seats = dice.pick([1, 1, 2, 2, 3, 4]);
    const amount = seats * priceOf(terms, part) * 100;
    const price = shown(amount, dice);
    return {
      by: booker,
      path: '/bookings',
      body: {
        tripId: trip.id,
        seats,
        fromPlaceId: cities[part.from],
        toPlaceId: cities[part.to],
        expectedAmount: price.figure,
      },
      isAllowed:
        trip.isComing &&
        world.now < terms.departAt + terms.route.timeTo(from) &&
        trip.welcomes(booker) &&
        seats <= trip.seatsLeftOn(part) &&
        price.isRight &&
        amount <= booker.balance,
      apply: ({ id }) => world.add(new Booking(trip, booker, part, seats), id),
    };
  }),

  'accept a booking': on(Booking, 20, (booking) => ({
    by: booking.trip.driver,
    path: `/bookings/${booking.id}/accept`,
    isAllowed: booking.status === 'pending' && booking.isComing,
    apply: () => booking.accept(),
  })),

  'decline a booking': on(Booking, 2, (booking) => ({
    by: booking.trip.driver,
    path: `/bookings/${booking.id}/decline`,
    isAllowed: booking.status === 'pending',
    apply: () => booking.end('declined'),
  })),

  'cancel a booking': on(Booking, 4, (booking, dice) => {
    const refund = shown(booking.refundToBooker, dice);
    return {
      by: booking.customer,
      evenIfSuspended: true,
      path: `/bookings/${booking.id}/cancel`,
      body: { expectedRefund: refund.figure },
      isAllowed: booking.mayCancel && refund.isRight,
      apply: () => booking.cancel(),
    };
  }),

  'invite a companion': on(Booking, 10, (booking) => ({
    by: booking.customer,
    path: `/bookings/${booking.id}/invitations`,
    isAllowed: booking.isComing && booking.invitations.length < booking.seats - 1,
    apply: ({ token }) => booking.invitations.push({ token }),
  })),

  'pay as a companion': on(Booking, 20, (booking, dice) => {
    if (booking.invitations.length === 0) return undefined;
    const invitation = dice.pick(booking.invitations);
    const companion = dice.pick(peopleIn(booking.world));
    return {
      by: companion,
      path: `/invitations/${invitation.token}/accept`,
      isAllowed:
        booking.isComing &&
        !invitation.companion &&
        booking.trip.welcomes(companion) &&
        booking.heldForSeat <= companion.balance,
      apply: () => booking.seat(companion, invitation),
    };
  }),

  'withdraw an invitation': on(Booking, 1, ({ customer, invitations }, dice) => {
    if (invitations.length === 0) return undefined;
    const invitation = dice.pick(invitations);
    return {
      by: customer,
      method: 'delete',
      path: `/invitations/${invitation.token}`,
      isAllowed: !invitation.companion,
      apply: () => invitations.splice(invitations.indexOf(invitation), 1),
    };
  }),
};
