import type { TripView } from '@intercity/api-client';
import { dateOf } from '@intercity/domain/cairo-time';
import { SEATS } from '@intercity/domain/limits';
import { toPiastres } from '@intercity/domain/money';
import { type ReactNode, useState } from 'react';
import { bookSeats } from '../../../api/bookings';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { Stepper } from '../../../components/inputs/Stepper';
import { TextField } from '../../../components/inputs/TextField';
import { Divider } from '../../../components/Layout';
import { PayButton } from '../../../components/PayButton';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import { formatDateTime, formatPlace } from '../../../i18n/format';
import { problemText } from '../../../i18n/problems';
import { CancellationDeadline } from '../CancellationTerms';
import { FindTripsButton } from '../FindTripsButton';
import { SharedPrices } from '../SharedPrices';
import type { SeatChoice } from './useSeatChoice';

interface ChoiceProps {
  trip: TripView;
  choice: SeatChoice;
}

interface BookingSheetProps extends ChoiceProps {
  isOpen: boolean;
  onClose(): void;
  onBooked(bookingId: string): void;
}

const StopFields = ({ trip, choice: { form, ride, seat } }: ChoiceProps): ReactNode => {
  const placeIds = trip.stops.map(({ placeId }) => placeId);
  return (
    <>
      <ChoiceField
        {...form.bind('fromPlaceId')}
        label={t('bookings.sheet.from')}
        options={placeIds.slice(0, -1)}
        labelOf={formatPlace}
        value={ride.fromPlaceId}
      />
      <ChoiceField
        {...form.bind('toPlaceId')}
        label={t('bookings.sheet.to')}
        options={placeIds.slice(seat.fromIndex + 1)}
        labelOf={formatPlace}
        value={ride.toPlaceId}
      />
    </>
  );
};

export const BookingSheet = ({
  trip,
  choice,
  onBooked,
  ...sheet
}: BookingSheetProps): ReactNode => {
  const { form, ride, seat, departAt, seatsLeft, obstacle } = choice;
  const [hasNote, setHasNote] = useState(false);
  const expectedAmount = toPiastres(seat.seatPrice, ride.seats);

  const book = (): Promise<void> =>
    form.submit(async ({ note }) => {
      const { id } = await bookSeats({ body: { tripId: trip.id, ...ride, note, expectedAmount } });
      onBooked(id);
    });

  return (
    <Sheet title={formatDateTime(departAt)} {...sheet}>
      {trip.stops.length > 2 && <StopFields trip={trip} choice={choice} />}
      <Stepper
        label={t('bookings.sheet.seats')}
        range={{ min: SEATS.min, max: seatsLeft }}
        {...form.bind('seats')}
      />
      {hasNote ? (
        <TextField
          multiline
          label={t('bookings.sheet.note')}
          placeholder={t('bookings.sheet.notePlaceholder')}
          {...form.bind('note')}
        />
      ) : (
        <Button
          variant="link"
          icon="create-outline"
          label={t('bookings.sheet.addNote')}
          onPress={() => setHasNote(true)}
        />
      )}
      <Divider />
      {trip.sharedCost !== null && <SharedPrices trip={trip} seat={seat} joining={ride.seats} />}
      <CancellationDeadline departAt={departAt} />
      <PayButton
        amount={expectedAmount}
        label={t(trip.autoAccept ? 'bookings.sheet.confirm' : 'bookings.sheet.request')}
        disabledReason={obstacle && problemText(obstacle)}
        onPay={book}
      />
      {seatsLeft === 0 && (
        <FindTripsButton variant="secondary" ride={ride} date={dateOf(departAt)} />
      )}
    </Sheet>
  );
};
