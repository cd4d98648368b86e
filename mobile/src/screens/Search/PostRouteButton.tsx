import type { CalendarDate } from '@intercity/domain/calendar';
import { betweenCities, type Route } from '@intercity/domain/trip-search';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { useDriverGate } from '../../hooks/useDriverGate';
import { t } from '../../i18n';

interface PostRouteButtonProps {
  route: Route;
  date: CalendarDate;
  compact?: boolean;
}

export const PostRouteButton = ({ route, date, compact }: PostRouteButtonProps): ReactNode => {
  const { navigate } = useNavigation();
  const asDriver = useDriverGate();
  return (
    <Button
      variant="secondary"
      icon="add-circle-outline"
      compact={compact}
      label={t('search.postRoute')}
      onPress={() => asDriver(() => navigate('PostTrip', { ...betweenCities(route), date }))}
    />
  );
};
