import type { ReactNode } from 'react';
import { type ImageStyle, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Photo } from './Photo';
import { colors } from '../theme/colors';
import { radius } from '../theme/metrics';

interface CarCoverProps {
  photoUrl: string | null | undefined;
  style: ImageStyle;
}

export const CarCover = ({ photoUrl, style }: CarCoverProps): ReactNode =>
  photoUrl ? (
    <Photo fileUrl={photoUrl} label="" style={style} />
  ) : (
    <View style={[styles.blank, style]}>
      <Icon name="car-sport" size={36} tone="muted" />
    </View>
  );

const styles = StyleSheet.create({
  blank: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
});
