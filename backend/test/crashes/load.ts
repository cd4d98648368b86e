import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { ok } from '../support/client';
import { isLongRun, report } from '../support/long-run';
import { until } from '../support/until';
import { filesOf, storedFiles } from '../support/uploads';
import type { BuiltServer } from './built-server';
import { Regulars } from './regulars';
import { RetryingSender } from './retrying-sender';

const PAIRS = isLongRun ? 12 : 4;
const MOST_WRITES_BETWEEN_BLOWS = PAIRS * 15;

/** People who keep a server busy with writes, and check afterwards that it kept every one. */
export class Load {
  private constructor(
    private readonly server: BuiltServer,
    private readonly pairs: Regulars[],
  ) {}

  static async on(server: BuiltServer) {
    const joining = Array.from({ length: PAIRS }, () => Regulars.join(server));
    return new Load(server, await Promise.all(joining));
  }

  /** Strikes at random points of the traffic, each time once it is flowing again. */
  async expectToSurvive(times: number, blow: () => Promise<unknown>) {
    const sender = new RetryingSender();
    let isOver = false;
    const traffic = Promise.all(
      this.pairs.map(async (pair) => {
        while (!isOver) await pair.goOut(sender);
      }),
    );
    // A failure during a blow is raised after it, so that no server is left half started.
    traffic.catch(() => undefined);
    try {
      for (let struck = 0; struck < times; struck++) {
        const due = sender.acknowledged + randomInt(PAIRS, MOST_WRITES_BETWEEN_BLOWS);
        while (sender.acknowledged < due)
          await Promise.race([once(sender, 'acknowledged'), traffic]);
        await blow();
      }
    } finally {
      isOver = true;
    }
    await traffic;
    await this.expectNothingLostOrRepeated();
    const { acknowledged, cutOff, turnedAway } = sender;
    report(
      `${expect.getState().currentTestName}: ${times} times, ${acknowledged} writes acknowledged, ` +
        `${cutOff} attempts cut off, ${turnedAway} told to try again`,
    );
  }

  private async expectNothingLostOrRepeated() {
    const { server, pairs } = this;
    await Promise.all(pairs.map((pair) => pair.expectRecordsWhole()));
    const outings = pairs.flatMap((pair) => pair.outings).length;
    expect(await ok(server.operator.get('/admin/ledger/reconciliation'))).toMatchObject({
      balanced: true,
      moneyIn: outings * 100_000,
      moneyOut: outings * 40_000,
      fees: outings * 5000,
    });
    const files = filesOf((await Promise.all(pairs.map((pair) => pair.fileUrls()))).flat());
    await until(async () => expect(await storedFiles(server.dataDir)).toEqual(files));
  }
}
