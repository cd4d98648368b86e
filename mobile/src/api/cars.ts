import { command } from './commands';
import { pagedQuery, query } from './queries';

export const useCarSearch = pagedQuery('searchCars', { keepOffline: true });
export const useCar = query('getCar', { keepOffline: true });
export const useSimilarCars = query('listSimilarCars');
export const useMyCars = pagedQuery('listMyCars', { keepOffline: true });

export const createCar = command('createCar');
export const updateCar = command('updateCar');
export const removeCar = command('removeCar');
export const blockCarDays = command('blockCarDays');
export const unblockCarDays = command('unblockCarDays');
