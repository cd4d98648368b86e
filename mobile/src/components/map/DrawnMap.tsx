import { drawMap, pathThrough } from '@intercity/domain/map-drawing';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { formatPlace } from '../../i18n/format';
import { colors, mapColors } from '../../theme/colors';
import { Text } from '../Text';
import type { MapProps } from './mapProps';

/** Needs no key and no connection. */
export const DrawnMap = ({ stops, car, width, height }: MapProps): ReactNode => {
  const map = useMemo(() => drawMap(stops, car, { width, height }), [stops, car, width, height]);
  const last = stops.length - 1;
  return (
    <>
      <Svg width={width} height={height} style={styles.layer}>
        <Path d={map.paths.land} fill={mapColors.land} />
        <Path d={map.paths.lakes} fill={mapColors.river} />
        <G fill="none" strokeLinejoin="round" strokeLinecap="round">
          <Path d={map.paths.borders} stroke={mapColors.border} />
          <Path d={map.paths.roads} stroke={mapColors.road} strokeWidth={0.6} />
          <Path d={map.paths.rivers} stroke={mapColors.river} strokeWidth={1.5} />
          <Path d={pathThrough(map.stops)} stroke={mapColors.route} strokeWidth={4} />
        </G>
        <G stroke={colors.canvas} strokeWidth={2}>
          {map.stops.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={index === 0 || index === last ? 7 : 5}
              fill={index === last ? mapColors.destination : mapColors.route}
            />
          ))}
        </G>
        {map.car && (
          <G fill={mapColors.car}>
            <Circle cx={map.car.x} cy={map.car.y} r={17} opacity={0.25} />
            <Circle cx={map.car.x} cy={map.car.y} r={8} stroke={colors.text} strokeWidth={2} />
          </G>
        )}
      </Svg>
      {/* SVG text on Android does not join Arabic letters. A shift from the centre never mirrors. */}
      {map.labels.map(({ place, isStop, x, y }) => (
        <Text
          key={place.id}
          aria-hidden
          allowFontScaling={false}
          variant={isStop ? 'label' : 'caption'}
          style={[
            styles.layer,
            !isStop && styles.landmark,
            { transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }] },
          ]}
        >
          {formatPlace(place.id)}
        </Text>
      ))}
    </>
  );
};

const styles = StyleSheet.create({ layer: { position: 'absolute' }, landmark: { fontSize: 10 } });
