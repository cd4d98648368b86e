import { MESSAGE_LENGTH, type Thread } from '@intercity/domain/chat';
import { isBlank, readText } from '@intercity/domain/input';
import { attempt, Refusal } from '@intercity/domain/refusal';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { queueMessage } from '../../api/chatQueue';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isRtl, t } from '../../i18n';
import { problemText } from '../../i18n/problems';
import { createAccountStore } from '../../storage/accountStore';
import { useTint } from '../../theme/accent';
import { colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/metrics';
import { fonts } from '../../theme/typography';

/** Unsent text, by thread. */
const useDrafts = createAccountStore<Record<string, string | undefined>>('chatDrafts', {});

export const Composer = ({ thread }: { thread: Thread }): ReactNode => {
  const { solid } = useTint();
  const draft = useDrafts((drafts) => drafts[thread.id] ?? '');
  const setDraft = (text?: string): void => void useDrafts.setState({ [thread.id]: text });
  const body = attempt(() => readText(draft, MESSAGE_LENGTH));

  const send = (): void => {
    if (body instanceof Refusal) return;
    queueMessage(thread, body);
    setDraft(undefined);
  };

  return (
    <>
      {body instanceof Refusal && !isBlank(draft) && (
        <Text role="alert" variant="label" tone="danger">
          {problemText(body)}
        </Text>
      )}
      <Row align="flex-end">
        <TextInput
          multiline
          aria-label={t('chat.field')}
          placeholder={t('chat.field')}
          placeholderTextColor={colors.placeholder}
          keyboardAppearance="dark"
          value={draft}
          onChangeText={setDraft}
          style={[styles.input, { textAlign: isRtl() ? 'right' : 'left' }]}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={body instanceof Refusal}
          onPress={send}
          style={[styles.send, { backgroundColor: solid }]}
        >
          <Icon name="send" tone="onAccent" />
        </Touchable>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: size.control,
    maxHeight: 3 * size.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  send: {
    width: size.control,
    height: size.control,
    alignItems: 'center',
    borderRadius: radius.button,
  },
});
