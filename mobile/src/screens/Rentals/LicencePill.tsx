import type { RentalView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';
import { licenceText } from '../../i18n/rentalLines';

export const LicencePill = ({ rental }: { rental: RentalView }): ReactNode => (
  <Pill
    icon="id-card-outline"
    tone={rental.renter.licenceVerified || rental.licenceSeen ? 'success' : 'neutral'}
    label={licenceText(rental)}
  />
);
