import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { t } from '../../../i18n';

export const PostAgainButton = ({
  tripId,
  ...look
}: Pick<ButtonProps, 'compact' | 'grow'> & { tripId: string }): ReactNode => {
  const navigation = useNavigation();
  return (
    <Button
      {...look}
      variant="secondary"
      icon="copy-outline"
      label={t('trips.manage.postAgain')}
      onPress={() => navigation.navigate('PostTrip', { likeTripId: tripId })}
    />
  );
};
