import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { t } from '../../i18n';

export const AddVehicleButton = ({ variant }: Pick<ButtonProps, 'variant'>): ReactNode => {
  const { navigate } = useNavigation();
  return (
    <Button
      variant={variant}
      icon="add"
      label={t('trips.vehicles.add')}
      onPress={() => navigate('Vehicle')}
    />
  );
};
