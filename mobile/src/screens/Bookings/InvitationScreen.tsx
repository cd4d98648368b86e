import { type ApiError, type InvitationOffer, isRefusal } from '@intercity/api-client';
import { toPiastres } from '@intercity/domain/money';
import { type ReactNode, useEffect } from 'react';
import { useMe } from '../../api/account';
import { acceptInvitation, useInvitation } from '../../api/bookings';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { PayButton } from '../../components/PayButton';
import { PersonRow } from '../../components/PersonRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatFirstName } from '../../i18n/firstName';
import { formatDateTime } from '../../i18n/format';
import { errorText } from '../../i18n/problems';
import type { ScreenProps } from '../../navigation/screenTable';
import { CancellationTerms } from './CancellationTerms';
import { DriverCard } from './DriverCard';
import { RouteCard } from './RouteCard';
import { VerifyButton } from './VerifyButton';

const Offer = ({ offer }: { offer: InvitationOffer }): ReactNode => {
  const { booker, trip, status } = offer;
  const name = formatFirstName(booker);
  return (
    <>
      <Card tone="accent">
        <PersonRow person={booker} />
        <Text>{t('bookings.invitation.from', { name })}</Text>
      </Card>
      {status === 'pending' && (
        <Callout tone="warning" message={t('bookings.invitation.pending')} />
      )}
      {trip.sharedCost !== null && (
        <Callout tone="success" message={t('bookings.split.sharedHint')} />
      )}
      <RouteCard stops={trip.stops} part={offer} />
      <DriverCard trip={trip} />
      <CancellationTerms departAt={offer.departAt}>
        <Text>{t('bookings.invitation.onlyBooker', { name })}</Text>
      </CancellationTerms>
    </>
  );
};

const Unusable = ({ refusal }: { refusal: ApiError }): ReactNode => {
  const { code } = refusal.body;
  const isUnverified = useMe().verification !== 'verified';
  const isForVerified = code === 'TRIP_FOR_VERIFIED_ONLY' || code === 'TRIP_FOR_WOMEN_ONLY';
  return (
    <Screen title={t('bookings.invitation.plainTitle')}>
      <EmptyState
        title={t('bookings.invitation.unusable')}
        message={code === 'NOT_FOUND' ? t('bookings.invitation.withdrawn') : errorText(refusal)}
      >
        {isForVerified && isUnverified && <VerifyButton />}
      </EmptyState>
    </Screen>
  );
};

export const InvitationScreen = ({ route, navigation }: ScreenProps<'Invitation'>): ReactNode => {
  const { token } = route.params;
  const query = useInvitation({ token });
  const { data: offer, error } = query;

  // Once paid, and whenever the link is opened again, it leads to the ticket.
  const bookingId = offer?.isAboard ? offer.bookingId : undefined;
  useEffect(() => {
    if (bookingId) navigation.replace('Booking', { bookingId });
  }, [bookingId, navigation]);

  if (isRefusal(error)) return <Unusable refusal={error} />;
  return (
    <Screen
      title={t('bookings.invitation.title')}
      subtitle={offer && formatDateTime(offer.departAt)}
      footer={
        offer && (
          <PayButton
            amount={toPiastres(offer.seatPrice)}
            label={t('bookings.invitation.accept')}
            onPay={() => acceptInvitation({ token })}
          />
        )
      }
    >
      <Loaded query={query}>{(loaded) => !loaded.isAboard && <Offer offer={loaded} />}</Loaded>
    </Screen>
  );
};
