import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores: { restore(): unknown; clear(): void }[] = [];

/** State that survives a restart and is wiped at sign-out, such as a draft or a queue. */
export function createAccountStore<State extends object>(
  name: string,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = create(
    persist(() => initial, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  stores.push({ restore: store.persist.rehydrate, clear: () => store.setState(initial, true) });
  return store;
}

export async function restoreAccountStores(): Promise<void> {
  await Promise.all(stores.map((store) => store.restore()));
}

export function clearAccountStores(): void {
  for (const store of stores) store.clear();
}
