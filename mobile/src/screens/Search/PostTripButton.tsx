import type { CalendarDate } from '@intercity/domain/calendar';
import { betweenCities, type Route } from '@intercity/domain/trip-search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { useDriverGate } from '../../hooks/useDriverGate';
import { t } from '../../i18n';

interface PostTripButtonProps extends Pick<ButtonProps, 'compact' | 'grow'> {
  /** What riders asked for, which fills in the form. */
  wanted?: Route & { date: CalendarDate };
}

export const PostTripButton = ({ wanted, ...button }: PostTripButtonProps): ReactNode => {
  const { navigate } = useNavigation();
  const asDriver = useDriverGate();
  const post = (): void =>
    navigate('PostTrip', wanted && { ...betweenCities(wanted), date: wanted.date });
  return (
    <Button
      {...button}
      variant="secondary"
      icon="add-circle-outline"
      label={t(wanted ? 'search.postRoute' : 'search.home.postTrip')}
      onPress={() => asDriver(post)}
    />
  );
};
