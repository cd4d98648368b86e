import { optional, readEmail, readText } from '@intercity/domain/input';
import { NAME_LENGTH } from '@intercity/domain/limits';
import type { ReactNode } from 'react';
import { updateAccount } from '../../api/account';
import { TextField } from '../../components/inputs/TextField';
import { Text } from '../../components/Text';
import { type Action, useAction } from '../../hooks/useAction';
import { type Form, useForm } from '../../hooks/useForm';
import { t } from '../../i18n';

interface Naming {
  name: string;
  email: string;
}

export function useNameForm(
  initial: Naming,
  onSaved?: () => void,
): { form: Form<Naming>; save: Action } {
  const form = useForm(initial, {
    name: (name) => readText(name, NAME_LENGTH),
    email: optional(readEmail),
  });
  const save = useAction(() =>
    form.submit(({ name, email = null }) => updateAccount({ body: { name, email } }).then(onSaved)),
  );
  return { form, save };
}

export const NameFields = ({
  form,
  onSubmit,
}: {
  form: Form<Naming>;
  onSubmit(): void;
}): ReactNode => (
  <>
    <Text tone="muted">{t('common.signIn.nameHint')}</Text>
    <TextField
      {...form.bind('name')}
      label={t('common.signIn.name')}
      autoComplete="name"
      autoCapitalize="words"
      onSubmitEditing={onSubmit}
    />
    <TextField
      {...form.bind('email')}
      label={t('common.optional', { label: t('common.signIn.email') })}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      leftToRight
      onSubmitEditing={onSubmit}
    />
  </>
);
