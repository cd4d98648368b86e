import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { useDriverGate } from '../../../hooks/useDriverGate';
import { t } from '../../../i18n';

export const TripShortcuts = (): ReactNode => {
  const { navigate } = useNavigation();
  const asDriver = useDriverGate();
  return (
    <Row gap="md">
      <Button
        grow
        variant="secondary"
        icon="add-circle-outline"
        label={t('search.home.postTrip')}
        onPress={() => asDriver(() => navigate('PostTrip'))}
      />
      <Button
        grow
        variant="secondary"
        icon="ticket-outline"
        label={t('search.home.myTrips')}
        onPress={() => navigate('MyTrips')}
      />
    </Row>
  );
};
