import type { ComponentProps, ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { type PhotoSource, pickPhotos } from '../../device/pickPhotos';
import { t } from '../../i18n';

interface PhotoSourceSheetProps extends ComponentProps<typeof Sheet> {
  advice: string;
  isOfFace: boolean;
  onPicked(uri: string): void;
}

export const PhotoSourceSheet = ({
  advice,
  isOfFace,
  onPicked,
  children,
  ...sheet
}: PhotoSourceSheetProps): ReactNode => {
  const pick = async (source: PhotoSource): Promise<void> => {
    const [uri] = await pickPhotos(source);
    if (!uri) return;
    sheet.onClose();
    onPicked(uri);
  };
  return (
    <Sheet {...sheet}>
      <Text tone="muted">{advice}</Text>
      <ActionButton
        icon="camera"
        label={t('common.photo.camera')}
        onPress={() => pick(isOfFace ? 'selfie' : 'camera')}
      />
      <ActionButton
        variant="secondary"
        icon="images-outline"
        label={t('common.photo.library')}
        onPress={() => pick('library')}
      />
      {children}
    </Sheet>
  );
};
