import type { TripView } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { TripRulePills } from '../../components/trips/TripRulePills';
import { isolated } from '../../i18n/format';
import { PersonLink } from '../Ratings/PersonLink';
import { VehicleSummary } from '../Trips/VehicleSummary';

/** Who drives, in what, and under which rules. */
export const DriverCard = ({
  trip,
  children,
}: PropsWithChildren<{ trip: TripView }>): ReactNode => (
  <Card>
    <PersonLink person={trip.driver} />
    <VehicleSummary car={trip.car} />
    <TripRulePills trip={trip} />
    {trip.notes !== '' && <Callout tone="neutral" icon="chatbox" message={isolated(trip.notes)} />}
    {children}
  </Card>
);
