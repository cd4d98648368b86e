import { cairoDate } from '@intercity/domain/cairo-time';
import { addDays } from '@intercity/domain/calendar';
import type { ErrorCode } from '@intercity/domain/codes';
import { type Actor, isUser } from '../cast';
import type { Input } from '../send';
import type { World } from '../world';

type Outcome = 'ok' | ErrorCode;
type Refusals = Partial<Record<Actor, Outcome>>;

/** A valid request in the world, and who may make it. */
export interface Entry extends Input {
  by: readonly Actor[];
  /** Those who are told something other than what `expectedOutcome` assumes. */
  refusals?: Refusals;
  /** Reading always is. */
  evenIfSuspended?: true;
}

export type Entries = Record<string, Entry>;

export const CUSTOMER = ['customer'] as const;
export const PROVIDER = ['provider'] as const;
export const PARTIES = ['customer', 'provider'] as const;

export function told(outcome: Outcome, ...actors: Actor[]): Refusals {
  return Object.fromEntries(actors.map((actor) => [actor, outcome]));
}

export const FOR_DRIVERS = {
  by: ['provider', 'stranger'],
  refusals: told('DRIVER_NOT_VERIFIED', 'customer', 'companion', 'newcomer'),
} as const;

export const dayIn = ({ now }: World, ahead: number) => addDays(cairoDate(new Date(now)), ahead);

/** To a user with no part in a record, it does not exist. */
export function expectedOutcome({ by, refusals }: Entry, actor: Actor): Outcome {
  if (by.includes(actor)) return 'ok';
  if (actor === 'signedOut') return 'SIGN_IN_REQUIRED';
  return refusals?.[actor] ?? (isUser(actor) && by.some(isUser) ? 'NOT_FOUND' : 'FORBIDDEN');
}
