import { earlier, HOUR, later, MINUTE } from './durations';
import type { Moment, RentalState } from './rentals';

/** How long a handover, a return or its answer may be missing before we step in. */
export const SILENCE_LIMIT = 24 * HOUR;
/** For an owner to claim after the return, and then for the renter to answer. */
export const CLAIM_WINDOW = 48 * HOUR;

const HANDOVER_LEAD = 12 * HOUR;
const RETURN_REMINDER_LEAD = 3 * HOUR;
export const RETURN_GRACE = 2 * HOUR;
export const NO_SHOW_WAIT = 30 * MINUTE;

export const handoverOpensAt = ({ pickupAt }: RentalState): Date =>
  earlier(new Date(pickupAt), HANDOVER_LEAD);

export const noShowFrom = ({ pickupAt }: RentalState): Date =>
  later(new Date(pickupAt), NO_SHOW_WAIT);

export const handoverDueBy = ({ pickupAt }: RentalState): Date =>
  later(new Date(pickupAt), SILENCE_LIMIT);

export const overdueFrom = ({ returnAt }: RentalState): Date =>
  later(new Date(returnAt), RETURN_GRACE);

/** Each is sent once, and changes nothing else. */
export type RentalAlert = 'remind_pickup' | 'remind_return' | 'alert_overdue';

export type RentalStep =
  | RentalAlert
  | 'lapse_request'
  | 'lapse_extension'
  | 'refer_handover'
  | 'refer_overdue'
  | 'confirm_return'
  | 'release_deposit'
  | 'refer_claim';

interface RentalDeadline {
  step: RentalStep;
  at: Date;
}

type Schedule = Partial<Record<RentalStep, Moment | false | null>>;

function scheduleOf(rental: RentalState): Schedule {
  const isUndisputed = rental.disputes.length === 0;
  switch (rental.status) {
    case 'requested':
      return { lapse_request: rental.answerBy };
    case 'confirmed':
      return {
        remind_pickup: !rental.handover && handoverOpensAt(rental),
        lapse_extension: rental.extension?.answerBy,
        refer_handover: isUndisputed && handoverDueBy(rental),
      };
    case 'active':
      if (rental.return) {
        return {
          confirm_return: !rental.disputes.includes('return_disputed') && rental.return.answerBy,
        };
      }
      return {
        remind_return: earlier(new Date(rental.returnAt), RETURN_REMINDER_LEAD),
        alert_overdue: overdueFrom(rental),
        lapse_extension: rental.extension?.answerBy,
        refer_overdue: isUndisputed && later(new Date(rental.returnAt), SILENCE_LIMIT),
      };
    case 'returned':
      if (!rental.claim) return { release_deposit: rental.claimBy };
      return { refer_claim: rental.claimBy && isUndisputed && rental.claim.answerBy };
    case 'declined':
    case 'cancelled':
      return {};
  }
}

/** What happens next if nobody acts. Without one, a rental is over or before an operator. */
export function nextDeadline(
  rental: RentalState,
  alertsSent: readonly RentalStep[],
): RentalDeadline | undefined {
  return Object.entries(scheduleOf(rental))
    .flatMap(([step, at]) => (at ? [{ step: step as RentalStep, at: new Date(at) }] : []))
    .filter(({ step }) => !alertsSent.includes(step))
    .sort((first, second) => first.at.getTime() - second.at.getTime())[0];
}
