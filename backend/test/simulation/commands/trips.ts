import { ok } from '../../support/client';
import { SOME_VEHICLE } from '../../support/trip-examples';
import type { Dice } from '../dice';
import { Person } from '../model/person';
import { CITIES, Route } from '../model/route';
import { isPaused } from '../model/strike';
import { HOUR, instantText, momentOn, weekdayOf } from '../model/time';
import { mayOffer, Trip } from '../model/trip';
import { arrivalOf, revised, type TripTerms } from '../model/trip-terms';
import { Vehicle, vehiclesOf } from '../model/vehicle';
import { on } from './command';

function someRoute(dice: Dice): Route {
  const cities = CITIES.filter(() => dice.percent(50)).slice(0, 6);
  if (cities.length < 2) return new Route(['cairo', 'alexandria']);
  return new Route(dice.percent(50) ? cities : cities.toReversed());
}

const somePrice = (dice: Dice): number => dice.between(20, dice.pick([60, 500, 500]));
const someSharedCost = (dice: Dice) => (dice.percent(50) ? dice.between(20, 1200) : null);
const someLegPrices = ({ legKm }: Route, dice: Dice) => legKm.map(() => dice.between(1, 200));

function someTerms(driver: Person, departAt: number, dice: Dice): TripTerms {
  const route = someRoute(dice);
  return {
    vehicle: dice.pick(vehiclesOf(driver)),
    route,
    departAt,
    seatsTotal: dice.between(1, 7),
    pricePerSeat: somePrice(dice),
    sharedCost: someSharedCost(dice),
    autoAccept: dice.percent(30),
    verifiedOnly: dice.percent(15),
    womenOnly: dice.percent(10),
    legPrices: dice.percent(30) ? someLegPrices(route, dice) : undefined,
  };
}

function someChange({ driver, terms }: Trip, dice: Dice): Partial<TripTerms> {
  const moved = { departAt: terms.departAt + dice.between(-6, 12) * HOUR };
  return dice.pick([
    moved,
    moved,
    { vehicle: dice.pick(vehiclesOf(driver)) },
    { seatsTotal: dice.between(1, 7) },
    { pricePerSeat: somePrice(dice) },
    { sharedCost: someSharedCost(dice) },
    { autoAccept: !terms.autoAccept },
    { legPrices: someLegPrices(terms.route, dice) },
    { route: someRoute(dice) },
  ]);
}

function bodyOf({ vehicle, route, departAt, ...plain }: Partial<TripTerms>): object {
  return {
    ...plain,
    vehicleId: vehicle?.id,
    departAt: departAt && instantText(departAt),
    originPlaceId: route?.cities[0],
    destPlaceId: route?.cities.at(-1),
    stops: route?.cities.slice(1, -1).map((placeId) => ({ placeId })),
  };
}

export const TRIP_COMMANDS = {
  'add a vehicle': on(Person, 8, (owner) => {
    const seats = [8, 5][vehiclesOf(owner).length];
    if (!seats || !owner.isDriver) return undefined;
    return {
      by: owner,
      path: '/vehicles',
      body: { ...SOME_VEHICLE, seats },
      isAllowed: true,
      apply: ({ id }) => owner.world.add(new Vehicle(owner, seats), id),
    };
  }),

  'post a trip': on(Person, 7, (driver, dice) => {
    const { world } = driver;
    if (vehiclesOf(driver).length === 0) return undefined;
    const [day, hour] = [world.today + dice.pick([0, 1, 1, 2]), dice.between(5, 15)];
    const first = someTerms(driver, momentOn(day, hour), dice);
    const returnHour = dice.percent(10) ? hour + dice.between(2, 7) : undefined;
    const days = dice.percent(10) ? [day, day + 1] : [day];
    const wayBack = {
      ...first,
      route: new Route(first.route.cities.toReversed()),
      legPrices: first.legPrices?.toReversed(),
    };
    const offers = days.flatMap((each) => [
      { ...first, departAt: momentOn(each, hour) },
      ...(returnHour ? [{ ...wayBack, departAt: momentOn(each, returnHour) }] : []),
    ]);
    return {
      by: driver,
      path: '/trips',
      body: {
        ...bodyOf(first),
        pickupText: 'The station',
        dropoffText: 'The square',
        returnAt: returnHour && instantText(momentOn(day, returnHour)),
        repeat: days.length > 1 ? { weekdays: days.map(weekdayOf), weeks: 1 } : undefined,
      },
      isAllowed: driver.isDriver && !isPaused(driver) && mayOffer(driver, offers),
      async apply(_, client) {
        const { items } = await ok(client.get('/me/trips', { limit: offers.length }));
        const series: Trip[] = [];
        for (const terms of offers) {
          const trip = world.add(new Trip(driver, terms, series), items.pop().id);
          if (days.length > 1) series.push(trip);
        }
      },
    };
  }),

  'edit a trip': on(Trip, 6, (trip, dice) => {
    const changes = someChange(trip, dice);
    const after = revised(trip.terms, changes);
    return {
      by: trip.driver,
      method: 'patch',
      path: `/trips/${trip.id}`,
      body: bodyOf(changes),
      isAllowed: trip.mayBecome(after),
      apply: () => trip.become(after),
    };
  }),

  'start a trip': on(Trip, 14, (trip, dice) => {
    if (trip.terms.departAt - trip.world.now > 8 * HOUR && dice.percent(90)) return undefined;
    return {
      by: trip.driver,
      path: `/trips/${trip.id}/start`,
      isAllowed: trip.mayStart,
      apply: () => trip.start(),
    };
  }),

  'complete a trip': on(Trip, 6, (trip, dice) => {
    if (trip.world.now < arrivalOf(trip.terms) && dice.percent(70)) return undefined;
    return {
      by: trip.driver,
      evenIfSuspended: true,
      path: `/trips/${trip.id}/complete`,
      isAllowed: trip.stage === 'started',
      apply: () => trip.complete(),
    };
  }),

  'cancel a trip': on(Trip, 1, (trip, dice) => {
    const restOfSeries = dice.percent(50);
    return {
      by: trip.driver,
      evenIfSuspended: true,
      path: `/trips/${trip.id}/cancel`,
      body: { restOfSeries },
      isAllowed: trip.mayCancel,
      apply: () => trip.cancel(restOfSeries),
    };
  }),
};
