import { type CommandName, COMMANDS } from './commands';
import { type Move, mustSucceed } from './commands/command';
import { Dice } from './dice';
import type { Tracked, World } from './model/world';

/** A command aimed at one record. It can be sent later, or again, and is then judged afresh. */
export interface Intent {
  command: CommandName;
  target: Tracked;
  plan(): Move | undefined;
}

type Verdict = 'succeed' | 'fail';

export function would(outcome: Verdict, intent: Intent): boolean {
  const move = intent.plan();
  return move !== undefined && mustSucceed(move) === (outcome === 'succeed');
}

/** One for each record on which the command would now have this outcome, the oldest first. */
export function intentsThat(
  outcome: Verdict,
  world: World,
  { command, rolls }: { command: CommandName; rolls: number[] },
): Intent[] {
  const { kind, plan } = COMMANDS[command];
  return world
    .all(kind)
    .map((target) => ({ command, target, plan: () => plan(target, new Dice(rolls)) }))
    .filter((intent) => would(outcome, intent));
}
