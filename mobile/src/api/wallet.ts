import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useWallet = query('getWallet', { keepOffline: true });
export const useTransactions = pagedQuery('listTransactions', { keepOffline: true });

export const useTopUp = query('getTopUp');
export const useAwaitedTransfers = query('listAwaitedTransfers');
export const createTopUp = command('createTopUp');
export const confirmTopUp = command('confirmTopUp');
export const failTopUp = command('failTopUp');
export const cancelTopUp = command('cancelTopUp');
export const abandonTransfer = command('abandonTransfer');

export const useWithdrawal = query('getWithdrawal');
export const useRecentWithdrawals = query('listWithdrawals');
export const requestWithdrawal = command('requestWithdrawal');
