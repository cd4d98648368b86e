import type { RentalDetails, RentalView } from '@intercity/api-client';
import type { RentalRole } from '@intercity/domain/rentals';
import { command } from './commands';
import { itemsOf, pagedQuery, query } from './queries';

const useRentalDetails = query('getRental', { keepOffline: true });
export const useMyRentals = pagedQuery('listMyRentals', { keepOffline: true });
export const useCarEarnings = query('listCarEarnings', { keepOffline: true });

export const requestRental = command('requestRental');
export const acceptRental = command('acceptRental');
export const declineRental = command('declineRental');
export const cancelRental = command('cancelRental');
export const reportRentalNoShow = command('reportRentalNoShow');

export const uploadRentalPhoto = command('uploadRentalPhoto');
export const recordInspection = command('recordInspection');
export const confirmInspection = command('confirmInspection');
export const disputeInspection = command('disputeInspection');

export const requestExtension = command('requestExtension');
export const acceptExtension = command('acceptExtension');
export const declineExtension = command('declineExtension');
export const withdrawExtension = command('withdrawExtension');

export const makeClaim = command('makeClaim');
export const acceptClaim = command('acceptClaim');
export const disputeClaim = command('disputeClaim');
export const releaseDeposit = command('releaseDeposit');

export function useCurrentRentals(
  role: RentalRole,
  enabled: boolean,
): { items: RentalView[]; loadedAt: number } {
  const { data, dataUpdatedAt } = useMyRentals({ query: { role, when: 'current' } }, { enabled });
  return { items: itemsOf(data), loadedAt: dataUpdatedAt };
}

interface RentalQuery {
  data: RentalDetails | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** A newer list fills in for it, so that the handover address is there without a signal. */
export function useRental(input: { id: string }): RentalQuery {
  const { data, dataUpdatedAt, error, refetch } = useRentalDetails(input);
  const listed = [useCurrentRentals('renter', false), useCurrentRentals('owner', false)]
    .flatMap(({ items, loadedAt }) => (loadedAt > dataUpdatedAt ? items : []))
    .find(({ id }) => id === input.id);
  return {
    data: listed ? { timeline: [], isCarDelayed: false, ...data, ...listed } : data,
    error,
    refetch,
  };
}
