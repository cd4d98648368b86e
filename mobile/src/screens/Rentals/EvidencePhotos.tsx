import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { PrivatePhoto } from '../../components/Photo';
import { PhotoViewerModal } from '../../components/PhotoViewerModal';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';

interface EvidencePhotosProps {
  fileUrls: string[];
  /** One under another, to line up with a second set beside them. */
  inColumn?: boolean;
}

export const EvidencePhotos = ({ fileUrls, inColumn }: EvidencePhotosProps): ReactNode => {
  const [enlarged, setEnlarged] = useState<number>();
  if (fileUrls.length === 0) return null;
  return (
    <Row wrap>
      {fileUrls.map((fileUrl, index) => (
        <Touchable
          key={fileUrl}
          aria-label={t('common.photo.numbered', { number: index + 1 })}
          onPress={() => setEnlarged(index)}
          style={inColumn ? styles.whole : styles.half}
        >
          <PrivatePhoto fileUrl={fileUrl} label="" style={styles.photo} />
        </Touchable>
      ))}
      {enlarged !== undefined && (
        <PhotoViewerModal
          isPrivate
          fileUrls={fileUrls}
          startAt={enlarged}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  whole: { width: '100%' },
  half: { width: '48%' },
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
