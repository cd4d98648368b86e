import type { Refusal } from '@intercity/domain/refusal';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { t } from '../../../i18n';
import { problemText } from '../../../i18n/problems';

/** Stands in place of the Book button, and says why it is not there. */
export const ObstacleNotice = ({ obstacle }: { obstacle: Refusal }): ReactNode => {
  const navigation = useNavigation();
  switch (obstacle.code) {
    case 'OWN_CAR':
      return <Callout icon="eye" message={t('cars.detail.yours')} />;
    case 'CAR_FOR_VERIFIED_ONLY':
      return (
        <Callout icon="shield-checkmark" message={problemText(obstacle)}>
          <Button
            compact
            label={t('bookings.trip.verify')}
            onPress={() => navigation.navigate('Verification')}
          />
        </Callout>
      );
    case 'RENTAL_TOO_SHORT':
      // The first tap of any longer range meets this, so it is not shown as a mistake.
      return <Callout message={problemText(obstacle)} />;
    default:
      return <ErrorCallout error={obstacle} />;
  }
};
