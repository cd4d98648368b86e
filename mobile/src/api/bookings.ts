import type { Ticket } from '@intercity/api-client';
import { command } from './commands';
import { itemsOf, pagedQuery, query } from './queries';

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

interface TicketQuery {
  data: Ticket | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** One booking, from its own answer or from the upcoming list, whichever is newer. */
export function useTicket(id: string): TicketQuery {
  const { data, dataUpdatedAt, error, refetch } = useBooking({ id });
  const upcoming = useMyBookings(UPCOMING, { enabled: false });
  const newer = upcoming.dataUpdatedAt > dataUpdatedAt ? itemsOf(upcoming.data) : [];
  return { data: newer.find((ticket) => ticket.id === id) ?? data, error, refetch };
}
