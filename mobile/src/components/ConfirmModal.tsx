import type { ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { t } from '../i18n';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { AppFrame } from './AppFrame';
import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

const useQuestion = create<{ open?: Question & { answer(agreed: boolean): void } }>(() => ({}));

/** Resolves to whether the person agreed. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().open?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed: boolean): void => {
      useQuestion.setState({ open: undefined });
      resolve(agreed);
    };
    useQuestion.setState({ open: { ...question, answer } });
  });
}

export const ConfirmModal = (): ReactNode => {
  const question = useQuestion(({ open }) => open);
  if (!question) return null;
  const { title, message, confirmLabel, isDestructive, answer } = question;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={() => answer(false)}>
      <AppFrame style={styles.scrim}>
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
      </AppFrame>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, justifyContent: 'center', padding: space.gutter },
  dialog: { padding: space.gutter, backgroundColor: colors.dialog },
});
