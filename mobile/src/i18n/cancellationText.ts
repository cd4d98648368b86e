import { toInstant } from '@intercity/domain/cairo-time';
import {
  freeCancellationUntil,
  isLateCancellation,
  LATE_REFUND_PERCENT,
} from '@intercity/domain/cancellation';
import { t } from '.';

/** What cancelling would cost whoever pays for a rental or a job that starts then. */
export const cancellationText = (area: 'rentals' | 'services', startsAt: Date, now: Date): string =>
  t(`${area}.cancelling.${isLateCancellation(startsAt, now) ? 'late' : 'free'}`, {
    percent: LATE_REFUND_PERCENT,
    until: toInstant(freeCancellationUntil(startsAt)),
  });
