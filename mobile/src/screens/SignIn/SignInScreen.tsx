import { nationalNumber, readPhone } from '@intercity/domain/phone';
import type { ReactNode } from 'react';
import { requestCode } from '../../api/account';
import { SubmitButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { TextField } from '../../components/inputs/TextField';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { useAwaitedCode } from '../../storage/awaitedCode';
import { CodeScreen } from './CodeScreen';
import { Welcome } from './Welcome';

export const SignInScreen = (): ReactNode => {
  const awaited = useAwaitedCode();
  const form = useForm({ phone: nationalNumber(awaited?.phone ?? '') }, { phone: readPhone });
  const send = useAction(() => form.submit(({ phone }) => requestCode(phone)));
  if (awaited) return <CodeScreen {...awaited} />;

  return (
    <Screen standalone>
      <Welcome />
      <Card>
        <TextField
          {...form.bind('phone')}
          label={t('common.signIn.phone')}
          hint={t('common.signIn.phoneHint')}
          placeholder="010 0123 4567"
          inputMode="tel"
          autoComplete="tel"
          leftToRight
          onSubmitEditing={send.run}
        />
        <SubmitButton label={t('common.signIn.sendCode')} action={send} />
      </Card>
      <LanguageSwitch />
    </Screen>
  );
};
