import { createAccountStore } from './accountStore';

const KEPT = 5;

export const useRecentPlaces = createAccountStore('recentPlaces', { placeIds: [] as string[] });

export function rememberPlace(placeId: string): void {
  useRecentPlaces.setState(({ placeIds }) => ({
    placeIds: [...new Set([placeId, ...placeIds])].slice(0, KEPT),
  }));
}
