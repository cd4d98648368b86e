import type { Piastres } from '@intercity/domain/money';
import { endSession } from '../storage/session';
import { api } from './client';
import { command } from './commands';
import { query } from './queries';

export const useDeletionCheck = query('checkDeletion');
export const requestClosingWithdrawal = command('requestClosingWithdrawal');
export const keepAccount = command('keepAccount');

export async function deleteAccount(giveUp: Piastres): Promise<void> {
  await api.call('deleteMe', { query: { giveUp } });
  await endSession();
}
