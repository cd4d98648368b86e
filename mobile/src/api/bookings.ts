import type { Ticket } from '@intercity/api-client';
import { command } from './commands';
import { newestCopy, type Read } from './newestCopy';
import { pagedQuery, query } from './queries';

const UPCOMING = { query: { when: 'upcoming' } } as const;

const useBooking = query('getBooking', { keepOffline: true });
export const useMyBookings = pagedQuery('listMyBookings', { keepOffline: true });
export const useBookingRequests = pagedQuery('listBookingRequests', { keepOffline: true });
export const useTripBookings = pagedQuery('listTripBookings', { keepOffline: true });
export const useInvitation = query('getInvitation');

export const bookSeats = command('bookSeats');
export const acceptBooking = command('acceptBooking');
export const declineBooking = command('declineBooking');
export const cancelBooking = command('cancelBooking');
export const inviteCompanion = command('inviteCompanion');
export const withdrawInvitation = command('withdrawInvitation');
export const acceptInvitation = command('acceptInvitation');

/** Kept fresh in the background, so that a ticket never opened is still there without a signal. */
export const useUpcomingBookings = (): ReturnType<typeof useMyBookings> => useMyBookings(UPCOMING);

export function useTicket(id: string): Read<Ticket> {
  const own = useBooking({ id });
  const lists = [
    useMyBookings(UPCOMING, { enabled: false }),
    useMyBookings({ query: { when: 'past' } }, { enabled: false }),
    useBookingRequests({}, { enabled: false }),
  ];
  return { data: newestCopy(id, own, lists), error: own.error };
}
