import { Client, ok } from './client';
import type { TestServer } from './test-server';

export const PASSWORD = 'twelve or more letters';

/** A further operator, signed in at `desk`. */
export async function addColleague(server: TestServer, operator: Client, name: string) {
  const credentials = { email: `${name.toLowerCase()}@example.com`, password: PASSWORD };
  const added = await ok(operator.post('/admin/operators', { name, ...credentials }));
  const openDesk = async () =>
    new Client(server.url, (await ok(server.anonymous.post('/admin/sign-in', credentials))).token);
  return { ...added, openDesk, desk: await openDesk() };
}
