import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Me, useAccount } from './api/account';
import { OFFLINE_CACHE, queryClient } from './api/queryClient';
import { AppFrame } from './components/AppFrame';
import { ConfirmModal } from './components/ConfirmModal';
import { CrashBoundary } from './components/CrashBoundary';
import { Loaded } from './components/Loaded';
import { Screen } from './components/Screen';
import { Toasts } from './components/Toasts';
import { useStartup } from './hooks/useStartup';
import { useLanguage } from './i18n/language';
import { Navigator } from './navigation/Navigator';
import { NameScreen } from './screens/SignIn/NameScreen';
import { SignInScreen } from './screens/SignIn/SignInScreen';
import { useSession } from './storage/session';

const SignedInApp = (): ReactNode => {
  const account = useAccount();
  if (account.data?.name === '') return <NameScreen />;
  if (account.data) {
    return (
      <Me value={account.data}>
        <Navigator />
      </Me>
    );
  }
  return (
    <Screen standalone>
      <Loaded query={account}>{() => null}</Loaded>
    </Screen>
  );
};

export const App = (): ReactNode => {
  const isReady = useStartup();
  const language = useLanguage();
  const isSignedIn = useSession((session) => session.token !== undefined);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={OFFLINE_CACHE}>
          <AppFrame key={language}>
            <CrashBoundary>{isSignedIn ? <SignedInApp /> : <SignInScreen />}</CrashBoundary>
            <ConfirmModal />
            <Toasts />
          </AppFrame>
          <StatusBar style="light" />
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};
