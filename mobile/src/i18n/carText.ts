import type { CarDetails } from '@intercity/api-client';
import { t } from '.';
import { formatPlace, isolated } from './format';

export const carName = ({ model, year }: Pick<CarDetails, 'model' | 'year'>): string =>
  isolated(`${model} ${year}`);

export function carBasics(car: Pick<CarDetails, 'cityPlaceId' | 'transmission' | 'seats'>): string {
  return [
    formatPlace(car.cityPlaceId),
    t(`cars.transmission.${car.transmission}`),
    t('common.units.seats', { count: car.seats }),
  ].join(' · ');
}
