import { readPhone } from '@intercity/domain/phone';
import { type ReactNode, useState } from 'react';
import { requestCode } from '../../api/account';
import { SubmitButton } from '../../components/ActionButton';
import { Card } from '../../components/Card';
import { TextField } from '../../components/inputs/TextField';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { CodeScreen } from './CodeScreen';
import { Welcome } from './Welcome';

export const SignInScreen = (): ReactNode => {
  const form = useForm({ phone: '' }, { phone: readPhone });
  const [sentTo, setSentTo] = useState<string>();
  const send = useAction(() =>
    form.submit(async ({ phone }) => {
      await requestCode(phone);
      setSentTo(phone);
    }),
  );
  if (sentTo) return <CodeScreen phone={sentTo} onChangePhone={() => setSentTo(undefined)} />;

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
