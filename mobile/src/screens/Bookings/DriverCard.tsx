import type { TripView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DriverAndCar } from '../../components/trips/DriverAndCar';
import { TripRules } from '../../components/trips/TripRules';

/** Who drives, in what, and under which rules. */
export const DriverCard = ({ trip }: { trip: TripView }): ReactNode => (
  <Card>
    <DriverAndCar trip={trip} />
    <TripRules trip={trip} />
  </Card>
);
