import { PLACES } from '@intercity/domain/places';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { formatPlace } from '../../i18n/format';
import { colors, mapColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { chooseMap } from './chooseMap';
import type { MapProps } from './mapProps';

interface RouteMapProps extends Partial<Pick<MapProps, 'car' | 'height'>> {
  /** The stops, in order. */
  placeIds: readonly string[];
}

export const RouteMap = ({ placeIds, car, height = 200 }: RouteMapProps): ReactNode => {
  const [width, setWidth] = useState(0);
  const route = placeIds.join();
  const stops = useMemo(
    () => route.split(',').flatMap((placeId) => PLACES.find(({ id }) => id === placeId) ?? []),
    [route],
  );
  const Map = chooseMap();
  return (
    <View
      accessible
      role="img"
      aria-label={t(car ? 'tracking.map.withCar' : 'tracking.map.route', {
        stops: placeIds.map(formatPlace).join(' – '),
      })}
      // A covered screen measures as nothing, and keeps the map that it had.
      onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width) || width)}
      style={[styles.frame, { height }]}
    >
      {width > 0 && stops.length > 0 && (
        <Map stops={stops} car={car} width={width} height={height} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: mapColors.water,
  },
});
