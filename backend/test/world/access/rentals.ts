import { A_CAR } from '../../support/cars';
import { COMPLAINT } from '../../support/rentals';
import { USERS } from '../cast';
import type { World } from '../world';
import { CUSTOMER, dayIn, type Entries, FOR_DRIVERS, PARTIES, PROVIDER, told } from './entry';

const OWNER = { by: PROVIDER, refusals: told('FORBIDDEN', 'customer') };
const RENTER = { by: CUSTOMER, refusals: told('FORBIDDEN', 'provider') };

const freeDays = (world: World) => ({ startDate: dayIn(world, 10), endDate: dayIn(world, 11) });

export function carEntries(world: World): Entries {
  const id = world.car;
  // A listing is no secret.
  const byOwner = { by: PROVIDER, refusals: told('FORBIDDEN', ...USERS), id };
  return {
    searchCars: { by: USERS, query: { cityPlaceId: 'cairo', ...freeDays(world) } },
    getCar: { by: USERS, id },
    listSimilarCars: { by: USERS, id, query: freeDays(world) },
    listMyCars: { by: USERS },
    createCar: { ...FOR_DRIVERS, body: A_CAR },
    updateCar: { ...byOwner, body: { dailyRate: 1200 } },
    removeCar: { ...byOwner, evenIfSuspended: true },
    blockCarDays: { ...byOwner, body: freeDays(world) },
    unblockCarDays: { ...byOwner, body: freeDays(world) },
  };
}

export function rentalEntries(world: World): Entries {
  const { requested, confirmed, inspected, extending, returned, claimed } = world.rentals;
  const { inspection: inspectionId, extension: extensionId, handoverPhoto } = world;
  const handover = { stage: 'handover', photoUrls: [handoverPhoto], odometer: 1, fuelPercent: 50 };
  // A car that is out must be able to come back, and its deposit to be settled.
  const evenIfSuspended = true;
  const byOtherSide = { by: CUSTOMER, refusals: told('WRONG_STATUS', 'provider'), id: inspected };

  return {
    requestRental: {
      by: ['customer', 'companion', 'stranger', 'newcomer'],
      refusals: told('OWN_CAR', 'provider'),
      body: { carId: world.car, ...freeDays(world) },
    },
    getRental: { by: PARTIES, id: claimed },
    listMyRentals: { by: USERS },
    listCarEarnings: { by: USERS },
    acceptRental: { ...OWNER, id: requested },
    declineRental: { ...OWNER, id: requested },
    cancelRental: { by: PARTIES, id: confirmed },
    reportRentalNoShow: { by: PARTIES, id: confirmed, body: COMPLAINT, evenIfSuspended },

    requestExtension: { ...RENTER, id: confirmed, body: { endDate: dayIn(world, 3) } },
    withdrawExtension: { ...RENTER, id: extending },
    acceptExtension: { ...OWNER, id: extending, body: { extensionId } },
    declineExtension: { ...OWNER, id: extending, body: { extensionId } },

    uploadRentalPhoto: { by: PARTIES, id: confirmed, evenIfSuspended },
    recordInspection: {
      by: PROVIDER,
      refusals: told('UNKNOWN_PHOTO', 'customer'),
      id: confirmed,
      body: handover,
      evenIfSuspended,
    },
    confirmInspection: { ...byOtherSide, body: { inspectionId }, evenIfSuspended },
    disputeInspection: { ...byOtherSide, body: { inspectionId, ...COMPLAINT }, evenIfSuspended },
    makeClaim: {
      ...OWNER,
      id: returned,
      body: { fuel: 100, note: 'Low on fuel' },
      evenIfSuspended,
    },
    releaseDeposit: { ...OWNER, id: returned, evenIfSuspended },
    acceptClaim: { ...RENTER, id: claimed, evenIfSuspended },
    disputeClaim: { ...RENTER, id: claimed, body: COMPLAINT, evenIfSuspended },
  };
}
