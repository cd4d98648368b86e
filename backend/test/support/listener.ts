import type { Client } from './client';

/** A connected socket that remembers what it is sent. */
export async function listen(client: Client) {
  const socket = await client.connect();
  const events: { name: string; payload: Record<string, unknown> }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  const send = (name: string, payload: unknown) => socket.emitWithAck(name, payload);
  return {
    send,
    async heard(name: string) {
      // A connection keeps its order, so whatever was sent earlier arrives before this answer.
      await send('chat:read', {});
      return events.filter((event) => event.name === name).map(({ payload }) => payload);
    },
  };
}
