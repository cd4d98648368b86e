import type { TripView } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { PersonLink } from '../../components/PersonLink';
import { TripRulePills } from '../../components/trips/TripRulePills';
import { VehicleSummary } from '../../components/trips/VehicleSummary';
import { isolated } from '../../i18n/format';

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
