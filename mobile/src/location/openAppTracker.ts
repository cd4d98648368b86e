import { POSITION_INTERVAL } from '@intercity/domain/tracking';
import { currentPoint } from './position';
import { reportPosition } from './reporting';
import type { Tracker } from './types';

let timer: ReturnType<typeof setInterval> | undefined;

// When there is no fix, the passengers see the last position grow old.
const report = (): Promise<void> => currentPoint().then(reportPosition, () => undefined);

/** Works only while the app is on screen. */
export const openAppTracker: Tracker = {
  async start() {
    timer ??= setInterval(report, POSITION_INTERVAL);
    void report();
  },
  async stop() {
    clearInterval(timer);
    timer = undefined;
  },
};
