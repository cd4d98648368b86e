import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useDriverGate } from '../../hooks/useDriverGate';
import { t } from '../../i18n';
import { useHasCarDraft } from './listing/carDraft';

export const ListCarButton = (): ReactNode => {
  const navigation = useNavigation();
  const asDriver = useDriverGate();
  const hasDraft = useHasCarDraft();
  return (
    <Button
      icon={hasDraft ? 'create-outline' : 'add'}
      label={t(hasDraft ? 'cars.listing.resume' : 'cars.listing.title')}
      onPress={() => asDriver(() => navigation.navigate('ListCar'))}
    />
  );
};
