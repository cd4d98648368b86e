import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { t } from '../i18n';
import { onSessionEnd } from '../storage/session';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

const useQuestion = create<{ open?: Question & { answer(agreed: boolean): void } }>(() => ({}));

const dismiss = (): void => useQuestion.getState().open?.answer(false);

/** Resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  dismiss();
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState({ open: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

onSessionEnd(dismiss);

export const ConfirmModal = (): ReactNode => {
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const { title, message, confirmLabel, isDestructive, answer } = question;
  return (
    <Overlay label={title} onClose={() => answer(false)} style={styles.scrim}>
      <ScrollView contentContainerStyle={styles.centre}>
        <Card title={title} style={styles.dialog}>
          <Text tone="muted">{message}</Text>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
          <Button variant="secondary" label={t('common.goBack')} onPress={() => answer(false)} />
        </Card>
      </ScrollView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  dialog: { padding: space.gutter, backgroundColor: colors.dialog },
});
