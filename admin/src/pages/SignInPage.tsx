import { readEmail } from '@intercity/domain/input';
import type { ReactNode } from 'react';
import { api } from '../api/client';
import { startSession } from '../api/session';
import { Form, useForm } from '../components/Form';
import { LanguageSwitch } from '../components/LanguageSwitch';
import { TextField } from '../components/TextField';
import { t } from '../i18n';

export const SignInPage = (): ReactNode => {
  const form = useForm({ email: '', password: '' }, { email: readEmail });
  return (
    <main className="sign-in card stack">
      <h1 className="brand">{t('common.name')}</h1>
      <small>{t('common.signInHint')}</small>
      <Form
        form={form}
        label={t('common.signIn')}
        onSubmit={async (body) => startSession((await api.call('signInOperator', { body })).token)}
      >
        <TextField
          {...form.bind('email')}
          label={t('common.email')}
          type="email"
          dir="ltr"
          autoComplete="username"
          autoFocus
        />
        <TextField
          {...form.bind('password')}
          label={t('common.password')}
          type="password"
          dir="ltr"
          autoComplete="current-password"
        />
      </Form>
      <LanguageSwitch />
    </main>
  );
};
