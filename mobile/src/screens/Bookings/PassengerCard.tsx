import type { Ticket } from '@intercity/api-client';
import { afterFee, piastres } from '@intercity/domain/money';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { PersonLink } from '../../components/PersonLink';
import { ReceiptTotal } from '../../components/ReceiptTotal';
import { Text } from '../../components/Text';
import { Note } from '../../components/trips/Note';
import { t } from '../../i18n';
import { formatDateTime, formatMoney, formatRoute } from '../../i18n/format';
import { ChatButton } from '../Chat/ChatButton';
import { ReportButton } from '../Operations/ReportButton';
import { RatePrompt } from '../Ratings/RatePrompt';
import { BookingPills } from './BookingPills';

/** A booking as its driver sees it. */
export const PassengerCard = ({
  booking,
  children,
}: PropsWithChildren<{ booking: Ticket }>): ReactNode => {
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
        <Note text={note} />
        {companions.length > 0 && (
          <Text variant="caption">{t('bookings.request.travelsWith')}</Text>
        )}
        {companions.map((companion) => (
          <PersonLink key={companion.id} person={companion} />
        ))}
        {earning > 0 &&
          (booking.ending ? (
            <ReceiptTotal dealIds={[id]} label={t('bookings.request.earned')} amount={earning} />
          ) : (
            <Fact
              tone="accent"
              label={t('bookings.request.willEarn')}
              value={formatMoney(earning)}
            />
          ))}
        {children}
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
