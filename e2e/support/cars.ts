import type { Api, NewCar } from '@intercity/api-client';
import { A_CAR } from '../../backend/test/support/cars';

/** The owner must be a verified driver. */
export function listCar(owner: Api, details: Partial<Record<keyof NewCar, unknown>> = {}) {
  return owner.call('createCar', { body: { ...A_CAR, ...details } as NewCar });
}
