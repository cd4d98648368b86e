import {
  type Answer,
  type CallName,
  type CallOptions,
  type Input,
  isRefusal,
} from '@intercity/api-client';
import { hashKey } from '@tanstack/react-query';
import { api } from './client';
import type { Arguments } from './queries';
import { refreshEverything } from './queryClient';
import { beginAttempt, endAttempt, hasSeen, noteSeen } from './unanswered';

/**
 * A request whose answer was lost keeps its key, so that trying again cannot pay twice. But someone
 * who has since seen the record that it changed or made knows what happened, and means a new one.
 */
async function sendOnce<Name extends CallName>(
  name: Name,
  input: Input<Name>,
  options?: CallOptions,
): Promise<Answer<Name>> {
  const attempt = await beginAttempt(hashKey([name, input]));
  const sendAnew = (): Promise<Answer<Name>> => {
    endAttempt(attempt);
    return sendOnce(name, input, options);
  };
  if (hasSeen(attempt, input)) return sendAnew();

  const { idempotencyKey } = attempt;
  const answer = await api.call(name, input, { ...options, idempotencyKey }).catch((error) => {
    if (isRefusal(error)) endAttempt(attempt);
    throw error;
  });
  if (hasSeen(attempt, answer)) return sendAnew();
  endAttempt(attempt);
  noteSeen(input);
  return answer;
}

/**
 * Makes the function for one write: `export const cancelTrip = command('cancelTrip')`.
 * It resolves once the screen shows the change.
 */
export function command<Name extends CallName>(
  name: Name,
): (...given: Arguments<Name, CallOptions>) => Promise<Answer<Name>> {
  return async (...[input = {} as Input<Name>, options]) => {
    // Two uploads cannot be told apart by their input, so each is a request of its own.
    const send = 'body' in input && input.body instanceof FormData ? api.call : sendOnce;
    try {
      const answer = await send(name, input, options);
      await refreshEverything();
      return answer;
    } catch (error) {
      // A refusal often means that the screen was out of date, and a lost answer may hide a change.
      void refreshEverything();
      throw error;
    }
  };
}
