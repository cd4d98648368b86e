import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { formatPlace } from '../../i18n/format';
import { RouteMap } from './RouteMap';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

function showMap({ hasGoogleMapsKey }) {
  Constants.expoConfig.extra = { hasGoogleMapsKey };
  render(<RouteMap placeIds={['cairo', 'alexandria']} car={{ lat: 30.46, lon: 31.18 }} />);
  fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } });
  return {
    isDrawn: screen.queryByText(formatPlace('cairo'), { includeHiddenElements: true }) !== null,
    pins: screen.UNSAFE_queryAllByType('Marker').map(({ props }) => props.coordinate),
  };
}

test('with a Google key, the street map shows the stops and the car', () => {
  expect(showMap({ hasGoogleMapsKey: true })).toMatchObject({
    isDrawn: false,
    pins: [{}, {}, { latitude: 30.46, longitude: 31.18 }],
  });
});

test("without a key, Android draws its own map and iOS keeps Apple's", () => {
  const { isDrawn, pins } = showMap({ hasGoogleMapsKey: false });

  expect([isDrawn, pins.length]).toEqual(Platform.OS === 'android' ? [true, 0] : [false, 3]);
});
