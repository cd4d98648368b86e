import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { t } from '../../i18n';

export const VerifyButton = (): ReactNode => {
  const navigation = useNavigation();
  return (
    <Button
      icon="shield-checkmark"
      label={t('bookings.trip.verify')}
      onPress={() => navigation.navigate('Verification')}
    />
  );
};
