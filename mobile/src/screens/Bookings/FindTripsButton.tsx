import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { t } from '../../i18n';

interface FindTripsButtonProps extends Partial<Pick<ButtonProps, 'label' | 'icon' | 'variant'>> {
  ride: { fromPlaceId: string; toPlaceId: string; seats: number };
  /** Without it, the results open on the first day that has trips. */
  date?: string;
}

export const FindTripsButton = ({ ride, date, ...look }: FindTripsButtonProps): ReactNode => {
  const navigation = useNavigation();
  const open = (): void =>
    navigation.navigate('TripResults', {
      originPlaceId: ride.fromPlaceId,
      destPlaceId: ride.toPlaceId,
      seats: String(ride.seats),
      date,
    });
  return <Button icon="search" label={t('bookings.others.find')} {...look} onPress={open} />;
};
