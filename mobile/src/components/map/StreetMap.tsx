import type { Point } from '@intercity/domain/distance';
import { areaAround } from '@intercity/domain/map-drawing';
import type { ReactNode } from 'react';
import MapView, { type LatLng, type MapStyleElement, Marker, Polyline } from 'react-native-maps';
import { t } from '../../i18n';
import { formatPlace } from '../../i18n/format';
import { colors, mapColors } from '../../theme/colors';
import type { MapProps } from './mapProps';

const ROOM_AROUND_ROUTE = 1.6;

const GOOGLE_DARK_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: colors.secondaryText }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: colors.canvas }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
];

const toLatLng = ({ lat, lon }: Point): LatLng => ({ latitude: lat, longitude: lon });

export const StreetMap = ({ stops, car, width, height }: MapProps): ReactNode => {
  const { centre, span } = areaAround(car ? [...stops, car] : stops);
  // A map that only shows a route must not catch the finger that scrolls the screen.
  const isLive = car !== undefined;
  return (
    <MapView
      // The car's first position frames the map again; later ones leave the person's zoom alone.
      key={String(isLive)}
      style={{ width, height }}
      initialRegion={{
        ...toLatLng(centre),
        latitudeDelta: span.lat * ROOM_AROUND_ROUTE,
        longitudeDelta: span.lon * ROOM_AROUND_ROUTE,
      }}
      userInterfaceStyle="dark"
      customMapStyle={GOOGLE_DARK_STYLE}
      scrollEnabled={isLive}
      zoomEnabled={isLive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
    >
      <Polyline coordinates={stops.map(toLatLng)} strokeColor={mapColors.route} strokeWidth={4} />
      {stops.map((stop, index) => (
        <Marker
          key={stop.id}
          coordinate={toLatLng(stop)}
          title={formatPlace(stop.id)}
          pinColor={index === stops.length - 1 ? mapColors.destination : mapColors.route}
        />
      ))}
      {car && (
        <Marker
          coordinate={toLatLng(car)}
          title={t('tracking.map.car')}
          pinColor={mapColors.car}
          zIndex={1}
        />
      )}
    </MapView>
  );
};
