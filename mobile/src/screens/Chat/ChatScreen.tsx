import type { MessageView } from '@intercity/api-client';
import type { Thread } from '@intercity/domain/chat';
import { type ReactNode, useEffect, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { markMessagesRead, useChat, useMessages } from '../../api/chat';
import { useChatQueue } from '../../api/chatQueue';
import { itemsOf } from '../../api/queries';
import { useIsOnline } from '../../api/socket';
import { Callout } from '../../components/Callout';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Layout';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useIsAppOpen } from '../../hooks/useIsAppOpen';
import { useIsScreenShown } from '../../hooks/useIsScreenShown';
import { t } from '../../i18n';
import { formatName } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { space } from '../../theme/metrics';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

const CLOSED_BECAUSE = { waiting: 'CHAT_NOT_OPEN', read_only: 'CHAT_READ_ONLY' } as const;

/** A message counts as read only while the person can be looking at it. */
function useReadMarks(thread: Thread, messages: MessageView[]): void {
  const me = useMe();
  const [isAppOpen, isShown, isOnline] = [useIsAppOpen(), useIsScreenShown(), useIsOnline()];
  const unreadId = messages.find(({ senderId, readAt }) => senderId !== me.id && !readAt)?.id;
  useEffect(() => {
    if (unreadId && isAppOpen && isShown && isOnline) markMessagesRead(thread, unreadId);
  }, [thread, unreadId, isAppOpen, isShown, isOnline]);
}

export const ChatScreen = ({ route, navigation }: ScreenProps<'Chat'>): ReactNode => {
  const { kind, id } = route.params;
  const thread = useMemo(() => ({ kind, id }), [kind, id]);
  const { data: chat, isError } = useChat(thread);
  const history = useMessages(thread);
  const stored = useMemo(() => itemsOf(history.data), [history.data]);
  const queued = useChatQueue(({ messages }) => messages).filter(
    (message) =>
      message.thread.id === id && !stored.some(({ clientId }) => clientId === message.clientId),
  );
  useReadMarks(thread, stored);

  // A thread first opened without a signal can still be written to.
  const state = chat?.state ?? 'open';
  const footer =
    state === 'open' ? (
      <Composer thread={thread} />
    ) : (
      <Callout tone="neutral" icon="lock-closed" message={t(`errors.${CLOSED_BECAUSE[state]}`)} />
    );
  const isOnline = useIsOnline();
  const isEmpty = stored.length + queued.length === 0 && state === 'open';

  return (
    <Screen
      title={chat ? formatName(chat.other) : t('chat.open')}
      actions={
        chat && (
          <IconButton
            icon="flag-outline"
            label={t('chat.report')}
            onPress={() => navigation.navigate('Report', thread)}
          />
        )
      }
      scrolls={false}
      footer={(chat || !isError || !isOnline) && footer}
    >
      <Stack style={styles.status}>
        <Loaded query={history}>
          {() =>
            isEmpty && (
              <EmptyState title={t('chat.empty.title')} message={t('chat.empty.message')} />
            )
          }
        </Loaded>
      </Stack>
      <MessageList
        stored={stored}
        queued={queued}
        onReachOldest={() => history.hasNextPage && !history.isFetching && history.fetchNextPage()}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.gutter, paddingTop: space.sm },
});
