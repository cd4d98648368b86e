import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';
import { useIsScreenShown } from '../hooks/useIsScreenShown';

/** Takes over Android's back button while this screen shows. The latest to ask for it wins. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isWanted = useIsScreenShown() && onBack !== undefined;
  const goBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isWanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [isWanted]);
}
