import type { Client } from '../../support/client';
import type { Dice } from '../dice';
import type { Person } from '../model/person';
import type { Kind, Tracked } from '../model/world';

/** The model takes ids from an answer, and nothing else. */
type Answer = { id: string; token: string } & Record<
  'extension' | 'handover' | 'return',
  { id: string }
>;

export interface Call {
  /** A POST, if left out. */
  method?: 'patch' | 'delete';
  path: string;
  body?: object;
  /** Sends a photo, with these fields, in place of a body. */
  upload?: Record<string, string>;
}

/** One request, and what the rules say of it. */
export interface Move extends Call {
  by: Person | 'operator';
  evenIfSuspended?: boolean;
  /** Completes the call with what only the server can give, such as a photo's address. */
  prepare?(client: Client): Promise<Partial<Call>>;
  isAllowed: boolean;
  /** Changes the model, once the server has agreed. */
  apply(answer: Answer, client: Client): unknown;
}

interface Command<Target extends Tracked = Tracked> {
  kind: Kind<Target>;
  /** How often it is tried, beside the others. */
  weight: number;
  /** Changes nothing. Gives no move when there is nothing to send. */
  plan(target: Target, dice: Dice): Move | undefined;
}

export function on<Target extends Tracked>(
  kind: Kind<Target>,
  weight: number,
  plan: Command<Target>['plan'],
): Command {
  return { kind, weight, plan };
}

export function mustSucceed({ by, evenIfSuspended = false, isAllowed }: Move): boolean {
  const mayAct = by === 'operator' || (!by.isDeleted && (evenIfSuspended || !by.isSuspended));
  return mayAct && isAllowed;
}

/** The amount on the person's screen: mostly right, but sometimes stale or not sent. */
export function shown(amount: number, dice: Dice): { figure?: number; isRight: boolean } {
  if (dice.percent(50)) return { isRight: true };
  const isRight = dice.percent(90);
  return { figure: isRight ? amount : amount + 100, isRight };
}

export const SOME_WORDS = 'As we said in the chat.';
