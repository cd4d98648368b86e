import type { TripView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { isolated } from '../../i18n/format';
import { Fact } from '../Fact';
import { PersonLink } from '../PersonLink';
import { VehicleSummary } from './VehicleSummary';

/** The driver and the car, with its plate once the reader may see that. */
export const DriverAndCar = ({ trip: { driver, car } }: { trip: TripView }): ReactNode => (
  <>
    <PersonLink person={driver} />
    <VehicleSummary car={{ ...car, plate: null }} />
    {car.plate !== null && (
      <Fact isTotal label={t('bookings.ticket.plate')} value={isolated(car.plate)} />
    )}
  </>
);
