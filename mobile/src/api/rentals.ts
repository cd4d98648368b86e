import type { RentalDetails, RentalView } from '@intercity/api-client';
import type { RentalRole } from '@intercity/domain/rentals';
import { command } from './commands';
import { newestCopy, type Read } from './newestCopy';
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

const useCurrentPages = (role: RentalRole, enabled: boolean): ReturnType<typeof useMyRentals> =>
  useMyRentals({ query: { role, when: 'current' } }, { enabled });

export const useCurrentRentals = (role: RentalRole, enabled = true): RentalView[] =>
  itemsOf(useCurrentPages(role, enabled).data);

/** A newer list fills in for it, so that the handover address is there without a signal. */
export function useRental(input: {
  id: string;
}): Read<RentalDetails> & { refetch(): Promise<unknown> } {
  const own = useRentalDetails(input);
  const rental = newestCopy<RentalView>(input.id, own, [
    useCurrentPages('renter', false),
    useCurrentPages('owner', false),
  ]);
  const { data, error, refetch } = own;
  return {
    data: rental && { timeline: [], isCarDelayed: false, ...data, ...rental },
    error,
    refetch,
  };
}
