import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { t } from '../../i18n';

type LiveTripButtonProps = { tripId: string } & Pick<ButtonProps, 'variant' | 'compact' | 'grow'>;

export const LiveTripButton = ({ tripId, ...look }: LiveTripButtonProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      icon="navigate"
      label={t('tracking.title')}
      onPress={() => navigation.navigate('LiveTrip', { tripId })}
    />
  );
};
