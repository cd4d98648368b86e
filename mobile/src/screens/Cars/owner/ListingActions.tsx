import type { CarDetails } from '@intercity/api-client';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { removeCar, updateCar } from '../../../api/cars';
import { ActionButton } from '../../../components/ActionButton';
import { Card } from '../../../components/Card';
import { MenuRow } from '../../../components/MenuRow';
import { showToast } from '../../../components/Toasts';
import { t } from '../../../i18n';

export const PauseButton = ({ car }: { car: CarDetails }): ReactNode => (
  <ActionButton
    compact
    variant="secondary"
    icon={car.active ? 'pause' : 'eye'}
    label={t(car.active ? 'cars.manage.pause' : 'cars.manage.resume')}
    onPress={async () => {
      const { active } = await updateCar({ id: car.id, body: { active: !car.active } });
      showToast(t(active ? 'cars.manage.resumed' : 'cars.manage.pausedNote'));
    }}
  />
);

interface ListingActionsProps {
  car: CarDetails;
  onRemoved(): void;
}

export const ListingActions = ({ car, onRemoved }: ListingActionsProps): ReactNode => {
  const navigation = useNavigation();
  const remove = async (): Promise<void> => {
    await removeCar({ id: car.id });
    showToast(t('cars.manage.removed'));
    onRemoved();
  };

  return (
    <>
      <Card>
        <MenuRow
          icon="create-outline"
          label={t('cars.manage.edit')}
          onPress={() => navigation.navigate('EditCar', { carId: car.id })}
        />
        <MenuRow
          icon="eye-outline"
          label={t('cars.manage.preview')}
          onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
        />
      </Card>
      <PauseButton car={car} />
      <ActionButton
        compact
        variant="danger"
        icon="trash-outline"
        label={t('cars.manage.remove')}
        asks={{
          title: t('cars.manage.removeTitle'),
          message: t('cars.manage.removeMessage'),
          confirmLabel: t('common.remove'),
          isDestructive: true,
        }}
        onPress={remove}
      />
    </>
  );
};
