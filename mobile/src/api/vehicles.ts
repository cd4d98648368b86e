import type { VehicleViewPage } from '@intercity/api-client';
import { PAGE_SIZE } from '@intercity/domain/limits';
import type { UseQueryResult } from '@tanstack/react-query';
import { command } from './commands';
import { query } from './queries';

const useVehiclePage = query('listVehicles', { keepOffline: true });

/** Newest first. */
export const useVehicles = (): UseQueryResult<VehicleViewPage> =>
  useVehiclePage({ query: { limit: PAGE_SIZE.max } });

export const addVehicle = command('addVehicle');
export const replaceVehicle = command('replaceVehicle');
export const removeVehicle = command('removeVehicle');
