import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePrivatePhoto } from '../api/privatePhoto';
import { SERVER_URL } from '../api/serverUrl';
import { colors } from '../theme/colors';
import { radius } from '../theme/metrics';

interface PhotoProps {
  fileUrl: string;
  /** Empty when the text beside it says the same. */
  label: string;
  size?: 'full' | 'thumbnail';
  style: ImageProps['style'];
}

const pathOf = ({ fileUrl, size = 'thumbnail' }: PhotoProps): string => `${fileUrl}?size=${size}`;

const lookOf = ({ label, size, style }: PhotoProps): ImageProps => ({
  accessibilityLabel: label,
  contentFit: size === 'full' ? 'contain' : 'cover',
  style: [styles.photo, style],
});

export const Photo = (photo: PhotoProps): ReactNode => (
  <Image source={SERVER_URL + pathOf(photo)} {...lookOf(photo)} />
);

/** A document or a handover photo: fetched with the sign-in, and never cached on disk. */
export const PrivatePhoto = (photo: PhotoProps): ReactNode => (
  <Image source={usePrivatePhoto(pathOf(photo))} cachePolicy="memory" {...lookOf(photo)} />
);

const styles = StyleSheet.create({
  photo: { borderRadius: radius.control, backgroundColor: colors.border },
});
