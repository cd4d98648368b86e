import type { CarDetails } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { removeCar, updateCar } from '../../../api/cars';
import { ActionButton } from '../../../components/ActionButton';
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

export const RemoveButton = ({ car }: { car: CarDetails }): ReactNode => (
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
    onPress={() => removeCar({ id: car.id }).then(() => showToast(t('cars.manage.removed')))}
  />
);
