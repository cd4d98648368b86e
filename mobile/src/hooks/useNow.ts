import { cairoDate } from '@intercity/domain/cairo-time';
import type { CalendarDate } from '@intercity/domain/calendar';
import { SECOND } from '@intercity/domain/durations';
import { useEffect, useReducer } from 'react';
import { useIsAppOpen } from './useIsAppOpen';
import { useIsScreenShown } from './useIsScreenShown';

/**
 * The time of this render. It renders again on the clock's own beat, so that whatever opens or
 * closes on the minute does so on time, and whenever the person comes back to the screen.
 */
export function useNow(beat = 30 * SECOND): Date {
  const [beats, countBeat] = useReducer((count: number) => count + 1, 0);
  const [isAppOpen, isShown] = [useIsAppOpen(), useIsScreenShown()];
  useEffect(() => {
    if (!isAppOpen || !isShown) return;
    const timer = setTimeout(countBeat, beat - (Date.now() % beat) + 1);
    return () => clearTimeout(timer);
  }, [beat, beats, isAppOpen, isShown]);
  return new Date();
}

export const useToday = (): CalendarDate => cairoDate(useNow());
