import type { Api, NewTrip } from '@intercity/api-client';
import { CAIRO_TO_ALEXANDRIA, SOME_VEHICLE } from '../../backend/test/support/trip-examples';
import type { Server } from './server';

function addVehicle(owner: Api) {
  return owner.call('addVehicle', { body: SOME_VEHICLE });
}

/** Cairo to Alexandria tomorrow at 10:00, with 3 seats at EGP 250, in a five-seat car. */
export async function postTrip(server: Server, driver: Api, changes: Partial<NewTrip> = {}) {
  const vehicleId = changes.vehicleId ?? (await addVehicle(driver)).id;
  const departAt = `${server.date(1)}T10:00`;
  return driver.call('postTrip', {
    body: { ...CAIRO_TO_ALEXANDRIA, vehicleId, departAt, ...changes },
  });
}
