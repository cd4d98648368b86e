import { cairoMoment, type ClockTime, clockTimeOf, dateOf, toInstant } from './cairo-time';
import { type CalendarDate, type DateRange, dayCount } from './calendar';
import { assertWithinCalendar } from './car-calendar';
import { HOUR, later } from './durations';
import type { Range } from './limits';
import { type Piastres, type Pounds, pounds, toPiastres, totalOf } from './money';
import type { Standing } from './people';
import { Refusal } from './refusal';

export const MAX_RENTAL_DAYS = 90;
export const MIN_DAYS_CHOICE: Range = { min: 1, max: 30 };
const PICKUP_NOTICE = 2 * HOUR;

/** What an owner offers. A rental keeps the terms that it was booked on. */
export interface RentalTerms {
  dailyRate: Pounds;
  deposit: Pounds;
  /** On the first day. */
  pickupTime: ClockTime;
  /** On the last day. */
  returnTime: ClockTime;
  minDays: number;
  /** Null means no limit. */
  dailyKm: number | null;
  extraKmRate: Pounds;
}

export const DEFAULT_TERMS = {
  deposit: pounds(0),
  pickupTime: '09:00',
  returnTime: '21:00',
  minDays: 1,
  dailyKm: null,
  extraKmRate: pounds(0),
} satisfies Partial<RentalTerms>;

interface RentalQuote {
  days: number;
  /** Days × rate. */
  amount: Piastres;
  deposit: Piastres;
  /** What booking holds. */
  total: Piastres;
}

interface Listing {
  ownerId: string;
  active: boolean;
  instantBooking: boolean;
  verifiedOnly: boolean;
}

export function termsOf(car: RentalTerms): RentalTerms {
  const { dailyRate, deposit, pickupTime, returnTime, minDays, dailyKm, extraKmRate } = car;
  return { dailyRate, deposit, pickupTime, returnTime, minDays, dailyKm, extraKmRate };
}

export function quoteRental(
  terms: Pick<RentalTerms, 'dailyRate' | 'deposit'>,
  range: DateRange,
): RentalQuote {
  const days = dayCount(range);
  const [amount, deposit] = [toPiastres(terms.dailyRate, days), toPiastres(terms.deposit)];
  return { days, amount, deposit, total: totalOf([amount, deposit]) };
}

export const pickupMoment = ({ pickupTime }: RentalTerms, { startDate }: DateRange): Date =>
  cairoMoment(startDate, pickupTime);

export const returnMoment = ({ returnTime }: RentalTerms, { endDate }: DateRange): Date =>
  cairoMoment(endDate, returnTime);

/** The first pickup time on this date that gives the owner enough notice; `24:00` if none does. */
export function earliestPickupOn(date: CalendarDate, now: Date): ClockTime {
  const earliest = toInstant(later(now, PICKUP_NOTICE));
  if (date === dateOf(earliest)) return clockTimeOf(earliest);
  return date > dateOf(earliest) ? '00:00' : '24:00';
}

export function assertReturnFollowsPickup({
  pickupTime,
  returnTime,
  minDays,
}: Pick<RentalTerms, 'pickupTime' | 'returnTime' | 'minDays'>): void {
  if (minDays === 1 && returnTime <= pickupTime) {
    throw new Refusal('RETURN_BEFORE_PICKUP').at('returnTime');
  }
}

/** What holds for the dates of any rental, whichever the car. */
export function assertRentalDates(range: DateRange, now: Date): void {
  assertWithinCalendar(range, now);
  if (dayCount(range) > MAX_RENTAL_DAYS) {
    throw new Refusal('RENTAL_TOO_LONG', { max: MAX_RENTAL_DAYS }).at('endDate');
  }
}

export function assertRentalPeriod(terms: RentalTerms, range: DateRange, now: Date): void {
  assertRentalDates(range, now);
  if (terms.pickupTime < earliestPickupOn(range.startDate, now)) {
    throw new Refusal('PICKUP_TOO_SOON').at('startDate');
  }
  if (dayCount(range) < terms.minDays) {
    throw new Refusal('RENTAL_TOO_SHORT', { min: terms.minDays }).at('endDate');
  }
}

export function assertMayRent(car: Listing, renter: Standing & { id: string }): void {
  if (car.ownerId === renter.id) throw new Refusal('OWN_CAR');
  if (!car.active) throw new Refusal('CAR_NOT_LISTED');
  if (car.verifiedOnly && renter.verification !== 'verified') {
    throw new Refusal('CAR_FOR_VERIFIED_ONLY');
  }
}

export function booksInstantly(car: Listing, renter: Standing): boolean {
  return car.instantBooking && renter.licenceVerified;
}
