import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../../i18n';
import { useTint } from '../../../theme/accent';
import { colors, tints } from '../../../theme/colors';
import { radius, space } from '../../../theme/metrics';
import { IconButton } from '../../IconButton';
import { Photo, PrivatePhoto } from '../../Photo';
import { Pill } from '../../Pill';
import { Touchable } from '../../Touchable';
import type { Upload } from './usePhotoUploads';

interface PhotoTileProps {
  fileUrl: string;
  number: number;
  isPrivate?: boolean;
  isCover?: boolean;
  isSelected: boolean;
  onPress(): void;
}

export const PhotoTile = ({
  fileUrl,
  number,
  isPrivate,
  isCover,
  isSelected,
  onPress,
}: PhotoTileProps): ReactNode => {
  const { solid } = useTint();
  const Picture = isPrivate ? PrivatePhoto : Photo;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('common.photo.numbered', { number })}
      onPress={onPress}
      style={[styles.tile, isSelected && { borderColor: solid }]}
    >
      <Picture fileUrl={fileUrl} label="" style={[StyleSheet.absoluteFill, styles.picture]} />
      {isCover && (
        <View style={styles.cover}>
          <Pill tone="accent" label={t('common.photo.cover')} />
        </View>
      )}
    </Touchable>
  );
};

interface UploadTileProps {
  upload: Upload;
  onDiscard(): void;
}

export const UploadTile = ({ upload, onDiscard }: UploadTileProps): ReactNode => {
  const { solid } = useTint();
  const hasFailed = upload.error !== undefined;
  const percent = Math.round(upload.progress * 100);
  return (
    <View style={[styles.tile, hasFailed && styles.failed]}>
      <Image
        source={upload.uri}
        cachePolicy="none"
        accessibilityLabel=""
        style={[StyleSheet.absoluteFill, styles.unsent]}
      />
      <IconButton icon="close" label={t('common.photo.discard')} onPress={onDiscard} />
      {!hasFailed && (
        <View
          role="progressbar"
          aria-label={t('common.photo.uploading')}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={{ flex: 1, width: `${percent}%`, backgroundColor: solid }} />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: '31%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.border,
  },
  picture: { borderRadius: 0 },
  failed: { borderColor: tints.danger.solid },
  unsent: { opacity: 0.4 },
  cover: { position: 'absolute', bottom: space.xs, start: space.xs },
  track: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    height: 6,
    backgroundColor: colors.strongBorder,
  },
});
