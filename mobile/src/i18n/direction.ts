import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager, StyleSheet, type TextStyle } from 'react-native';
import { currentDirection, isRtl } from '.';

const RELOADED_FOR = 'reloadedForDirection';

/** A phone changes its layout direction only when the app reloads. */
export async function applyDirection(): Promise<void> {
  I18nManager.allowRTL(isRtl());
  I18nManager.forceRTL(isRtl());
  if (I18nManager.isRTL === isRtl()) return AsyncStorage.removeItem(RELOADED_FOR);
  // Expo Go resets the direction at each launch, which would otherwise reload for ever.
  if ((await AsyncStorage.getItem(RELOADED_FOR)) === currentDirection()) return;
  await AsyncStorage.setItem(RELOADED_FOR, currentDirection());
  await reloadAppAsync();
}

// React Native swaps left and right itself.
const styles = StyleSheet.create({
  ltr: { textAlign: 'left', writingDirection: 'ltr' },
  rtl: { textAlign: 'left', writingDirection: 'rtl' },
});

export const textDirection = (): TextStyle => styles[currentDirection()];

export const layoutDirection = (): object => ({});
