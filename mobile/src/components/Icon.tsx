import Ionicons from '@expo/vector-icons/Ionicons';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { isRtl } from '../i18n';
import { type Ink, useInk } from '../theme/accent';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Ink;
}

const POINTS_SIDEWAYS = /back|forward|send|log-|enter|exit|undo|redo/;

/** Decoration only: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'plain' }: IconProps): ReactNode {
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      style={[useInk(tone), isRtl() && POINTS_SIDEWAYS.test(name) && styles.mirrored]}
    />
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
