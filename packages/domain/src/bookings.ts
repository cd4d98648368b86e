import { earlier, earliest, HOUR, later } from './durations';
import { ANSWER_WINDOW } from './limits';
import { statusesOf, type StatusTable } from './status';
import { DEPARTURE_REMINDER } from './trip';

export type BookingStatus = 'pending' | 'accepted' | 'declined' | 'cancelled' | 'completed';

export const BOOKING_TRANSITIONS: StatusTable<BookingStatus> = {
  pending: ['accepted', 'declined', 'cancelled'],
  accepted: ['completed', 'cancelled'],
  declined: [],
  cancelled: [],
  completed: [],
};

export const BOOKING_STATUSES = statusesOf(BOOKING_TRANSITIONS);

/** Each way that a booking can end, and the status that it leaves. */
export const STATUS_BY_ENDING = {
  arrived: 'completed',
  declined: 'declined',
  lapsed: 'declined',
  no_room: 'declined',
  withdrawn: 'cancelled',
  cancelled_free: 'cancelled',
  cancelled_late: 'cancelled',
  trip_cancelled: 'cancelled',
} as const satisfies Record<string, BookingStatus>;

export type BookingEnding = keyof typeof STATUS_BY_ENDING;

export const BOOKING_ENDINGS = Object.keys(STATUS_BY_ENDING) as BookingEnding[];

export const BOOKING_NOTE_LENGTH = { max: 300, multiline: true } as const;

/** How long before a request lapses its driver is reminded. */
const ANSWER_REMINDER = 2 * HOUR;

/** A live booking holds money. */
export function isLive({ status }: { status: BookingStatus }): boolean {
  return status === 'pending' || status === 'accepted';
}

/** True from the deadline on, even if no sweep has ended the request yet. */
export function hasLapsed(booking: { status: BookingStatus; answerBy: Date }, now: Date): boolean {
  return booking.status === 'pending' && now >= booking.answerBy;
}

export function bookingDeadlines(
  { status, createdAt, departAt }: { status: BookingStatus; createdAt: Date; departAt: Date },
  now: Date,
): { answerBy: Date; remindAt: Date | null } {
  const answerBy = earliest(later(createdAt, ANSWER_WINDOW), departAt);
  const remindAt =
    status === 'pending'
      ? earlier(answerBy, ANSWER_REMINDER)
      : earlier(departAt, DEPARTURE_REMINDER);
  // Someone who has only just been told needs no reminder.
  return { answerBy, remindAt: remindAt > now ? remindAt : null };
}
