import type { WalletRoutes } from '../../navigation/routes/wallet';
import type { ScreenTable } from '../../navigation/screenTable';

export const WALLET_SCREENS: ScreenTable<WalletRoutes> = {};
