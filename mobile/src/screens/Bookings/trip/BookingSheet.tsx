import type { NewBooking, TripView } from '@intercity/api-client';
import { dateOf } from '@intercity/domain/cairo-time';
import { SEATS } from '@intercity/domain/limits';
import { toPiastres } from '@intercity/domain/money';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { Stepper } from '../../../components/inputs/Stepper';
import { TextField } from '../../../components/inputs/TextField';
import { Divider } from '../../../components/Layout';
import { MenuRow } from '../../../components/MenuRow';
import { PayButton } from '../../../components/PayButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatDateTime, formatPlace, formatRoute } from '../../../i18n/format';
import { problemText } from '../../../i18n/problems';
import { CancellationDeadline } from '../CancellationTerms';
import { FindTripsButton } from '../FindTripsButton';
import type { SeatChoice } from './useSeatChoice';

interface ChoiceProps {
  trip: TripView;
  choice: SeatChoice;
}

interface CheckoutProps extends ChoiceProps {
  onBook(request: NewBooking): Promise<void>;
}

interface BookingSheetProps extends CheckoutProps {
  isOpen: boolean;
  onClose(): void;
}

const StopFields = ({ trip, choice }: ChoiceProps): ReactNode => {
  const { form, ride, seat, seatsLeft } = choice;
  const [isOpen, setOpen] = useState(seatsLeft === 0);
  // Most people keep the stops that they searched for, and need the room to see the total.
  if (!isOpen) {
    return (
      <MenuRow
        icon="git-commit-outline"
        label={formatRoute(ride.fromPlaceId, ride.toPlaceId)}
        detail={t('bookings.sheet.changeStops')}
        onPress={() => setOpen(true)}
      />
    );
  }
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

const NoteField = ({ form }: Pick<SeatChoice, 'form'>): ReactNode => {
  const [isWanted, setWanted] = useState(form.values.note !== '');
  return isWanted ? (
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
      onPress={() => setWanted(true)}
    />
  );
};

const Checkout = ({ trip, choice, onBook }: CheckoutProps): ReactNode => {
  const { form, ride, seat, departAt, seatsLeft, obstacle } = choice;
  const expectedAmount = toPiastres(seat.seatPrice, ride.seats);

  const book = (): Promise<void> =>
    form.submit(({ note }) => onBook({ tripId: trip.id, ...ride, note, expectedAmount }));

  return (
    <>
      <Stepper
        label={t('bookings.sheet.seats')}
        range={{ min: SEATS.min, max: seatsLeft }}
        {...form.bind('seats')}
      />
      <NoteField form={form} />
      <Divider />
      {trip.sharedCost !== null && <Text variant="caption">{t('bookings.split.sharedHint')}</Text>}
      <CancellationDeadline departAt={departAt} />
      <PayButton
        amount={expectedAmount}
        label={t(trip.autoAccept ? 'bookings.sheet.confirm' : 'bookings.sheet.request')}
        disabledReason={obstacle && problemText(obstacle)}
        onPay={book}
      />
    </>
  );
};

export const BookingSheet = ({ trip, choice, onBook, ...sheet }: BookingSheetProps): ReactNode => (
  <Sheet title={formatDateTime(choice.departAt)} {...sheet}>
    {trip.stops.length > 2 && <StopFields trip={trip} choice={choice} />}
    {choice.seatsLeft > 0 ? (
      <Checkout trip={trip} choice={choice} onBook={onBook} />
    ) : (
      <>
        <Callout tone="warning" message={t('bookings.sheet.gone')} />
        <FindTripsButton ride={choice.ride} date={dateOf(choice.departAt)} />
      </>
    )}
  </Sheet>
);
