import type { Account } from '@intercity/api-client';
import { createContext, useContext } from 'react';
import { awaitCode } from '../storage/awaitedCode';
import { endSession, startSession } from '../storage/session';
import { api } from './client';
import { command } from './commands';
import { query } from './queries';
import { queryClient } from './queryClient';

export const useAccount = query('getMe', { keepOffline: true });
export const useSupport = query('getSupport', { keepOffline: true });
export const updateAccount = command('updateMe');

export const Me = createContext<Account | undefined>(undefined);

/** The signed-in person. Every screen after sign-in has one. */
export function useMe(): Account {
  const me = useContext(Me);
  if (!me) throw new Error('useMe was called before sign-in');
  return me;
}

export async function requestCode(phone: string): Promise<void> {
  await api.call('requestCode', { body: { phone } });
  awaitCode(phone);
}

export async function signIn(phone: string, code: string): Promise<void> {
  const { token } = await api.call('verifyCode', { body: { phone, code } });
  // A phone that lost its token without signing out still has the last person's answers.
  queryClient.removeQueries();
  await startSession(token);
}

/** The phone forgets the account at once, even when the server cannot be told. */
export async function signOut(): Promise<void> {
  await Promise.allSettled([api.call('signOut', {}), endSession()]);
}
