import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { t } from '../../../i18n';
import { PostTripButton } from '../PostTripButton';

export const TripShortcuts = (): ReactNode => {
  const { navigate } = useNavigation();
  return (
    <Row gap="md">
      <PostTripButton grow />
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
