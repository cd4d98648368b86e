import { earlier, HOUR } from './durations';
import { type Piastres, piastres } from './money';

export const FREE_CANCELLATION_HOURS = 24;
export const LATE_REFUND_PERCENT = 50;

/** Trips, rentals and service jobs share this rule; each measures from its own start. */
export function freeCancellationUntil(startsAt: Date): Date {
  return earlier(startsAt, FREE_CANCELLATION_HOURS * HOUR);
}

export function isLateCancellation(startsAt: Date, now: Date): boolean {
  return now > freeCancellationUntil(startsAt);
}

export function cancellationRefund(held: Piastres, isLate: boolean): Piastres {
  return isLate ? piastres(Math.ceil((held * LATE_REFUND_PERCENT) / 100)) : held;
}
