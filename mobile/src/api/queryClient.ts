import { DAY } from '@intercity/domain/durations';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type PersistQueryClientProviderProps,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { AppState } from 'react-native';
import { onSessionEnd } from '../storage/session';

export const OFFLINE_LIFETIME = 14 * DAY;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false },
    // A payment is never queued to happen later, unseen.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: OFFLINE_LIFETIME } },
  },
});

// Android saves a row of any size, but cannot read back one above 2 MB. Arabic takes two bytes.
const MOST_CHARACTERS_SAVED = 900_000;

/** Throwing makes the persister try again without its oldest answer. */
function serialize(cache: PersistedClient): string {
  const text = JSON.stringify(cache);
  if (text.length > MOST_CHARACTERS_SAVED) throw new RangeError('The offline store is full');
  return text;
}

export const OFFLINE_CACHE: PersistQueryClientProviderProps['persistOptions'] = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    serialize,
    retry: removeOldestQuery,
  }),
  maxAge: OFFLINE_LIFETIME,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) =>
      meta?.keepOffline === true && state.dataUpdatedAt > Date.now() - OFFLINE_LIFETIME,
  },
};

/** Reloads what is on screen, and marks the rest to reload when it is next shown. */
export function refreshEverything(): Promise<void> {
  return queryClient.invalidateQueries();
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

onSessionEnd(() => {
  queryClient.clear();
  return OFFLINE_CACHE.persister.removeClient();
});
