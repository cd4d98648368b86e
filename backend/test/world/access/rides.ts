import { CAIRO_TO_ALEXANDRIA, NEAR_DAMANHOUR, SOME_VEHICLE } from '../../support/trip-examples';
import { ACTORS, USERS } from '../cast';
import type { World } from '../world';
import { CUSTOMER, dayIn, type Entries, FOR_DRIVERS, PROVIDER, told } from './entry';

const ABOARD = ['customer', 'provider', 'companion'] as const;

export function tripEntries(world: World): Entries {
  const { trips, vehicle } = world;
  return {
    listVehicles: { by: USERS },
    addVehicle: { by: USERS, body: SOME_VEHICLE },
    replaceVehicle: { by: PROVIDER, id: vehicle, body: SOME_VEHICLE },
    removeVehicle: { by: PROVIDER, id: vehicle },

    getPriceGuide: { by: [...USERS, 'operator'] },
    getMeetingPoints: { by: USERS },
    listMyStrikes: { by: USERS },
    listMyTrips: { by: USERS },
    postTrip: {
      by: PROVIDER,
      refusals: { ...FOR_DRIVERS.refusals, stranger: 'UNKNOWN_VEHICLE' },
      body: { ...CAIRO_TO_ALEXANDRIA, vehicleId: vehicle, departAt: `${dayIn(world, 7)}T10:00` },
    },
    getTrip: { by: USERS, id: trips.upcoming },
    updateTrip: { by: PROVIDER, id: trips.empty, body: { notes: 'No smoking, please' } },
    startTrip: { by: PROVIDER, id: trips.upcoming },
    completeTrip: { by: PROVIDER, id: trips.underWay, evenIfSuspended: true },
    getTripCancellationCost: { by: PROVIDER, id: trips.upcoming },
    cancelTrip: { by: PROVIDER, id: trips.underWay, evenIfSuspended: true },
  };
}

export function searchEntries(world: World): Entries {
  const route = { originPlaceId: 'cairo', destPlaceId: 'alexandria', date: dayIn(world, 3) };
  return {
    listPlaces: { by: ACTORS },
    searchTrips: { by: USERS, query: route },
    listTripDays: { by: USERS, query: route },
    listPopularRoutes: { by: USERS },
    setRideAlert: { by: USERS, body: route },
    listRideAlerts: { by: USERS },
    // To anyone else it is already gone, so they get no error and nothing changes.
    removeRideAlert: { by: CUSTOMER, refusals: told('ok', ...USERS), id: world.rideAlert },
    listRouteDemand: { by: USERS },
    countWaitingRiders: { by: USERS, query: route },
  };
}

export function bookingEntries({ trips, bookings, invitation: token }: World): Entries {
  const byDriver = { by: PROVIDER, refusals: told('FORBIDDEN', 'customer'), id: bookings.pending };
  const byBooker = { by: CUSTOMER, refusals: told('FORBIDDEN', 'provider', 'companion') };
  const byRiders = {
    by: ['customer', 'companion', 'stranger', 'newcomer'],
    refusals: told('OWN_TRIP', 'provider'),
  } as const;

  return {
    bookSeats: { ...byRiders, body: { tripId: trips.empty, seats: 1 } },
    getBooking: { by: ABOARD, id: bookings.accepted },
    acceptBooking: byDriver,
    declineBooking: byDriver,
    cancelBooking: { ...byBooker, id: bookings.accepted, evenIfSuspended: true },
    listMyBookings: { by: USERS },
    listBookingRequests: { by: USERS },
    listTripBookings: { by: PROVIDER, id: trips.upcoming },

    inviteCompanion: { ...byBooker, refusals: told('FORBIDDEN', 'provider'), id: bookings.pending },
    withdrawInvitation: { ...byBooker, token },
    getInvitation: { ...byRiders, token },
    acceptInvitation: {
      by: ['stranger', 'newcomer'],
      refusals: { ...byRiders.refusals, ...told('ALREADY_BOOKED', 'customer', 'companion') },
      token,
    },
  };
}

export function trackingEntries({ trips, shareLink }: World): Entries {
  const onTheRoad = { id: trips.underWay, evenIfSuspended: true } as const;
  return {
    getLiveTrip: { ...onTheRoad, by: ABOARD },
    reportPosition: { ...onTheRoad, by: PROVIDER, body: NEAR_DAMANHOUR },
    raiseSos: { ...onTheRoad, by: ABOARD, body: { position: NEAR_DAMANHOUR } },
    createShareLink: { ...onTheRoad, by: ABOARD },
    revokeShareLink: { by: CUSTOMER, id: shareLink.id, evenIfSuspended: true },
    showSharedTrip: { by: ACTORS, token: shareLink.token },
    'trip:location': {
      by: PROVIDER,
      refusals: told('NOT_FOUND', 'operator'),
      body: { tripId: trips.underWay, ...NEAR_DAMANHOUR },
      evenIfSuspended: true,
    },
  };
}
