// Runs each world that the parent process asks for, and sends back how it went.
import 'reflect-metadata';
import { simulateWorld } from './simulate-world';
import type { Tally } from './tally';

export type Outcome = { tally: Tally } | { failure: string };

process.on('message', async (seed: number) => {
  const outcome: Outcome = await simulateWorld(seed).then(
    (tally) => ({ tally }),
    (error: Error) => ({ failure: error.message }),
  );
  process.send!(outcome);
});
