import { Clock } from '../clock/clock';

/** Can be turned back, so that the samples' past trips go through the same rules as any other. */
export class SampleClock extends Clock {
  private pretended?: Date;

  override now(): Date {
    return this.pretended ?? super.now();
  }

  /** Only before the server listens, since everything reads this clock. */
  async at<Result>(moment: Date, work: () => Promise<Result>): Promise<Result> {
    this.pretended = moment;
    try {
      return await work();
    } finally {
      this.pretended = undefined;
    }
  }
}
