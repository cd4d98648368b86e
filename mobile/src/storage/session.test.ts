import * as SecureStore from 'expo-secure-store';
import { createAccountStore } from './accountStore';
import { endSession, restoreSession, startSession, useSession } from './session';

test('the token is kept in the secure store, and survives a restart', async () => {
  await startSession('a token');
  useSession.setState({ token: undefined });

  await restoreSession();

  expect(await SecureStore.getItemAsync('token')).toBe('a token');
  expect(useSession.getState().token).toBe('a token');
});

test('signing out leaves no token and no draft for the next person', async () => {
  const useDraft = createAccountStore('draft', { text: '' });
  await startSession('a token');
  useDraft.setState({ text: 'private' });

  await endSession();
  await restoreSession();

  expect([useSession.getState().token, useDraft.getState().text]).toEqual([undefined, '']);
});

test('what is saved after a sign-out does not reach the next person', async () => {
  const useDraft = createAccountStore('lateDraft', { text: '' });
  await endSession();
  useDraft.setState({ text: 'private' });

  await startSession('another token');

  expect(useDraft.getState().text).toBe('');
});
