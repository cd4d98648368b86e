import { A_CAR } from '../../support/cars';
import type { Dice } from '../dice';
import { Car, type CarTerms } from '../model/car';
import { Person } from '../model/person';
import { dateText, type Days } from '../model/time';
import type { World } from '../model/world';
import { on } from './command';

// Few enough that people often want the same days.
const MOST_CARS = 5;

export function someDays(world: World, dice: Dice): Days {
  const first = world.today + dice.pick([0, 0, 1, 1, 1, 2, 3]);
  return { first, last: first + dice.pick([0, 0, 0, 1, 2]) };
}

export const datesOf = ({ first, last }: Days) => ({
  startDate: dateText(first),
  endDate: dateText(last),
});

function someTerms(dice: Dice): CarTerms {
  return {
    dailyRate: dice.between(200, 1200),
    deposit: dice.percent(75) ? dice.between(1, 1500) : 0,
    pickupHour: dice.between(10, 16),
    returnHour: dice.between(17, 22),
    dailyKm: dice.percent(70) ? dice.between(50, 300) : null,
    extraKmRate: dice.between(0, 5),
    instantBooking: dice.percent(40),
    verifiedOnly: dice.percent(15),
  };
}

function bodyOf({ pickupHour, returnHour, ...plain }: CarTerms): object {
  return { ...plain, pickupTime: `${pickupHour}:00`, returnTime: `${returnHour}:00` };
}

const changeDays = (change: 'block' | 'unblock', weight: number) =>
  on(Car, weight, (car, dice) => {
    const days = someDays(car.world, dice);
    return {
      by: car.owner,
      path: `/cars/${car.id}/${change}`,
      body: datesOf(days),
      isAllowed: !car.isRemoved && (change === 'unblock' || !car.isRented(days)),
      apply: () => car[change](days),
    };
  });

export const CAR_COMMANDS = {
  'list a car': on(Person, 8, (owner, dice) => {
    const { world } = owner;
    if (world.all(Car).filter((car) => car.isListed).length >= MOST_CARS) return undefined;
    const terms = someTerms(dice);
    return {
      by: owner,
      path: '/cars',
      body: { ...A_CAR, ...bodyOf(terms) },
      isAllowed: owner.isDriver,
      apply: ({ id }) => world.add(new Car(owner, terms), id),
    };
  }),

  'change a car’s terms': on(Car, 2, (car, dice) => {
    const [terms, isListed] = [someTerms(dice), dice.percent(85)];
    return {
      by: car.owner,
      method: 'patch',
      path: `/cars/${car.id}`,
      body: { ...bodyOf(terms), active: isListed },
      isAllowed: !car.isRemoved && (car.owner.isDriver || !isListed),
      apply: () => Object.assign(car, { terms, isListed }),
    };
  }),

  'block a car’s days': changeDays('block', 2),
  'unblock a car’s days': changeDays('unblock', 1),

  'remove a car': on(Car, 1, (car) => ({
    by: car.owner,
    evenIfSuspended: true,
    method: 'delete',
    path: `/cars/${car.id}`,
    isAllowed: !car.isRemoved && !car.isRented(),
    apply: () => car.remove(),
  })),
};
