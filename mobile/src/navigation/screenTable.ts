import type { RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AccentName } from '../theme/colors';
import type { Routes } from './routes';

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
  navigation: NativeStackNavigationProp<Routes>;
}

export interface ScreenEntry<Component> {
  component: Component;
  /** The address under `/app/`, for links and reloads. */
  path: string;
  accent: AccentName;
}

export type ScreenTable<AreaRoutes> = {
  [Name in keyof AreaRoutes & keyof Routes]: ScreenEntry<ComponentType<ScreenProps<Name>>>;
};
