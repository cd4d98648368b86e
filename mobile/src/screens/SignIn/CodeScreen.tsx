import { readSignInCode } from '@intercity/domain/phone';
import { attempt, Refusal } from '@intercity/domain/refusal';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { signIn } from '../../api/account';
import { SubmitButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { type AwaitedCode, stopAwaitingCode } from '../../storage/awaitedCode';
import { ResendButton } from './ResendButton';

export const CodeScreen = ({ phone, sentAt }: AwaitedCode): ReactNode => {
  const form = useForm({ code: '' }, { code: readSignInCode });
  const verify = useAction(() => form.submit((typed) => signIn(phone, typed.code)));
  const code = form.bind('code');
  const verifyWhenComplete = (typed: string): void => {
    code.onChange(typed);
    if (!(attempt(() => readSignInCode(typed)) instanceof Refusal)) verify.run();
  };

  return (
    <Screen standalone onBack={stopAwaitingCode}>
      <Text role="heading" variant="title">
        {t('common.signIn.codeTitle')}
      </Text>
      <Text tone="muted">{t('common.signIn.codeSent', { phone })}</Text>
      <Card>
        <TextField
          {...code}
          onChange={verifyWhenComplete}
          label={t('common.signIn.code')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          leftToRight
          onSubmitEditing={verify.run}
          style={styles.code}
        />
        <SubmitButton label={t('common.signIn.verify')} action={verify} />
      </Card>
      <ResendButton phone={phone} sentAt={sentAt} />
      <Button variant="link" label={t('common.signIn.changePhone')} onPress={stopAwaitingCode} />
    </Screen>
  );
};

const styles = StyleSheet.create({ code: { fontSize: 20, letterSpacing: 6, textAlign: 'center' } });
