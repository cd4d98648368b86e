import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export const TripSearchScreen = (): ReactNode => <Screen />;
