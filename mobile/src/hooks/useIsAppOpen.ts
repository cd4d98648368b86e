import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** False while the phone is locked or another app is in front. */
export function useIsAppOpen(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
