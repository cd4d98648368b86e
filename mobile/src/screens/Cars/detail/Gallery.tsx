import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Photo } from '../../../components/Photo';
import { PhotoViewerModal } from '../../../components/PhotoViewerModal';
import { Pill } from '../../../components/Pill';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { leftToRight } from '../../../i18n/format';
import { size, space } from '../../../theme/metrics';

export const Gallery = ({ photoUrls }: { photoUrls: string[] }): ReactNode => {
  const [enlarged, setEnlarged] = useState<number>();
  const width = Math.min(useWindowDimensions().width, size.phoneWidth);
  const total = photoUrls.length;
  if (total === 0) return null;

  return (
    <View style={styles.edgeToEdge}>
      <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
        {photoUrls.map((fileUrl, index) => (
          <Touchable
            key={fileUrl}
            aria-label={t('common.photo.position', { number: index + 1, total })}
            onPress={() => setEnlarged(index)}
          >
            <Photo fileUrl={fileUrl} label="" style={[styles.slide, { width }]} />
            {total > 1 && (
              <View style={styles.counter}>
                <Pill icon="images-outline" label={leftToRight(`${index + 1}/${total}`)} />
              </View>
            )}
          </Touchable>
        ))}
      </ScrollView>
      {enlarged !== undefined && (
        <PhotoViewerModal
          fileUrls={photoUrls}
          startAt={enlarged}
          onClose={() => setEnlarged(undefined)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter, marginTop: -space.md },
  slide: { aspectRatio: 16 / 10, borderRadius: 0 },
  counter: { position: 'absolute', bottom: space.md, end: space.gutter },
});
