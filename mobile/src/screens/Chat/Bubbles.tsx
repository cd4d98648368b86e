import type { MessageView } from '@intercity/api-client';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../api/account';
import { discardMessage, type QueuedMessage, resendMessage } from '../../api/chatQueue';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Icon, type IconName } from '../../components/Icon';
import { Row, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { UserText } from '../../components/UserText';
import { t } from '../../i18n';
import { formatClock } from '../../i18n/format';
import { problemText } from '../../i18n/problems';
import { type Ink, useTint } from '../../theme/accent';
import { colors } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';

const MARKS = {
  sending: { name: 'time-outline', tone: 'muted' },
  delivered: { name: 'checkmark', tone: 'muted' },
  read: { name: 'checkmark-done', tone: 'accent' },
  refused: { name: 'alert-circle', tone: 'danger' },
} as const satisfies Record<string, { name: IconName; tone: Ink }>;

interface BubbleProps {
  body: string;
  time?: string;
  /** Only one's own messages have one. */
  mark?: keyof typeof MARKS;
}

const Bubble = ({ body, time, mark }: BubbleProps): ReactNode => {
  const { fill, border } = useTint();
  const own = { alignSelf: 'flex-end', backgroundColor: fill, borderColor: border } as const;
  return (
    <Stack gap="none" style={[styles.bubble, mark && own]}>
      <UserText selectable tone={body ? 'plain' : 'muted'}>
        {body || t('chat.removed')}
      </UserText>
      <Row gap="xs" style={styles.footnote}>
        {time !== undefined && <Text variant="caption">{time}</Text>}
        {mark && (
          <>
            <Icon size={14} {...MARKS[mark]} />
            <Text variant="caption" tone={MARKS[mark].tone}>
              {t(`chat.marks.${mark}`)}
            </Text>
          </>
        )}
      </Row>
    </Stack>
  );
};

export const StoredBubble = memo(function StoredBubble({ message }: { message: MessageView }) {
  const isMine = useMe().id === message.senderId;
  const mark = message.readAt ? 'read' : 'delivered';
  return (
    <Bubble
      body={message.body}
      time={formatClock(message.sentAt)}
      mark={isMine ? mark : undefined}
    />
  );
});

export const QueuedBubble = ({ message }: { message: QueuedMessage }): ReactNode => (
  <Stack gap="xs">
    <Bubble body={message.body} mark={message.problem ? 'refused' : 'sending'} />
    {message.problem && (
      <Callout tone="danger" icon="alert-circle" message={problemText(message.problem)}>
        <Row>
          <Button
            compact
            grow
            variant="secondary"
            label={t('common.retry')}
            onPress={() => resendMessage(message)}
          />
          <Button
            compact
            grow
            variant="secondary"
            label={t('common.remove')}
            onPress={() => discardMessage(message)}
          />
        </Row>
      </Callout>
    )}
  </Stack>
);

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '84%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footnote: { alignSelf: 'flex-end' },
});
