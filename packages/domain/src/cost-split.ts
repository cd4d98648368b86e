import { type Pounds, pounds } from './money';
import { type Part, type Stop, stopAt, withSeatsChanged } from './trip-legs';

export interface SharedTrip {
  stops: readonly Pick<Stop, 'km'>[];
  seatsTotal: number;
  legSeatsLeft: readonly number[];
  /** Null on a fixed-price trip. */
  sharedCost: Pounds | null;
}

/** One seat on part of a route, at its posted price. */
export interface Seat extends Part {
  seatPrice: Pounds;
}

interface CostSplit {
  cost: Pounds;
  seatShare: Pounds;
  driverShare: Pounds;
  /** What a rider keeps by not driving the same way alone. */
  saving: Pounds;
}

// Thirds and sevenths can add up to a hair over a whole pound, which must not round up to the next.
const FLOAT_ERROR = 1e-9;
const roundUp = (share: number): Pounds => pounds(Math.max(1, Math.ceil(share - FLOAT_ERROR)));

function shareOfDistance(stops: SharedTrip['stops'], { fromIndex, toIndex }: Part): number {
  const totalKm = stopAt(stops, -1).km;
  // Twin towns can be less than a kilometre apart.
  if (totalKm === 0) return (toIndex - fromIndex) / (stops.length - 1);
  return (stopAt(stops, toIndex).km - stopAt(stops, fromIndex).km) / totalKm;
}

/** What a seat pays if the trip ends as it stands, once `joining` more seats are taken beside it. */
export function seatShare(trip: SharedTrip, seat: Seat, joining = 0): Pounds {
  const { stops, seatsTotal, sharedCost } = trip;
  if (sharedCost === null) return seat.seatPrice;
  const legShares = withSeatsChanged(trip.legSeatsLeft, seat, -joining).map((seatsLeft, leg) => {
    const legCost = sharedCost * shareOfDistance(stops, { fromIndex: leg, toIndex: leg + 1 });
    const ridersAndDriver = seatsTotal - Math.max(0, seatsLeft) + 1;
    return legCost / ridersAndDriver;
  });
  const share = legShares.slice(seat.fromIndex, seat.toIndex).reduce((sum, next) => sum + next, 0);
  return pounds(Math.min(seat.seatPrice, roundUp(share)));
}

/** Who bears the cost of this part of the route once every seat is taken. */
export function splitWhenFull(trip: SharedTrip & { estimatedCost: Pounds }, seat: Seat): CostSplit {
  const cost = roundUp((trip.sharedCost ?? trip.estimatedCost) * shareOfDistance(trip.stops, seat));
  const share = seatShare(trip, seat, trip.seatsTotal);
  return {
    cost,
    seatShare: share,
    driverShare: pounds(Math.max(0, cost - share * trip.seatsTotal)),
    saving: pounds(Math.max(0, cost - share)),
  };
}
