import Constants from 'expo-constants';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { DrawnMap } from './DrawnMap';
import type { MapProps } from './mapProps';
import { StreetMap } from './StreetMap';

/** Google's map crashes an Android app that was built without a key. Apple's needs none. */
export function chooseMap(): ComponentType<MapProps> {
  const hasStreetMap = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey;
  return hasStreetMap ? StreetMap : DrawnMap;
}
