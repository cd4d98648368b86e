import type { ReactNode } from 'react';
import { SubmitButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { NameFields, useNameForm } from './NameFields';

export const NameScreen = (): ReactNode => {
  const { form, save } = useNameForm({ name: '', email: '' });
  return (
    <Screen standalone footer={<SubmitButton label={t('common.continue')} action={save} />}>
      <Text role="heading" variant="title">
        {t('common.signIn.nameTitle')}
      </Text>
      <NameFields form={form} onSubmit={save.run} />
    </Screen>
  );
};
