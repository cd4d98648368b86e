import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/Icon';
import { Row } from '../components/Layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { t } from '../i18n';
import { CarSearchScreen } from '../screens/Cars/CarSearchScreen';
import { HomeHeader } from '../screens/Account/HomeHeader';
import { ProfileScreen } from '../screens/Account/ProfileScreen';
import { TripSearchScreen } from '../screens/Search/TripSearchScreen';
import { ServicesScreen } from '../screens/Services/ServicesScreen';
import { WalletScreen } from '../screens/Wallet/WalletScreen';
import { Accent } from '../theme/accent';
import { colors } from '../theme/colors';
import { space } from '../theme/metrics';
import { largestScale } from '../theme/typography';
import type { TabRoutes } from './routes';
import { SCREENS } from './screens';
import { ScreenScope } from './ScreenScope';

const TABS = [
  { name: 'Trips', component: TripSearchScreen, accent: 'trips', icon: 'navigate' },
  { name: 'Rentals', component: CarSearchScreen, accent: 'rentals', icon: 'car-sport' },
  { name: 'Services', component: ServicesScreen, accent: 'services', icon: 'cube' },
  { name: 'Wallet', component: WalletScreen, accent: 'wallet', icon: 'wallet' },
  { name: 'Profile', component: ProfileScreen, accent: 'profile', icon: 'person' },
] as const;

export const TAB_PATHS: Record<keyof TabRoutes, string> = {
  Trips: '',
  Rentals: 'cars',
  Services: 'services',
  Wallet: 'wallet',
  Profile: 'profile',
};

const Tabs = createBottomTabNavigator<TabRoutes>();

const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactNode => (
  <Row role="tablist" gap="none" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {TABS.map(({ name, accent, icon }, index) => {
      const isSelected = index === state.index;
      const tone = isSelected ? 'accent' : 'muted';
      return (
        <Accent key={name} value={accent}>
          <Touchable
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} tone={tone} />
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={largestScale.tight}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        </Accent>
      );
    })}
  </Row>
);

/** The tab of the screen that a link or a reload opened, so that Back leads there. */
function useOpeningTab(): keyof TabRoutes | undefined {
  const opened = useNavigation().getState()?.routes[1];
  return TABS.find(({ accent }) => opened && accent === SCREENS[opened.name]?.accent)?.name;
}

export const HomeTabs = (): ReactNode => (
  <Tabs.Navigator
    initialRouteName={useOpeningTab()}
    tabBar={(bar) => <TabBar {...bar} />}
    screenOptions={{ headerShown: false }}
  >
    {TABS.map(({ name, component, accent }) => (
      <Tabs.Screen
        key={name}
        name={name}
        component={component}
        layout={({ children }) => (
          <ScreenScope accent={accent}>
            <HomeHeader title={t(`common.tabs.${name}`)} />
            {children}
          </ScreenScope>
        )}
      />
    ))}
  </Tabs.Navigator>
);

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.canvas },
  tab: { flex: 1, alignItems: 'center', paddingTop: space.sm, paddingBottom: space.xs },
});
