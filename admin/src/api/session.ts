import { create } from 'zustand';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'console.token';

export const useSession = create(() => ({ token: localStorage.getItem(STORAGE_KEY) ?? undefined }));

export function startSession(token: string): void {
  localStorage.setItem(STORAGE_KEY, token);
  useSession.setState({ token });
}

export function endSession(): void {
  localStorage.removeItem(STORAGE_KEY);
  useSession.setState({ token: undefined });
  queryClient.clear();
}
