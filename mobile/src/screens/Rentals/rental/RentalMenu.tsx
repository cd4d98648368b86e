import { mayDo } from '@intercity/domain/rental-actions';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { t } from '../../../i18n';
import type { SituationProps } from '../situation';
import { ExtensionSheet } from './ExtensionSheet';

const ExtendRow = ({ situation }: SituationProps): ReactNode => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon="calendar"
        label={t('rentals.extension.ask')}
        detail={t('rentals.extension.rate', { rate: situation.rental.terms.dailyRate })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExtensionSheet situation={situation} onClose={() => setOpen(false)} />}
    </>
  );
};

export const RentalMenu = ({ situation }: SituationProps): ReactNode => {
  const { rental, role } = situation;
  const navigation = useNavigation();
  return (
    <Card>
      {mayDo('extend', situation) && <ExtendRow situation={situation} />}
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
    </Card>
  );
};
