import type { MessageView } from '@intercity/api-client';
import { dateOf } from '@intercity/domain/cairo-time';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';
import type { QueuedMessage } from '../../api/chatQueue';
import { Stack } from '../../components/Layout';
import { useScrollProps } from '../../components/ScrollArea';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/format';
import { space } from '../../theme/metrics';
import { QueuedBubble, StoredBubble } from './Bubbles';

type Line = MessageView | QueuedMessage;

interface MessageListProps {
  /** Newest first. */
  stored: MessageView[];
  /** Oldest first. */
  queued: QueuedMessage[];
  onReachOldest(): unknown;
}

export const MessageList = ({ stored, queued, onReachOldest }: MessageListProps): ReactNode => {
  const list = useRef<FlatList<Line>>(null);
  const lastWritten = queued.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lastWritten]);

  const renderLine = ({ item, index }: ListRenderItemInfo<Line>): ReactElement => {
    if ('thread' in item) return <QueuedBubble message={item} />;
    const earlier = stored[index - queued.length + 1];
    return (
      <Stack gap="sm">
        {(!earlier || dateOf(earlier.sentAt) !== dateOf(item.sentAt)) && (
          <Text variant="caption" centered>
            {formatDate(item.sentAt)}
          </Text>
        )}
        <StoredBubble message={item} />
      </Stack>
    );
  };

  return (
    <FlatList
      {...useScrollProps()}
      ref={list}
      inverted
      data={[...[...queued].reverse(), ...stored]}
      keyExtractor={(line) => ('id' in line ? line.id : line.clientId)}
      renderItem={renderLine}
      onEndReached={onReachOldest}
      windowSize={7}
      contentContainerStyle={styles.lines}
    />
  );
};

const styles = StyleSheet.create({
  lines: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
