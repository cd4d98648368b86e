import type { Ticket } from '@intercity/api-client';
import { takesCompanions } from '@intercity/domain/booking-terms';
import type { ReactNode } from 'react';
import { inviteCompanion, withdrawInvitation } from '../../../api/bookings';
import { SERVER_URL } from '../../../api/serverUrl';
import { ActionButton } from '../../../components/ActionButton';
import { ActionRow } from '../../../components/ActionRow';
import { Card } from '../../../components/Card';
import { Row, Stack } from '../../../components/Layout';
import { PersonRow } from '../../../components/PersonRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { shareLink } from '../../../device/shareLink';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { formatFirstName } from '../../../i18n/firstName';
import { formatRoute } from '../../../i18n/format';

function shareInvitation(booking: Ticket, token: string): Promise<void> {
  const { fromPlaceId, toPlaceId, departAt, seatPrice: price } = booking;
  const route = formatRoute(fromPlaceId, toPlaceId);
  return shareLink(
    t('bookings.companions.message', { route, departAt, price }),
    `${SERVER_URL}/app/invitations/${token}`,
  );
}

const InvitationActions = ({ booking, token }: { booking: Ticket; token: string }): ReactNode => {
  const share = useAction(() => shareInvitation(booking, token));
  const withdraw = useAction(() => withdrawInvitation({ token }));
  return (
    <ActionRow
      buttons={[
        {
          label: t('bookings.companions.shareAgain'),
          action: share,
          variant: 'secondary',
          compact: true,
        },
        { label: t('bookings.companions.withdraw'), action: withdraw, variant: 'link' },
      ]}
    />
  );
};

const Invitations = ({ booking }: { booking: Ticket }): ReactNode => {
  const { id, invitations, ownSeats, seatPrice: price } = booking;
  const invite = async (): Promise<void> =>
    shareInvitation(booking, (await inviteCompanion({ id })).token);
  return (
    <>
      <Text variant="caption">{t('bookings.companions.hint', { price })}</Text>
      {invitations.map(({ token }, index) => (
        <Stack key={token} gap="xs">
          <Text variant="label" tone="warning">
            {t('bookings.companions.waiting', { number: index + 1 })}
          </Text>
          <InvitationActions booking={booking} token={token} />
        </Stack>
      ))}
      {invitations.length < ownSeats - 1 && (
        <ActionButton
          variant="secondary"
          icon="person-add"
          label={t('bookings.companions.invite')}
          onPress={invite}
        />
      )}
    </>
  );
};

/** Who has paid for their own seat, and the booker's links for those who have not. */
export const Companions = ({ booking }: { booking: Ticket }): ReactNode => {
  const { role, passenger, companions, ownSeats, trip } = booking;
  const mayInvite = ownSeats > 1 && takesCompanions(booking, trip);
  if (!mayInvite && companions.length === 0) return null;
  return (
    <Card title={t(mayInvite ? 'bookings.companions.title' : 'bookings.companions.together')}>
      {role === 'companion' && (
        <Text tone="muted">
          {t('bookings.companions.bookedBy', { name: formatFirstName(passenger) })}
        </Text>
      )}
      {companions.map((companion) => (
        <Row key={companion.id}>
          <Stack grow>
            <PersonRow person={companion} />
          </Stack>
          {booking.seatCharge > 0 && <Pill tone="success" label={t('bookings.companions.paid')} />}
        </Row>
      ))}
      {mayInvite && <Invitations booking={booking} />}
    </Card>
  );
};
