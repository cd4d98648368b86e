import { DAY, earlier, later } from './durations';

export const STRIKES_BEFORE_PAUSE = 3;
export const STRIKE_WINDOW_DAYS = 90;
export const PAUSE_DAYS = 14;

export function hasStrikeExpired(struckAt: Date, now: Date): boolean {
  return struckAt < earlier(now, STRIKE_WINDOW_DAYS * DAY);
}

// The next two take the times of the strikes that stranded someone and were not waived.

export function strikesCountingAt(struckAt: readonly Date[], moment: Date): number {
  return struckAt.filter((strike) => strike <= moment && !hasStrikeExpired(strike, moment)).length;
}

/** Null when the person may post. */
export function postingPausedUntil(struckAt: readonly Date[], now: Date): Date | null {
  const pauseEnds = struckAt
    .filter((strike) => strikesCountingAt(struckAt, strike) >= STRIKES_BEFORE_PAUSE)
    .map((strike) => later(strike, PAUSE_DAYS * DAY).getTime());
  const lastEnd = Math.max(...pauseEnds);
  return lastEnd > now.getTime() ? new Date(lastEnd) : null;
}
