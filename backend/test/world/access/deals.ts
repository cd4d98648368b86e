import { USERS } from '../cast';
import type { World } from '../world';
import { CUSTOMER, dayIn, type Entries, FOR_DRIVERS, PARTIES, PROVIDER, told } from './entry';

export function serviceEntries(world: World): Entries {
  const { jobs, offer } = world;
  const route = { originPlaceId: 'cairo', destPlaceId: 'tanta', date: dayIn(world, 2) };
  return {
    createServiceRequest: { by: USERS, body: { ...route, description: 'A sofa', budget: 400 } },
    listOpenServiceRequests: FOR_DRIVERS,
    listMyServiceRequests: { by: USERS },
    getServiceRequest: { by: PARTIES, id: jobs.accepted },
    markJobDelivered: { by: PROVIDER, id: jobs.accepted },
    completeServiceRequest: { by: CUSTOMER, id: jobs.accepted, evenIfSuspended: true },
    cancelServiceRequest: { by: PARTIES, id: jobs.accepted },

    sendOffer: { ...FOR_DRIVERS, id: jobs.open, body: { price: 450 } },
    listReceivedOffers: { by: CUSTOMER, id: jobs.offered },
    listMyOffers: { by: USERS },
    acceptOffer: { by: CUSTOMER, id: offer },
    withdrawOffer: { by: PROVIDER, id: offer },
  };
}

export function chatEntries({ bookings: { completed: id } }: World): Entries {
  const onSocket = { by: PARTIES, refusals: told('NOT_FOUND', 'operator') };
  return {
    listUnreadChats: { by: USERS },
    getChat: { by: PARTIES, kind: 'booking', id },
    listMessages: { by: PARTIES, kind: 'booking', id },
    listBookingMessages: { by: PARTIES, id },
    'chat:send': { ...onSocket, body: { bookingId: id, body: 'شكرًا', clientId: '2' } },
    'chat:read': { ...onSocket, body: { bookingId: id }, evenIfSuspended: true },
  };
}

export function reputationEntries({ users, car, bookings, rentals }: World): Entries {
  const subject = { kind: 'booking', id: bookings.underWay };
  const payers = [...PARTIES, 'companion'] as const;
  return {
    getPerson: { by: USERS, id: users.provider },
    listPersonReviews: { by: USERS, id: users.provider },
    listCarReviews: { by: USERS, id: car },
    createRating: { by: PARTIES, body: { bookingId: bookings.completed, stars: 5 } },
    getGivenRating: { by: USERS, query: { rentalId: rentals.claimed } },

    getReporting: { by: payers, query: subject },
    fileReport: {
      by: payers,
      body: { subject, reason: 'other', note: 'We never met at the stop.' },
      evenIfSuspended: true,
    },
  };
}
