import { type Answer, type CallName, createApi, type Input } from '@intercity/api-client';
import { hashKey } from '@tanstack/react-query';
import { v4 } from 'uuid';
import { reloadPage } from './queryClient';
import { endSession, useSession } from './session';

export const api = createApi({
  serverUrl: '',
  currentToken: () => useSession.getState().token,
  onFailure: ({ body }) => body.code === 'SIGN_IN_REQUIRED' && endSession(),
});

/** Trying the last command again keeps its key, so that it cannot refund twice. */
let unfinished: { command: string; idempotencyKey: string } | undefined;

/** Sends a command, and resolves once the page shows the change. */
export async function send<Name extends CallName>(
  name: Name,
  input: Input<Name>,
): Promise<Answer<Name>> {
  const command = hashKey([name, input]);
  const idempotencyKey = unfinished?.command === command ? unfinished.idempotencyKey : v4();
  unfinished = { command, idempotencyKey };
  const answer = await api.call(name, input, { idempotencyKey }).catch((error: unknown) => {
    // Another operator may have got there first, or only the answer may have been lost.
    void reloadPage();
    throw error;
  });
  unfinished = undefined;
  await reloadPage();
  return answer;
}
