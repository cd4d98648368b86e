import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useServiceRequest = query('getServiceRequest', { keepOffline: true });
export const useMyServiceRequests = pagedQuery('listMyServiceRequests', { keepOffline: true });
export const useOpenServiceRequests = pagedQuery('listOpenServiceRequests');
export const useReceivedOffers = pagedQuery('listReceivedOffers');
export const useMyOffers = pagedQuery('listMyOffers', { keepOffline: true });

export const createServiceRequest = command('createServiceRequest');
export const cancelServiceRequest = command('cancelServiceRequest');
export const completeServiceRequest = command('completeServiceRequest');
export const markJobDelivered = command('markJobDelivered');
export const sendOffer = command('sendOffer');
export const acceptOffer = command('acceptOffer');
export const withdrawOffer = command('withdrawOffer');
