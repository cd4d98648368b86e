import type { Thread } from '@intercity/domain/chat';

export type ChatRoutes = {
  Chat: Thread;
};
