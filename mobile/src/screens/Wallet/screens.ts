import type { WalletRoutes } from '../../navigation/routes/wallet';
import type { ScreenTable } from '../../navigation/screenTable';
import { TopUpReceiptScreen } from './TopUpReceiptScreen';
import { TopUpScreen } from './TopUpScreen';
import { WithdrawalScreen } from './WithdrawalScreen';
import { WithdrawScreen } from './WithdrawScreen';

export const WALLET_SCREENS: ScreenTable<WalletRoutes> = {
  TopUp: { component: TopUpScreen, path: 'top-up', accent: 'wallet' },
  TopUpReceipt: { component: TopUpReceiptScreen, path: 'top-ups/:topUpId', accent: 'wallet' },
  Withdraw: { component: WithdrawScreen, path: 'withdraw', accent: 'wallet' },
  Withdrawal: { component: WithdrawalScreen, path: 'withdrawals/:withdrawalId', accent: 'wallet' },
};
