import { type MessageView, REQUEST_TIMEOUT } from '@intercity/api-client';
import { nameOfThread, type Thread } from '@intercity/domain/chat';
import type { ErrorBody, Problem } from '@intercity/domain/refusal';
import { createAccountStore } from '../storage/accountStore';
import { randomId } from '../storage/randomId';
import { showMessage } from './chat';
import { createCourier } from './courier';
import { socket } from './socket';

const WORTH_REPEATING: ErrorBody['code'][] = ['INTERNAL_ERROR', 'TEMPORARILY_UNAVAILABLE'];

export interface QueuedMessage {
  clientId: string;
  thread: Thread;
  body: string;
  /** Why the server refused it. It then waits for its writer, and the rest go past it. */
  problem?: Problem;
}

type Acknowledgement = MessageView | { error: ErrorBody };

/** Messages that the server has not stored yet, oldest first. */
export const useChatQueue = createAccountStore<{ messages: QueuedMessage[] }>('chatQueue', {
  messages: [],
});

/** Without a replacement, removes it. */
function replace({ clientId }: QueuedMessage, replacement?: QueuedMessage): void {
  useChatQueue.setState(({ messages }) => ({
    messages: messages.flatMap((queued) =>
      queued.clientId === clientId ? (replacement ?? []) : queued,
    ),
  }));
}

const sendWaiting = createCourier<QueuedMessage>({
  next: () => useChatQueue.getState().messages.find(({ problem }) => !problem),
  async deliver(message) {
    const { thread, body, clientId } = message;
    const answer: Acknowledgement = await socket
      .timeout(REQUEST_TIMEOUT)
      .emitWithAck('chat:send', { ...nameOfThread(thread), body, clientId });
    if (!('error' in answer)) {
      await showMessage(answer);
      return replace(message);
    }
    const { error } = answer;
    if (WORTH_REPEATING.includes(error.code)) throw new Error(error.message);
    replace(message, { ...message, problem: error.fields?.body ?? error });
  },
});

export function queueMessage(thread: Thread, body: string): void {
  const message = { clientId: randomId(), thread, body };
  useChatQueue.setState(({ messages }) => ({ messages: [...messages, message] }));
  void sendWaiting();
}

export function resendMessage(message: QueuedMessage): void {
  replace(message, { ...message, problem: undefined });
  void sendWaiting();
}

export function discardMessage(message: QueuedMessage): void {
  replace(message);
}
