import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Test } from 'supertest';
import { type Client, ok } from '../support/client';
import { isLongRun, report } from '../support/long-run';
import type { Person } from '../support/test-server';

const ROUNDS = isLongRun ? 200 : 3;

/** A request that has not been sent yet, or any other work. */
type Side = Test | (() => Promise<unknown>);
/** Runs both sides, and gives `OK` or the refusal's code for each. */
type AtOnce = (first: Side, second: Side) => Promise<string[]>;
/** Says whether the first side won. Where the outcome cannot tell, the first to finish did. */
type Round = (atOnce: AtOnce) => Promise<boolean | void>;

async function outcomeOf(side: Side, withKey: boolean): Promise<string> {
  if (typeof side === 'function') return side().then(() => 'OK');
  if (withKey && !side.get('Idempotency-Key')) void side.set('Idempotency-Key', randomUUID());
  const answer = await side;
  if (answer.serverError) throw new Error(`${side.method} ${side.url}: ${answer.status}`);
  return answer.ok ? 'OK' : answer.body.code;
}

async function playInTurn(round: Round, order: number[]) {
  await round(async (...sides) => {
    const outcomes: string[] = [];
    for (const index of order) outcomes[index] = await outcomeOf(sides[index], true);
    return outcomes;
  });
}

/** `lead` is the first side's head start in milliseconds. Returns whether that side won. */
async function playTogether(round: Round, lead: number, withKeys: boolean) {
  let firstToFinish: number | undefined;
  const firstWon = await round((...sides) =>
    Promise.all(
      [-lead, lead].map(async (delay, index) => {
        if (delay > 0) await sleep(delay);
        return outcomeOf(sides[index], withKeys).finally(() => (firstToFinish ??= index));
      }),
    ),
  );
  return firstWon ?? firstToFinish === 0;
}

/**
 * Plays a round in each order, so that both outcomes are always checked, and then many at once.
 * Each round's loser starts the next a little sooner, which keeps the two where they collide.
 * Half of the rounds send idempotency keys, since a key makes a command's transaction longer.
 */
export function race(name: string, round: Round) {
  test(name, async () => {
    await playInTurn(round, [0, 1]);
    await playInTurn(round, [1, 0]);
    const wins = { first: 0, second: 0 };
    for (let played = 0; played < ROUNDS; played++) {
      const firstWon = await playTogether(round, wins.second - wins.first, played % 4 < 2);
      wins[firstWon ? 'first' : 'second']++;
    }
    report(`${name}: ${wins.first} to ${wins.second}`);
    if (isLongRun) expect(Object.values(wins)).not.toContain(0);
  });
}

/** For two sides that exclude each other. Returns whether the first won. */
export function expectOneRefused(outcomes: string[], firstCode: string, secondCode = firstCode) {
  const firstWon = outcomes[0] === 'OK';
  expect(outcomes).toEqual(firstWon ? ['OK', secondCode] : [firstCode, 'OK']);
  return firstWon;
}

/** For a second side that works whichever comes first. Returns whether the first got in. */
export function expectSecondDone(outcomes: string[], firstCode: string) {
  return expectOneRefused(outcomes, firstCode, 'OK');
}

/** Each person's `[balance, held]` in EGP. */
export async function moneyOf(people: Record<string, Person>) {
  const wallets = Object.entries(people).map(async ([name, person]) => {
    const { balance, held } = await person.wallet();
    return [name, [balance / 100, held / 100]];
  });
  return Object.fromEntries(await Promise.all(wallets));
}

export async function seatsLeftOn(trip: { id: string }, driver: Client): Promise<number> {
  return (await ok(driver.get(`/trips/${trip.id}`))).seatsLeft;
}
