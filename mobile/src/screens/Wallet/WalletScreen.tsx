import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';

export const WalletScreen = (): ReactNode => <Screen />;
