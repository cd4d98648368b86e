import type { CommandName } from './commands';
import { intentsThat } from './intents';
import { Lockstep } from './lockstep';
import { DAY } from './model/time';
import type { Withdrawal } from './model/withdrawal';
import { World } from './model/world';
import { Product } from './product';
import { scenarioFrom } from './scenario';
import { take } from './steps';
import { count, emptyTally, type Tally } from './tally';

/** The audit reads a whole world after each step, so many small worlds cost less than one large. */
export const STEPS_IN_A_WORLD = 1000;
const STEPS_SHOWN = 12;

const CLEARING: CommandName[] = [
  'resolve a report',
  'rule a rental called off',
  'rule a rental ended',
  'rule on a claim',
  'confirm a transfer',
  'pay a withdrawal',
];

/** Users do nothing more. An overdue car takes one round to be ruled on, and its deposit another. */
async function windDown(run: Lockstep): Promise<void> {
  for (const days of [30, 3]) {
    await run.jumpTo(run.world.now + days * DAY);
    await run.sweep();
    for (const command of CLEARING) {
      const queue = intentsThat('succeed', run.world, { command, rolls: [0] });
      for (const intent of queue) await run.send(intent);
    }
  }
  // The console asks for a closing withdrawal to be rejected once its account is back in use.
  const unpaid = intentsThat('succeed', run.world, { command: 'reject a withdrawal', rolls: [0] });
  for (const intent of unpaid) if ((intent.target as Withdrawal).isClosing) await run.send(intent);
  await run.finish();
}

interface Options {
  /** How many steps to take before winding down. */
  length?: number;
  onStep?(line: string): void;
}

/** Runs the world that this seed gives, and throws at the first step that goes wrong. */
export async function simulateWorld(
  seed: number,
  { length = STEPS_IN_A_WORLD, onStep }: Options = {},
): Promise<Tally> {
  const { startsAt, gateway, population, steps } = scenarioFrom(seed);
  const tally = emptyTally();
  const world = new World(startsAt, gateway, (situation) => count(tally.reached, situation));
  const product = new Product();
  const story: string[] = [];
  const run = new Lockstep(world, product, tally, onStep ?? ((line) => story.push(line)));

  await product.start(world);
  try {
    for (const step of steps) {
      if (tally.steps >= length) break;
      await take(step, run, population);
    }
    await windDown(run);
    return tally;
  } catch (cause) {
    const report = [
      ...story.slice(-STEPS_SHOWN),
      `Seed ${seed} went wrong at step ${tally.steps}:`,
      cause instanceof Error ? cause.message : cause,
      `Replay it with: npm run simulate:model -- --replay ${seed} --steps ${length}`,
    ];
    throw new Error(report.join('\n'), { cause });
  } finally {
    await product.stop();
  }
}
