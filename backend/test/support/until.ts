import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@intercity/domain/durations';

/** Repeats a check until it passes, for a change in another process that sends no event. */
export async function until<Result>(check: () => Promise<Result>) {
  const giveUpAt = Date.now() + 60 * SECOND;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > giveUpAt) throw error;
      await sleep(25);
    }
  }
}
