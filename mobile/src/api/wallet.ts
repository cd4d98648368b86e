import { pagedQuery, query } from './queries';

export const useWallet = query('getWallet', { keepOffline: true });
export const useTransactions = pagedQuery('listTransactions');
