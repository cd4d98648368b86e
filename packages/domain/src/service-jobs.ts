import { cairoDate, cairoMoment } from './cairo-time';
import { addDays, type CalendarDate } from './calendar';
import { cancellationRefund, isLateCancellation } from './cancellation';
import { HOUR, later } from './durations';
import { readPounds } from './input';
import type { Range } from './limits';
import { type Piastres, type Pounds, toPiastres } from './money';
import { Refusal } from './refusal';
import type { StatusTable } from './status';

export type ServiceStatus = 'open' | 'accepted' | 'done' | 'cancelled';
export type OfferStatus = 'sent' | 'accepted' | 'rejected';
export type JobRole = 'requester' | 'driver';

export const SERVICE_TRANSITIONS: StatusTable<ServiceStatus> = {
  open: ['accepted', 'cancelled'],
  accepted: ['done', 'cancelled'],
  done: [],
  cancelled: [],
};

export const OFFER_TRANSITIONS: StatusTable<OfferStatus> = {
  sent: ['accepted', 'rejected'],
  accepted: [],
  rejected: [],
};

export const SERVICE_PRICE_POUNDS: Range = { min: 20, max: 100_000 };
export const SERVICE_DESCRIPTION_LENGTH = { max: 1000, multiline: true } as const;
export const OFFER_MESSAGE_LENGTH = { max: 300, multiline: true } as const;
export const MAX_OPEN_SERVICE_REQUESTS = 50;

const UNMARKED_JOB_GRACE = 72 * HOUR;

export const readServicePrice = (input: unknown): Pounds => readPounds(input, SERVICE_PRICE_POUNDS);

export const firstServiceDate = (now: Date): CalendarDate => addDays(cairoDate(now), 1);

export function assertServiceDate(date: CalendarDate, now: Date): void {
  if (date < firstServiceDate(now)) throw new Refusal('SERVICE_DATE_TOO_SOON').at('date');
}

/** A request takes offers until its date ends. */
export const offersCloseAt = (date: CalendarDate): Date => cairoMoment(addDays(date, 1));

/** A job that nobody has marked by then is refunded. */
export const unmarkedJobEndsAt = (date: CalendarDate): Date =>
  later(offersCloseAt(date), UNMARKED_JOB_GRACE);

/** A driver's cancellation refunds everything; a requester's is measured from the date's start. */
export function jobCancellation(
  { date, price }: { date: CalendarDate; price: Pounds },
  by: JobRole,
  now: Date,
): { isLate: boolean; refund: Piastres } {
  const isLate = by === 'requester' && isLateCancellation(cairoMoment(date), now);
  return { isLate, refund: cancellationRefund(toPiastres(price), isLate) };
}
