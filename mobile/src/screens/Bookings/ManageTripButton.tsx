import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n';

export const ManageTripButton = ({ tripId }: { tripId: string }): ReactNode => {
  const { navigate } = useNavigation();
  const manage = (): void => navigate('DriverTrip', { tripId });
  return (
    <Button variant="secondary" icon="car" label={t('bookings.trip.manage')} onPress={manage} />
  );
};
