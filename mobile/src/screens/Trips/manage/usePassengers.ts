import type { Ticket, TicketPage } from '@intercity/api-client';
import { PAGE_SIZE } from '@intercity/domain/limits';
import { useTripBookings } from '../../../api/bookings';
import { itemsOf, type PagedQuery, type QueryOptions } from '../../../api/queries';

export interface Passengers {
  query: PagedQuery<TicketPage>;
  requests: Ticket[];
  /** Accepted, or carried to their stop. */
  aboard: Ticket[];
  /** Declined or cancelled. */
  gone: Ticket[];
}

export function usePassengers(tripId: string, options?: QueryOptions): Passengers {
  const query = useTripBookings({ id: tripId, query: { limit: PAGE_SIZE.max } }, options);
  const withStatus = (...statuses: Ticket['status'][]): Ticket[] =>
    itemsOf(query.data).filter(({ status }) => statuses.includes(status));
  return {
    query,
    requests: withStatus('pending'),
    aboard: withStatus('accepted', 'completed'),
    gone: withStatus('declined', 'cancelled'),
  };
}
