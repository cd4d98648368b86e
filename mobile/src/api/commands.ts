import {
  type Answer,
  ApiError,
  type CallName,
  type CallOptions,
  type Input,
} from '@intercity/api-client';
import { hashKey } from '@tanstack/react-query';
import { createAccountStore } from '../storage/accountStore';
import { randomId } from '../storage/randomId';
import { api } from './client';
import type { Arguments } from './queries';
import { refreshEverything } from './queryClient';

/** The key of each command whose answer never came, so that trying again cannot pay twice. */
const unanswered = createAccountStore<Record<string, string | undefined>>('unansweredCommands', {});

/**
 * Makes the function for one write: `export const cancelTrip = command('cancelTrip')`.
 * It resolves once the screen shows the change.
 */
export function command<Name extends CallName>(
  name: Name,
): (...given: Arguments<Name, CallOptions>) => Promise<Answer<Name>> {
  return async (...[input = {} as Input<Name>, options]) => {
    // Two uploads cannot be told apart by their input, so each is a request of its own.
    const request =
      'body' in input && input.body instanceof FormData ? randomId() : hashKey([name, input]);
    const idempotencyKey = unanswered.getState()[request] ?? randomId();
    await unanswered.setState({ [request]: idempotencyKey });
    const conclude = (): Promise<void> => {
      unanswered.setState({ [request]: undefined });
      return refreshEverything();
    };

    try {
      const answer = await api.call(name, input, { ...options, idempotencyKey });
      await conclude();
      return answer;
    } catch (error) {
      // A refusal often means that the screen was out of date.
      if (error instanceof ApiError && !error.isRetryable) void conclude();
      throw error;
    }
  };
}
