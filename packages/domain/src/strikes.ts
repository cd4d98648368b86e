import { DAY, earlier, later } from './durations';

export const STRIKES_BEFORE_PAUSE = 3;
export const STRIKE_WINDOW_DAYS = 90;
export const PAUSE_DAYS = 14;

// Each function takes the times of the strikes that stranded someone and were not waived.

export function strikesCountingAt(struckAt: readonly Date[], moment: Date): number {
  const since = earlier(moment, STRIKE_WINDOW_DAYS * DAY);
  return struckAt.filter((strike) => strike >= since && strike <= moment).length;
}

/** Null when the person may post. */
export function postingPausedUntil(struckAt: readonly Date[], now: Date): Date | null {
  const pauseEnds = struckAt
    .filter((strike) => strikesCountingAt(struckAt, strike) >= STRIKES_BEFORE_PAUSE)
    .map((strike) => later(strike, PAUSE_DAYS * DAY).getTime());
  const lastEnd = Math.max(...pauseEnds);
  return lastEnd > now.getTime() ? new Date(lastEnd) : null;
}
