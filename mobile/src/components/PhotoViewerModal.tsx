import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { Header } from './Header';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Overlay } from './Overlay';
import { Photo, PrivatePhoto } from './Photo';

interface PhotoViewerProps {
  fileUrls: string[];
  startAt: number;
  isPrivate?: boolean;
  onClose(): void;
}

/** Full-size photos, one at a time, so that only those looked at cost data. */
export const PhotoViewerModal = ({
  fileUrls,
  startAt,
  isPrivate,
  onClose,
}: PhotoViewerProps): ReactNode => {
  const [index, setIndex] = useState(startAt);
  const { bottom } = useSafeAreaInsets();
  const Picture = isPrivate ? PrivatePhoto : Photo;
  const fileUrl = fileUrls[index];
  const title = t('common.photo.position', { number: index + 1, total: fileUrls.length });

  return (
    <Overlay label={title} onClose={onClose} style={{ paddingBottom: bottom }}>
      <Header title={title} onBack={onClose} />
      {fileUrl && <Picture fileUrl={fileUrl} size="full" label={title} style={styles.photo} />}
      <Row spread style={styles.arrows}>
        <IconButton
          icon="arrow-back"
          label={t('common.photo.previous')}
          disabled={index === 0}
          onPress={() => setIndex(index - 1)}
        />
        <IconButton
          icon="arrow-forward"
          label={t('common.photo.next')}
          disabled={index >= fileUrls.length - 1}
          onPress={() => setIndex(index + 1)}
        />
      </Row>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: 0, backgroundColor: colors.canvas },
  arrows: { padding: space.gutter },
});
