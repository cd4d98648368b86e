import type { DateRange } from '@intercity/domain/calendar';
import type { CarSort, Transmission } from '@intercity/domain/cars';
import type { Pounds } from '@intercity/domain/money';
import { createAccountStore } from '../../../storage/accountStore';
import { upcomingRange } from '../calendar/upcomingRange';

export interface CarFilters {
  minRate?: Pounds;
  maxRate?: Pounds;
  seats?: number;
  transmission?: Transmission;
  instantBooking?: boolean;
}

interface CarCriteria {
  cityPlaceId?: string;
  range?: DateRange;
  sort: CarSort;
  filters: CarFilters;
}

// Kept across restarts, so that the last results can be shown without a connection.
const useSaved = createAccountStore<CarCriteria>('carCriteria', { sort: 'price', filters: {} });

export const changeCarCriteria = (changes: Partial<CarCriteria>): void =>
  useSaved.setState(changes);

export function useCarCriteria(): CarCriteria {
  const saved = useSaved();
  return { ...saved, range: upcomingRange(saved.range) };
}

export function countFilters({ minRate, maxRate, ...others }: CarFilters): number {
  return [minRate || maxRate !== undefined, ...Object.values(others)].filter(Boolean).length;
}
