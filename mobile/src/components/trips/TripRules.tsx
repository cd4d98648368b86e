import type { TripRules as Rules } from '@intercity/domain/trip';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Row } from '../Layout';
import { Pill } from '../Pill';
import { Note } from './Note';

/** The driver's conditions and notes. */
export const TripRules = ({
  trip,
}: {
  trip: Rules & { autoAccept: boolean; notes: string };
}): ReactNode => (
  <>
    <Row wrap>
      {trip.womenOnly && <Pill tone="accent" icon="woman" label={t('trips.rules.womenOnly')} />}
      {trip.verifiedOnly && (
        <Pill tone="accent" icon="shield-checkmark" label={t('trips.rules.verifiedOnly')} />
      )}
      {trip.autoAccept && <Pill tone="accent" icon="flash" label={t('trips.rules.autoAccept')} />}
      <Pill icon="briefcase" label={t(`trips.rules.luggageSizes.${trip.luggage}`)} />
      <Pill
        icon={trip.smoking ? 'flame' : 'logo-no-smoking'}
        label={t(trip.smoking ? 'trips.rules.smoking' : 'trips.rules.noSmoking')}
      />
      <Pill icon="paw" label={t(trip.pets ? 'trips.rules.pets' : 'trips.rules.noPets')} />
      {trip.airConditioning && <Pill icon="snow" label={t('trips.rules.airConditioning')} />}
      {trip.twoInBack && <Pill icon="people" label={t('trips.rules.twoInBack')} />}
    </Row>
    <Note text={trip.notes} />
  </>
);
