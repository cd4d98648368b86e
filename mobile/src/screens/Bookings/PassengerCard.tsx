import type { Ticket } from '@intercity/api-client';
import { afterFee, piastres } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { PersonLink } from '../../components/PersonLink';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatDateTime, formatMoney, formatRoute, isolated } from '../../i18n/format';
import { ChatButton } from '../Chat/ChatButton';
import { ReportButton } from '../Operations/ReportButton';
import { RatePrompt } from '../Ratings/RatePrompt';
import { BookingPills } from './BookingPills';
import { RequestAnswer } from './RequestAnswer';

/** A booking as its driver sees it, with whatever they can do about it. */
export const PassengerCard = ({ booking }: { booking: Ticket }): ReactNode => {
  const { id, status, passenger, companions, note } = booking;
  const earning = afterFee(piastres(booking.seatCharge * booking.seats));
  return (
    <Stack>
      {status === 'completed' && <RatePrompt deal={{ bookingId: id }} person={passenger} />}
      <Card tone={status === 'pending' ? 'warning' : undefined}>
        <PersonLink person={passenger} />
        <Stack gap="none">
          <Text variant="strong">{formatRoute(booking.fromPlaceId, booking.toPlaceId)}</Text>
          <Text variant="caption">{formatDateTime(booking.departAt)}</Text>
        </Stack>
        <Row wrap>
          <BookingPills booking={booking} />
        </Row>
        {note !== '' && <Callout tone="neutral" icon="chatbox" message={isolated(note)} />}
        {companions.length > 0 && (
          <Text variant="caption">{t('bookings.request.travelsWith')}</Text>
        )}
        {companions.map((companion) => (
          <PersonLink key={companion.id} person={companion} />
        ))}
        {earning > 0 && (
          <Fact
            tone="accent"
            label={t(booking.ending ? 'bookings.request.earned' : 'bookings.request.willEarn')}
            value={formatMoney(earning)}
          />
        )}
        {status === 'pending' && <RequestAnswer booking={booking} />}
        {booking.acceptedAt && (
          <Stack gap="none">
            <ChatButton compact kind="booking" id={id} />
            <ReportButton kind="booking" id={id} />
          </Stack>
        )}
      </Card>
    </Stack>
  );
};
