import { Client, ok } from './client';
import type { TestServer } from './test-server';

/** Through the routes, as a phone does. */
export async function signIn(server: TestServer, typedPhone: string) {
  const { anonymous, codes, url } = server;
  const { phone } = await ok(anonymous.post('/auth/otp/request', { phone: typedPhone }));
  const answer = { phone: typedPhone, code: codes.get(phone) };
  const { token, user } = await ok(anonymous.post('/auth/otp/verify', answer));
  return Object.assign(new Client(url, token), { user });
}

export async function suspend(server: TestServer, { id }: { id: string }) {
  const operator = await server.operator();
  await ok(operator.post(`/admin/users/${id}/suspend`, { reason: 'Reported' }));
}
