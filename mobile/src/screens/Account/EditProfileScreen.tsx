import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { SubmitButton } from '../../components/ActionButton';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { NameFields, useNameForm } from '../SignIn/NameFields';
import { ProfilePhoto } from './ProfilePhoto';

export const EditProfileScreen = ({ navigation }: ScreenProps<'EditProfile'>): ReactNode => {
  const { name, email } = useMe();
  const { form, save } = useNameForm({ name, email: email ?? '' }, (): void => {
    allowLeaving();
    showToast(t('common.saved'));
    navigation.goBack();
  });
  const allowLeaving = useLeaveGuard(form.isDirty);

  return (
    <Screen
      title={t('account.profile.edit')}
      footer={<SubmitButton label={t('common.save')} action={save} />}
    >
      <ProfilePhoto />
      <NameFields form={form} onSubmit={save.run} />
    </Screen>
  );
};
