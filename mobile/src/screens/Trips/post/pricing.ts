import { seatShare } from '@intercity/domain/cost-split';
import type { Pounds } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import { wholeRoute } from '@intercity/domain/trip-legs';
import { legsOf, planStops } from '@intercity/domain/trip-route';
import type { TripDraft } from './draft';
import { readSeatPrice, readSharedCost } from './useTripForm';

/** What each seat pays when this many are sold for the whole route. */
export function seatChargeWith(seatsSold: number, draft: TripDraft): Pounds | undefined {
  return ifValid(() => {
    const { seatsTotal } = draft;
    const stops = planStops(draft);
    const legSeatsLeft = legsOf(stops).map(() => seatsTotal);
    const trip = { stops, seatsTotal, legSeatsLeft, sharedCost: readSharedCost(draft.sharedCost) };
    return seatShare(
      trip,
      { ...wholeRoute(stops), seatPrice: readSeatPrice(draft.pricePerSeat) },
      seatsSold,
    );
  });
}
