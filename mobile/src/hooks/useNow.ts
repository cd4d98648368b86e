import { SECOND } from '@intercity/domain/durations';
import { useEffect, useState } from 'react';

/** The time, for countdowns that keep moving while a screen is open. */
export function useNow(refreshEvery = 30 * SECOND): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), refreshEvery);
    return () => clearInterval(timer);
  }, [refreshEvery]);
  return now;
}
