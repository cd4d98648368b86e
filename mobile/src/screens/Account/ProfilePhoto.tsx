import { type ReactNode, useState } from 'react';
import { updateAccount, useMe } from '../../api/account';
import { uploadPhoto } from '../../api/photos';
import { ActionButton } from '../../components/ActionButton';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ErrorCallout } from '../../components/ErrorCallout';
import { Stack } from '../../components/Layout';
import { photoForm } from '../../device/photoForm';
import { t } from '../../i18n';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { useSinglePhoto } from './useSinglePhoto';

export const ProfilePhoto = (): ReactNode => {
  const me = useMe();
  const [isChoosing, setChoosing] = useState(false);
  const { send, retry, percent, error } = useSinglePhoto(async (uri, options) => {
    const { fileUrl } = await uploadPhoto({ body: await photoForm(uri) }, options);
    await updateAccount({ body: { photoUrl: fileUrl } });
  });
  const remove = async (): Promise<void> => {
    await updateAccount({ body: { photoUrl: null } });
    setChoosing(false);
  };
  const label = t(me.photoUrl ? 'account.profile.changePhoto' : 'account.profile.addPhoto');

  return (
    <>
      <Stack align="center">
        <Avatar person={me} size={104} />
        <Button
          compact
          variant="secondary"
          icon="camera-outline"
          label={percent === undefined ? label : t('account.sending', { percent })}
          isBusy={percent !== undefined}
          onPress={() => setChoosing(true)}
        />
      </Stack>
      <ErrorCallout error={error} onRetry={retry} />
      <PhotoSourceSheet
        title={label}
        advice={t('account.profile.photoAdvice')}
        isOfFace
        isOpen={isChoosing}
        onClose={() => setChoosing(false)}
        onPicked={send}
      >
        {me.photoUrl !== null && (
          <ActionButton variant="danger" label={t('common.photo.remove')} onPress={remove} />
        )}
      </PhotoSourceSheet>
    </>
  );
};
