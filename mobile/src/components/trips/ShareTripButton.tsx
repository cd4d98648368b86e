import type { TripView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { SERVER_URL } from '../../api/serverUrl';
import { shareLink } from '../../device/shareLink';
import { t } from '../../i18n';
import { formatRoute } from '../../i18n/format';
import { IconButton } from '../IconButton';

/** Sends a link to a trip that still has seats, to friends who may want one. */
export const ShareTripButton = ({ trip }: { trip: TripView }): ReactNode => {
  const { id, status, originPlaceId, destPlaceId, departAt, pricePerSeat: price } = trip;
  const route = formatRoute(originPlaceId, destPlaceId);
  const share = (): Promise<void> =>
    shareLink(
      t('trips.share.message', { route, departAt, price }),
      `${SERVER_URL}/app/trips/${id}`,
    );
  return (
    status === 'open' && (
      <IconButton icon="share-social-outline" label={t('trips.share.label')} onPress={share} />
    )
  );
};
