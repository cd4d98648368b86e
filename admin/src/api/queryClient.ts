import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  // A decision is never queued to happen later, unseen.
  defaultOptions: { queries: { retry: false }, mutations: { networkMode: 'always' } },
});

export const reloadPage = (): Promise<void> => queryClient.invalidateQueries();
