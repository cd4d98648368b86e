import { PAGE_SIZE } from '@intercity/domain/limits';
import { type Piastres, totalOf } from '@intercity/domain/money';
import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useWallet = query('getWallet', { keepOffline: true });
export const useTransactions = pagedQuery('listTransactions', { keepOffline: true });

export const useTopUp = query('getTopUp', { keepOffline: true });
export const useAwaitedTransfers = query('listAwaitedTransfers', { keepOffline: true });
export const createTopUp = command('createTopUp');
export const confirmTopUp = command('confirmTopUp');
export const failTopUp = command('failTopUp');
export const cancelTopUp = command('cancelTopUp');
export const abandonTransfer = command('abandonTransfer');

export const useWithdrawal = query('getWithdrawal', { keepOffline: true });
export const useRecentWithdrawals = query('listWithdrawals');
export const requestWithdrawal = command('requestWithdrawal');

const useLatestTransactions = query('listTransactions', { keepOffline: true });

/**
 * What operators refunded on these bookings, rentals or jobs after they were paid: given to the
 * reader as the payer, or taken from them as the payee. One read serves every receipt.
 */
export function useLaterRefund(dealIds: string[]): Piastres {
  const { data } = useLatestTransactions(
    { query: { purpose: 'operator_refund', limit: PAGE_SIZE.max } },
    { enabled: dealIds.length > 0 },
  );
  const refunds = data?.items.filter(({ refId }) => dealIds.includes(refId)) ?? [];
  return totalOf(refunds.map(({ amount }) => amount));
}
