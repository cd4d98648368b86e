import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useRental = query('getRental', { keepOffline: true });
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
