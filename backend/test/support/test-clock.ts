import { cairoDate, cairoMoment } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import { later } from '@intercity/domain/durations';
import type { Clock } from '../../src/clock/clock';

/** Stands still until a test moves it. It starts on Monday 1 March 2027, at 08:00 in Cairo. */
export class TestClock implements Clock {
  private moment = cairoMoment('2027-03-01', '08:00');

  now() {
    return this.moment;
  }

  set(moment: Date | string) {
    this.moment = new Date(moment);
  }

  advance(milliseconds: number) {
    this.moment = later(this.moment, milliseconds);
  }

  /** The Cairo date this many days from now. */
  date(daysAhead = 0) {
    return addDays(cairoDate(this.moment), daysAhead);
  }
}
