import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreLanguage } from '../i18n/language';
import { restoreSession } from '../storage/session';
import { FONT_FILES } from '../theme/typography';

void SplashScreen.preventAutoHideAsync();

/** True once the fonts, the language and the saved sign-in are in place. */
export function useStartup(): boolean {
  // An icon that loads its own font stays blank for good if a slow connection times out.
  const [hasFonts, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const [isRestored, setRestored] = useState(false);
  const isReady = isRestored && (hasFonts || fontError !== null);

  useEffect(() => {
    void Promise.allSettled([restoreLanguage(), restoreSession()]).then(() => setRestored(true));
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady;
}
