import type { Route } from '@intercity/domain/trip-search';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { accents } from '../../theme/colors';
import { radius, space } from '../../theme/metrics';

const MARK = 11;
const LINE = 2;

interface RouteEndProps extends PropsWithChildren {
  end: keyof Route;
  /** The mark is centred on a first line of this height, however many follow. */
  lineHeight: number;
}

/** One above the other, the origin's ring and the destination's dot are joined by a line. */
export const RouteEnd = ({ end, lineHeight, children }: RouteEndProps): ReactNode => {
  const top = (lineHeight - MARK) / 2;
  const isOrigin = end === 'originPlaceId';
  return (
    <View style={styles.end}>
      <View
        style={[styles.line, isOrigin ? { top: top + MARK, bottom: 0 } : { top: 0, height: top }]}
      />
      <View style={[styles.ring, !isOrigin && styles.dot, { top }]} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  end: { paddingStart: MARK + space.sm },
  ring: {
    position: 'absolute',
    start: 0,
    width: MARK,
    height: MARK,
    borderWidth: LINE,
    borderRadius: radius.round,
    borderColor: accents.trips.solid,
  },
  dot: { backgroundColor: accents.trips.solid },
  line: {
    position: 'absolute',
    start: (MARK - LINE) / 2,
    width: LINE,
    backgroundColor: accents.trips.border,
  },
});
