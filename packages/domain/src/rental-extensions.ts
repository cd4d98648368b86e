import { addDays, type CalendarDate, type DateRange, dayCount } from './calendar';
import { Refusal } from './refusal';
import { MAX_RENTAL_DAYS, returnMoment } from './rental-terms';
import type { RentalState } from './rentals';

export function daysAddedUntil(rental: RentalState, endDate: CalendarDate): DateRange {
  return { startDate: addDays(rental.endDate, 1), endDate };
}

/** An overdue rental can be extended too, as long as that puts its return in the future. */
export function assertExtensionFits(rental: RentalState, added: DateRange, now: Date): void {
  if (dayCount(added) < 1 || returnMoment(rental.terms, added) <= now) {
    throw new Refusal('EXTENSION_TOO_SHORT').at('endDate');
  }
  if (rental.days + dayCount(added) > MAX_RENTAL_DAYS) {
    throw new Refusal('RENTAL_TOO_LONG', { max: MAX_RENTAL_DAYS }).at('endDate');
  }
}
