import { type ReactNode, useEffect, useState } from 'react';
import { type PhotoSource, pickPhotos } from '../../device/pickPhotos';
import type { Binding } from '../../hooks/useForm';
import { t } from '../../i18n';
import { errorText } from '../../i18n/problems';
import { Button } from '../Button';
import { Callout } from '../Callout';
import { Row, Stack } from '../Layout';
import { Field, type FieldProps } from './Field';
import { PhotoActions } from './photos/PhotoActions';
import { PhotoTile, UploadTile } from './photos/PhotoTiles';
import { type SendPhoto, usePhotoUploads } from './photos/usePhotoUploads';

interface PhotosFieldProps extends FieldProps, Binding<string[]> {
  max: number;
  upload: SendPhoto;
  isPrivate?: boolean;
  /** The first photo is the cover, and the order can be changed. */
  hasCover?: boolean;
  /** Busy while a chosen photo has neither arrived nor been discarded. */
  onBusyChange?(isBusy: boolean): void;
}

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
] as const;

/** Uploads photos as they are chosen. Its value is the `fileUrl` of each one that has arrived. */
export const PhotosField = ({
  value,
  onChange,
  max,
  upload,
  isPrivate,
  hasCover,
  onBusyChange,
  ...field
}: PhotosFieldProps): ReactNode => {
  const [selected, setSelected] = useState('');
  const { uploads, add, retry, discard } = usePhotoUploads(upload, (fileUrl) =>
    onChange([...value, fileUrl]),
  );
  const isBusy = uploads.length > 0;
  useEffect(() => {
    onBusyChange?.(isBusy);
    return () => onBusyChange?.(false);
  }, [isBusy, onBusyChange]);

  const room = max - value.length - uploads.length;
  const failure = uploads.find(({ error }) => error);
  const pick = async (source: PhotoSource): Promise<void> => add(await pickPhotos(source, room));

  return (
    <Field {...field}>
      <Stack gap="sm">
        {room < max && (
          <Row wrap>
            {value.map((fileUrl, index) => (
              <PhotoTile
                key={fileUrl}
                fileUrl={fileUrl}
                number={index + 1}
                isPrivate={isPrivate}
                isCover={hasCover && index === 0}
                isSelected={fileUrl === selected}
                onPress={() => setSelected(fileUrl === selected ? '' : fileUrl)}
              />
            ))}
            {uploads.map((unsent) => (
              <UploadTile key={unsent.id} upload={unsent} onDiscard={() => discard(unsent.id)} />
            ))}
          </Row>
        )}
        {value.includes(selected) && (
          <PhotoActions
            fileUrls={value}
            selected={selected}
            hasCover={hasCover}
            onChange={onChange}
          />
        )}
        {failure && (
          <Callout tone="danger" icon="alert-circle" message={errorText(failure.error)}>
            <Button compact variant="secondary" label={t('common.photo.retry')} onPress={retry} />
          </Callout>
        )}
        {room > 0 && (
          <Row>
            {SOURCES.map(({ source, icon }) => (
              <Button
                key={source}
                compact
                grow
                variant="secondary"
                icon={icon}
                label={t(`common.photo.${source}`)}
                onPress={() => pick(source)}
              />
            ))}
          </Row>
        )}
      </Stack>
    </Field>
  );
};
