import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, type LinkingOptions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { SERVER_URL } from '../api/serverUrl';
import { currentDirection, t } from '../i18n';
import { colors } from '../theme/colors';
import { startingLink } from './address';
import { BackgroundWork } from './BackgroundWork';
import { HomeTabs, TAB_PATHS } from './HomeTabs';
import type { Routes } from './routes';
import { ScreenScope } from './ScreenScope';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.canvas,
    card: colors.canvas,
    border: colors.border,
  },
};

const ADDRESSES: LinkingOptions<Routes>['config'] = {
  path: 'app',
  initialRouteName: 'Home',
  screens: {
    Home: { screens: TAB_PATHS },
    ...Object.fromEntries(Object.entries(SCREENS).map(([name, { path }]) => [name, path])),
  },
};

export const Navigator = (): ReactNode => (
  <NavigationContainer
    theme={THEME}
    direction={currentDirection()}
    documentTitle={{ formatter: () => t('common.appName') }}
    linking={{
      prefixes: [createURL('/'), SERVER_URL],
      config: ADDRESSES,
      getInitialURL: startingLink,
    }}
  >
    <BottomSheetModalProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        {Object.entries(SCREENS).map(([name, { component, accent }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={component as ComponentType}
            layout={({ children, navigation }) => (
              <ScreenScope accent={accent} onBack={navigation.goBack}>
                {children}
              </ScreenScope>
            )}
          />
        ))}
      </Stack.Navigator>
      <BackgroundWork />
    </BottomSheetModalProvider>
  </NavigationContainer>
);
