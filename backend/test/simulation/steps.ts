import { COMMAND_NAMES } from './commands';
import { Dice } from './dice';
import { intentsThat, would } from './intents';
import type { Lockstep } from './lockstep';
import { peopleIn, Person } from './model/person';
import { DAY, MINUTE } from './model/time';
import type { Tracked, World } from './model/world';
import type { Step } from './scenario';

/** Refusals on older records would nearly all be for the same reason: that they have ended. */
const LATEST_RECORDS = 6;
const LATE_TRIES = 4;

function somePerson(world: World, dice: Dice): Person {
  const person = new Person(
    world,
    dice.pick(['male', 'female']),
    dice.pick([0, 0, 3, 4, 5, 5, 5, 5]),
  );
  person.credit(dice.pick([0, 500, 3000, 10_000]) * 100);
  return person;
}

/** One of the next moments at which a rule changes, or a minute to either side of it. */
function someBoundary({ now }: World, records: Tracked[], dice: Dice): number | undefined {
  const coming = [...new Set(records.flatMap((record) => record.moments()))]
    .filter((moment) => moment > now && moment < now + 4 * DAY)
    .sort((a, b) => a - b);
  if (coming.length === 0) return undefined;
  return dice.pick(coming.slice(0, 6)) + dice.between(-1, 1) * MINUTE;
}

function someLaterMoment(world: World, dice: Dice): number {
  const boundary = dice.percent(50) ? someBoundary(world, world.records, dice) : undefined;
  const longestMinutes = dice.percent(95) ? 8 * 60 : 72 * 60;
  return boundary ?? world.now + dice.between(1, longestMinutes) * MINUTE;
}

/** Commands must check deadlines themselves, so this tries some that the jump has just closed. */
async function jumpAheadOfSweep(run: Lockstep, { rolls }: Step, aim: Dice): Promise<void> {
  const { world } = run;
  const open = COMMAND_NAMES.flatMap((command) =>
    intentsThat('succeed', world, { command, rolls }),
  );
  await run.jumpTo(someLaterMoment(world, aim));
  let closed = open.filter((intent) => would('fail', intent));
  for (let tries = 0; tries < LATE_TRIES && closed.length > 0; tries++) {
    const intent = aim.pick(closed);
    closed = closed.filter(({ command }) => command !== intent.command);
    world.reach('a command came after its deadline, before the sweep');
    await run.send(intent);
  }
}

/** Does nothing when the world has nothing that the step could apply to. */
export async function take(step: Step, run: Lockstep, population: number): Promise<void> {
  const { world } = run;
  const aim = new Dice(step.aim);
  const anyOf = <Item>(items: Item[]) => (items.length > 0 ? aim.pick(items) : undefined);
  if (peopleIn(world).length < population) return run.join(somePerson(world, aim));

  switch (step.manner) {
    case 'allowed':
    case 'doubled': {
      const intent = anyOf(intentsThat('succeed', world, step));
      return intent && run.send(intent, { isDoubled: step.manner === 'doubled' });
    }
    case 'refused': {
      const intent = anyOf(intentsThat('fail', world, step).slice(-LATEST_RECORDS));
      return intent && run.send(intent);
    }
    case 'delayed': {
      const intent = anyOf(intentsThat('succeed', world, step));
      const boundary = intent && someBoundary(world, [intent.target], aim);
      if (!boundary) return;
      await run.jumpTo(boundary);
      return run.send(intent);
    }
    case 'repeated': {
      const intent = anyOf(run.repeatable);
      return intent && run.send(intent);
    }
    case 'retried': {
      const request = anyOf(run.retriable);
      return request && run.retry(request);
    }
    case 'jump':
      return jumpAheadOfSweep(run, step, aim);
    case 'jump and sweep':
      await run.jumpTo(someLaterMoment(world, aim));
      return run.sweep();
    case 'sweep':
      return run.sweep();
  }
}
