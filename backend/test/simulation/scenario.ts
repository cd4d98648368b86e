import fc from 'fast-check';
import { COMMAND_NAMES, type CommandName, COMMANDS } from './commands';
import type { Gateway } from './model/world';

/** What a step can be, and how often it is tried. */
const MANNERS = {
  /** A command that the rules allow. */
  allowed: 1000,
  /** The same, sent twice at once under one idempotency key. */
  doubled: 40,
  /** A command that the rules refuse, on one of the latest records. */
  refused: 60,
  /** A command that waits for a moment at which the rules for its record change. */
  delayed: 8,
  /** An earlier command again, as from a stale screen. */
  repeated: 18,
  /** An earlier request again under its idempotency key, as after a lost answer. */
  retried: 10,
  /** With no sweep after it, and followed by commands for which it is now too late. */
  jump: 6,
  'jump and sweep': 7,
  sweep: 8,
};

type Manner = keyof typeof MANNERS;

export interface Step {
  manner: Manner;
  command: CommandName;
  /** Chooses the record, and any moment to jump to. */
  aim: number[];
  /** Fill in the request. */
  rolls: number[];
}

interface Scenario {
  startsAt: number;
  gateway: Gateway;
  population: number;
  steps: Iterable<Step>;
}

// An ordinary Monday, and the weeks in which Cairo's clocks go forward and back.
const STARTS = ['2027-03-01T06:00Z', '2027-04-24T06:00Z', '2027-10-23T06:00Z'].map(Date.parse);

const rolls = (count: number) => fc.array(fc.nat(), { minLength: count, maxLength: count });

function weighted<Name extends string>(names: Name[], weightOf: (name: Name) => number) {
  return fc.oneof(
    ...names.map((name) => ({ arbitrary: fc.constant(name), weight: weightOf(name) })),
  );
}

/** Each world favours other commands, and so piles up states that an even mix would pass through. */
function stepsFavouring(favoured: CommandName[]): fc.Arbitrary<Step> {
  return fc.record({
    manner: weighted(Object.keys(MANNERS) as Manner[], (manner) => MANNERS[manner]),
    command: weighted(
      COMMAND_NAMES,
      (name) => COMMANDS[name].weight * (favoured.includes(name) ? 4 : 1),
    ),
    aim: rolls(8),
    rolls: rolls(32),
  });
}

export function scenarioFrom(seed: number): Scenario {
  const scenarios = fc.subarray(COMMAND_NAMES, { maxLength: 12 }).chain((favoured) =>
    fc.record({
      startsAt: fc.constantFrom(...STARTS),
      population: fc.integer({ min: 6, max: 12 }),
      steps: fc.infiniteStream(stepsFavouring(favoured)),
    }),
  );
  const [scenario] = fc.sample(scenarios, { seed, numRuns: 1, unbiased: true });
  return { ...scenario!, gateway: seed % 2 === 0 ? 'local' : 'transfer' };
}
