import type { RentalView } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useCurrentRentals } from '../../api/rentals';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { MenuRow } from '../../components/MenuRow';
import { t } from '../../i18n';
import { formatDateRange, isolated } from '../../i18n/format';
import { phaseOf, useSituation } from './situation';

const CurrentRental = ({ rental }: { rental: RentalView }): ReactNode => {
  const { navigate } = useNavigation();
  const situation = useSituation(rental);
  const { name, tone } = phaseOf(situation);
  const isOwner = situation.role === 'owner';
  return (
    <Card tone={tone}>
      <MenuRow
        icon={isOwner ? 'car-sport' : 'key'}
        tone={tone}
        label={t(
          isOwner && name === 'requested' ? 'rentals.newRequest' : `rentals.phases.${name}.title`,
        )}
        detail={`${formatDateRange(rental)} · ${isolated(rental.car.model)}`}
        onPress={() => navigate('Rental', { rentalId: rental.id })}
      />
    </Card>
  );
};

/** The ways to a person's own rentals and cars, with the most pressing rental on each side. */
export const RentalShortcuts = (): ReactNode => {
  const { navigate } = useNavigation();
  const [asOwner] = useCurrentRentals('owner', useMe().driverVerified);
  const [asRenter] = useCurrentRentals('renter');
  return (
    <>
      {asOwner && <CurrentRental rental={asOwner} />}
      {asRenter && <CurrentRental rental={asRenter} />}
      <Row>
        <Button
          compact
          grow
          variant="secondary"
          icon="key-outline"
          label={t('rentals.mine.title')}
          onPress={() => navigate('MyRentals', { role: asOwner && !asRenter ? 'owner' : 'renter' })}
        />
        <Button
          compact
          grow
          variant="secondary"
          icon="car-sport-outline"
          label={t('cars.mine.title')}
          onPress={() => navigate('MyCars')}
        />
      </Row>
    </>
  );
};
