import { create } from 'zustand';
import { clearAccountStores, restoreAccountStores } from './accountStore';
import { forgetToken, loadToken, saveToken } from './tokenStorage';

export const useSession = create<{ token?: string }>(() => ({}));

export async function restoreSession(): Promise<void> {
  const [token] = await Promise.all([loadToken(), restoreAccountStores()]);
  useSession.setState({ token: token ?? undefined });
}

export async function startSession(token: string): Promise<void> {
  await saveToken(token);
  // Work that was under way at the last sign-out may have saved something since.
  clearAccountStores();
  useSession.setState({ token });
}

export async function endSession(): Promise<void> {
  useSession.setState({ token: undefined });
  clearAccountStores();
  await forgetToken();
}

/** For whatever must not outlive a sign-in: caches, tracking, scheduled reminders. */
export function onSessionEnd(cleanUp: () => unknown): void {
  useSession.subscribe((now, before) => {
    if (before.token && !now.token) cleanUp();
  });
}
