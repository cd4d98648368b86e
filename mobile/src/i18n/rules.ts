import { FREE_CANCELLATION_HOURS, LATE_REFUND_PERCENT } from '@intercity/domain/cancellation';
import { HOUR, MINUTE } from '@intercity/domain/durations';
import { ANSWER_WINDOW, SIGN_IN_CODE_LIFETIME } from '@intercity/domain/limits';
import {
  CLAIM_WINDOW,
  NO_SHOW_WAIT,
  RETURN_GRACE,
  SILENCE_LIMIT,
} from '@intercity/domain/rental-deadlines';
import { SHARED_AFTER_END } from '@intercity/domain/tracking';

const period = (length: number): string =>
  length < HOUR
    ? `$t(translation:common.units.minutes, {"count": ${length / MINUTE}})`
    : `$t(translation:common.units.hours, {"count": ${length / HOUR}})`;

/** A catalogue writes `$t(rules.answerWindow)`, so that a promise changes when its rule does. */
export const RULES = {
  answerWindow: period(ANSWER_WINDOW),
  claimWindow: period(CLAIM_WINDOW),
  codeLifetime: period(SIGN_IN_CODE_LIFETIME),
  freeCancellation: period(FREE_CANCELLATION_HOURS * HOUR),
  lateCharge: `${100 - LATE_REFUND_PERCENT}%`,
  lateRefund: `${LATE_REFUND_PERCENT}%`,
  noShowWait: period(NO_SHOW_WAIT),
  returnGrace: period(RETURN_GRACE),
  sharedAfterEnd: period(SHARED_AFTER_END),
  silenceLimit: period(SILENCE_LIMIT),
};
