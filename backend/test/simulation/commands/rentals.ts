import { Car, rentFor } from '../model/car';
import { peopleIn } from '../model/person';
import { Rental } from '../model/rental';
import { dateText, HOUR, momentOn } from '../model/time';
import { sum } from '../model/world';
import { datesOf, someDays } from './cars';
import { on, shown } from './command';

const answerRequest = (answer: 'accept' | 'decline', weight: number) =>
  on(Rental, weight, (rental) => ({
    by: rental.car.owner,
    path: `/rentals/${rental.id}/${answer}`,
    isAllowed: rental.status === 'requested' && !rental.isDue,
    apply: () => (answer === 'accept' ? rental.confirm() : rental.turnDown()),
  }));

const answerExtension = (answer: 'accept' | 'decline', weight: number) =>
  on(Rental, weight, (rental) => {
    const { extension } = rental;
    if (!extension) return undefined;
    return {
      by: rental.car.owner,
      path: `/rentals/${rental.id}/extension/${answer}`,
      body: { extensionId: extension.id },
      isAllowed: rental.world.now < extension.answerBy,
      apply: () => (answer === 'accept' ? rental.extend(extension.days) : rental.turnDown()),
    };
  });

export const RENTAL_COMMANDS = {
  'request a rental': on(Car, 18, (car, dice) => {
    const { world, terms } = car;
    const renter = dice.pick(peopleIn(world));
    const days = someDays(world, dice);
    const price = shown(rentFor(terms, days), dice);
    // An instant booking turns down the renter's own requests for those days, which frees money.
    const freed = car.rentals
      .filter(({ customer }) => customer === renter && car.booksInstantlyFor(renter))
      .map((rental) => rental.heldAskingFor(days));
    return {
      by: renter,
      path: '/rentals',
      body: { carId: car.id, ...datesOf(days), expectedAmount: price.figure },
      isAllowed:
        car.welcomes(renter) &&
        car.isFree(days) &&
        momentOn(days.first, terms.pickupHour) >= world.now + 2 * HOUR &&
        price.isRight &&
        rentFor(terms, days) + terms.deposit * 100 <= renter.balance + sum(freed),
      apply: ({ id }) => world.add(new Rental(car, renter, days), id),
    };
  }),

  'accept a rental': answerRequest('accept', 24),
  'decline a rental': answerRequest('decline', 2),

  'cancel a rental': on(Rental, 2, (rental, dice) => {
    const by = dice.pick([rental.customer, ...rental.sides]);
    const charge = rental.chargeForCancellingBy(by);
    const refund = shown(rental.rent - charge, dice);
    const isOwnRequest = rental.status === 'requested' && by === rental.customer;
    return {
      by,
      path: `/rentals/${rental.id}/cancel`,
      body: { expectedRefund: refund.figure },
      isAllowed: (isOwnRequest || rental.awaitsHandover) && refund.isRight,
      apply: () => rental.cancel(charge, by),
    };
  }),

  'ask for an extension': on(Rental, 5, (rental, dice) => {
    const { car, customer, terms, days } = rental;
    const added = { first: days.last + 1, last: days.last + dice.pick([1, 1, 2]) };
    return {
      by: customer,
      path: `/rentals/${rental.id}/extension`,
      body: { endDate: dateText(added.last) },
      isAllowed:
        rental.isUnderWay &&
        !rental.inspections.return &&
        !rental.extension &&
        momentOn(added.last, terms.returnHour) > rental.world.now &&
        car.isFree(added) &&
        rentFor(terms, added) <= customer.balance,
      apply: ({ extension }) => rental.askToExtend(extension.id, added),
    };
  }),

  'accept an extension': answerExtension('accept', 6),
  'decline an extension': answerExtension('decline', 2),

  'withdraw an extension': on(Rental, 2, (rental) => ({
    by: rental.customer,
    path: `/rentals/${rental.id}/extension/withdraw`,
    isAllowed: rental.extension !== undefined,
    apply: () => rental.turnDown(),
  })),
};
