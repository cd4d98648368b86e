import { readEmail, readText } from '@intercity/domain/input';
import { NAME_LENGTH } from '@intercity/domain/limits';
import { PASSWORD_LENGTH, readNewPassword } from '@intercity/domain/operators';
import type { ComponentProps, ReactNode } from 'react';
import { send } from '../../api/client';
import { Form, useForm } from '../../components/Form';
import { TextField } from '../../components/TextField';
import { showSuccess } from '../../components/Toast';
import { t } from '../../i18n';

const NewPasswordField = (field: ComponentProps<typeof TextField>): ReactNode => (
  <TextField
    {...field}
    hint={t('team.passwordHint', PASSWORD_LENGTH)}
    type="password"
    dir="ltr"
    autoComplete="new-password"
  />
);

export const NewOperatorForm = ({ onDone }: { onDone(): void }): ReactNode => {
  const form = useForm(
    { name: '', email: '', password: '' },
    { name: (name) => readText(name, NAME_LENGTH), email: readEmail, password: readNewPassword },
  );
  return (
    <Form
      form={form}
      label={t('team.add')}
      onSubmit={(body) => send('addOperator', { body }).then(onDone)}
    >
      <TextField {...form.bind('name')} label={t('team.name')} />
      <TextField {...form.bind('email')} label={t('common.email')} type="email" dir="ltr" />
      <NewPasswordField {...form.bind('password')} label={t('common.password')} />
    </Form>
  );
};

export const PasswordForm = ({ onDone }: { onDone(): void }): ReactNode => {
  const form = useForm({ currentPassword: '', newPassword: '' }, { newPassword: readNewPassword });
  return (
    <Form
      form={form}
      label={t('team.changePassword')}
      onSubmit={async (body) => {
        await send('changeOperatorPassword', { body });
        showSuccess(t('team.passwordChanged'));
        onDone();
      }}
    >
      <TextField
        {...form.bind('currentPassword')}
        label={t('team.currentPassword')}
        type="password"
        dir="ltr"
        autoComplete="current-password"
      />
      <NewPasswordField {...form.bind('newPassword')} label={t('team.newPassword')} />
    </Form>
  );
};
