import type { TripCar } from '@intercity/api-client';
import { isolated } from '../../i18n/format';

export const formatCar = ({ make, model, year, color }: TripCar): string =>
  `${isolated(`${make} ${model} ${year}`)} · ${isolated(color)}`;
