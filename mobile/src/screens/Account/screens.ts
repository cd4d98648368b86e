import type { AccountRoutes } from '../../navigation/routes/account';
import type { ScreenTable } from '../../navigation/screenTable';

export const ACCOUNT_SCREENS: ScreenTable<AccountRoutes> = {};
