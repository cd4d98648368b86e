import type { MessageView } from '@intercity/api-client';
import type { Instant } from '@intercity/domain/cairo-time';
import { nameOfThread, type Thread, type ThreadName, threadNamedBy } from '@intercity/domain/chat';
import { PAGE_SIZE } from '@intercity/domain/limits';
import type { InfiniteData } from '@tanstack/react-query';
import { itemsOf, type Page, pagedQuery, query } from './queries';
import { queryClient } from './queryClient';
import { socket } from './socket';

type History = InfiniteData<Page<MessageView>>;

export interface ReadReceipt extends ThreadName {
  readerId: string;
  upToId: string;
  readAt: Instant;
}

export const useChat = query('getChat', { keepOffline: true });
export const useMessages = pagedQuery('listMessages', { keepOffline: true });
const useUnreadChats = query('listUnreadChats');

/** Every thread's count comes from one request. */
export function useUnreadMessageCount(thread: Thread): number {
  const { data } = useUnreadChats({ query: { limit: PAGE_SIZE.max } });
  return data?.items.find(({ id }) => id === thread.id)?.count ?? 0;
}

export function markMessagesRead(thread: Thread, upToId: string): void {
  socket.emit('chat:read', { ...nameOfThread(thread), upToId });
}

export function recountUnread(): void {
  for (const call of ['listUnreadChats', 'countUnreadNotifications', 'listNotifications']) {
    void queryClient.invalidateQueries({ queryKey: [call] });
  }
}

async function amendHistory(
  name: ThreadName,
  amend: (items: MessageView[], page: number, history: History) => MessageView[],
): Promise<void> {
  const queryKey = ['listMessages', 'pages', threadNamedBy(name)];
  // An answer already on its way may be older than this change, so it is asked for again.
  const wasLoading = queryClient.isFetching({ queryKey }) > 0;
  if (wasLoading) await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<History>(
    queryKey,
    (history) =>
      history && {
        ...history,
        pages: history.pages.map((page, index) => ({
          ...page,
          items: amend(page.items, index, history),
        })),
      },
  );
  if (wasLoading) void queryClient.invalidateQueries({ queryKey });
}

export function showMessage(message: MessageView): Promise<void> {
  return amendHistory(message, (items, page, history) =>
    page > 0 || itemsOf(history).some(({ id }) => id === message.id)
      ? items
      : [message, ...items].sort((first, second) => (first.id < second.id ? 1 : -1)),
  );
}

export function showReceipt({ readerId, upToId, readAt, ...name }: ReadReceipt): Promise<void> {
  return amendHistory(name, (items) =>
    items.map((message) =>
      message.readAt || message.senderId === readerId || message.id > upToId
        ? message
        : { ...message, readAt },
    ),
  );
}
