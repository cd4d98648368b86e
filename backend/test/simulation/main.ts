// The long simulation, shared among one process for each core.
import { fork } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Command, InvalidArgumentError } from 'commander';
import prepareTemplate from '../support/prepare-template';
import { simulateWorld, STEPS_IN_A_WORLD } from './simulate-world';
import { addTo, commandsBelow, emptyTally, tableOf } from './tally';
import type { Outcome } from './worker';

/** A command that succeeds less often than this is too rare to count as tested. */
const SUCCESSES_IN_TWENTY_WORLDS = 10;

interface Options {
  steps: number;
  seed: number;
  workers: number;
  replay?: number;
}

function positive(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text)) throw new InvalidArgumentError('Give a positive whole number.');
  return Number(text);
}

async function work(seeds: number[], onOutcome: (outcome: Outcome) => void): Promise<void> {
  const worker = fork(join(__dirname, 'worker.ts'));
  const exit = once(worker, 'exit');
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    worker.send(seed);
    const death = exit.then(() => [{ failure: `The process running seed ${seed} ended.` }]);
    const [outcome] = await Promise.race([once(worker, 'message'), death]);
    onOutcome(outcome);
  }
  worker.kill();
}

async function simulate({ steps, seed, workers }: Options): Promise<void> {
  const worlds = Math.ceil(steps / STEPS_IN_A_WORLD);
  const seeds = Array.from({ length: worlds }, (_, index) => seed + index);
  const [total, failures, startedAt] = [emptyTally(), [] as string[], Date.now()];
  console.log(`${worlds} worlds of ${STEPS_IN_A_WORLD} steps, seeds ${seed} to ${seeds.at(-1)}`);

  const note = (outcome: Outcome): void => {
    process.stdout.write('tally' in outcome ? '.' : 'F');
    if ('tally' in outcome) return addTo(total, outcome.tally);
    failures.push(outcome.failure);
    seeds.length = 0;
  };
  await Promise.all(Array.from({ length: Math.min(workers, worlds) }, () => work(seeds, note)));
  console.log(`\n\n${tableOf(total)}\n`);
  if (failures.length > 0) throw new Error(failures.join('\n\n'));

  const seconds = Math.round((Date.now() - startedAt) / 1000);
  console.log(`All ${total.steps} steps agreed with the model, in ${seconds} s.`);
  const rare = commandsBelow(Math.floor(worlds / 20) * SUCCESSES_IN_TWENTY_WORLDS, total);
  if (rare.length > 0) throw new Error(`These succeeded too rarely: ${rare.join(', ')}`);
}

async function replay(seed: number, steps: number): Promise<void> {
  await simulateWorld(seed, { length: Math.min(steps, STEPS_IN_A_WORLD), onStep: console.log });
  console.log('Every step agreed with the model.');
}

new Command('simulate:model')
  .option('--steps <count>', 'how many steps to take', positive, 100_000)
  .option('--seed <seed>', 'the seed of the first world', positive, randomInt(1, 900_000_000))
  .option('--workers <count>', 'how many worlds run at once', positive, availableParallelism())
  .option('--replay <seed>', 'run one world again, printing every step', positive)
  .action(async (options: Options) => {
    await prepareTemplate();
    await (options.replay ? replay(options.replay, options.steps) : simulate(options));
  })
  .parseAsync()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
