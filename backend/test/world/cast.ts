import { Sessions } from '../../src/auth/sessions';
import { Client } from '../support/client';
import type { Person, TestServer } from '../support/test-server';

/**
 * Every deal is between the provider (driver or car owner) and the customer. The companion pays for
 * one of the customer's seats. The stranger is a verified driver with money, so that only being an
 * outsider can stop them. The newcomer has been verified for nothing.
 */
export const USERS = ['customer', 'provider', 'companion', 'stranger', 'newcomer'] as const;
export const ACTORS = ['signedOut', ...USERS, 'operator'] as const;

export type UserActor = (typeof USERS)[number];
export type Actor = (typeof ACTORS)[number];
export type Cast = Record<UserActor, Person>;
export type Clients = Record<Actor, Client>;

export const isUser = (actor: string): actor is UserActor => USERS.includes(actor as UserActor);

/** In whole EGP, for the two who have no deals. */
export const IDLE_BALANCE = 5000;

export async function gatherCast(server: TestServer): Promise<Cast> {
  return {
    customer: await server.person({ name: 'منى حسن', verified: 'licence', pounds: 100_000 }),
    provider: await server.person({ name: 'Karim Shawky', verified: 'driver', pounds: 10_000 }),
    companion: await server.person({ name: 'سلمى عادل', verified: 'identity', pounds: 10_000 }),
    stranger: await server.person({
      name: 'Tarek Fahmy',
      verified: 'driver',
      pounds: IDLE_BALANCE,
    }),
    newcomer: await server.person({ name: 'Nour Samir', pounds: IDLE_BALANCE }),
  };
}

export async function signInCast(server: TestServer, ids: Record<UserActor, string>) {
  const clients = { signedOut: server.anonymous, operator: await server.operator() } as Clients;
  for (const user of USERS) {
    clients[user] = new Client(server.url, await server.app.get(Sessions).start(ids[user]));
  }
  return clients;
}
