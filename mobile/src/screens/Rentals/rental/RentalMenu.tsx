import { mayDo } from '@intercity/domain/rental-actions';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { t } from '../../../i18n';
import type { SituationProps } from '../situation';
import { ExtensionSheet } from './ExtensionSheet';

export const RentalMenu = ({ situation }: SituationProps): ReactNode => {
  const { rental, role } = situation;
  const navigation = useNavigation();
  const [isExtending, setExtending] = useState(false);
  return (
    <Card>
      {mayDo('extend', situation) && (
        <MenuRow
          icon="calendar"
          label={t('rentals.extension.ask')}
          detail={t('rentals.extension.rate', { rate: rental.terms.dailyRate })}
          onPress={() => setExtending(true)}
        />
      )}
      {(rental.handover ?? rental.return) && (
        <MenuRow
          icon="images"
          label={t('rentals.condition.title')}
          detail={t('rentals.condition.detail')}
          onPress={() => navigation.navigate('RentalCondition', { rentalId: rental.id })}
        />
      )}
      <MenuRow
        icon="car-sport"
        label={t(
          role === 'renter' && rental.status === 'returned'
            ? 'rentals.rentAgain'
            : 'rentals.viewCar',
        )}
        onPress={() => navigation.navigate('CarDetail', { carId: rental.carId })}
      />
      {isExtending && <ExtensionSheet situation={situation} onClose={() => setExtending(false)} />}
    </Card>
  );
};
