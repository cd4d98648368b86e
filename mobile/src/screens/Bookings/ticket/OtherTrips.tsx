import type { Ticket } from '@intercity/api-client';
import type { BookingEnding } from '@intercity/domain/bookings';
import type { CalendarDate } from '@intercity/domain/calendar';
import type { ReactNode } from 'react';
import { itemsOf } from '../../../api/queries';
import { useTripSearch } from '../../../api/search';
import { Heading } from '../../../components/Heading';
import { t } from '../../../i18n';
import { TripCard } from '../../Search/results/TripCard';
import { dayStillWanted } from '../dayStillWanted';

const SHOWN = 3;
const NOT_BY_CHOICE: (BookingEnding | null)[] = ['declined', 'lapsed', 'no_room', 'trip_cancelled'];

const SameDayTrips = ({ booking, date }: { booking: Ticket; date: CalendarDate }): ReactNode => {
  const { fromPlaceId: originPlaceId, toPlaceId: destPlaceId, seats } = booking;
  const search = { originPlaceId, destPlaceId, date, seats };
  const found = useTripSearch({ query: { ...search, limit: SHOWN + 1 } });
  const trips = itemsOf(found.data).filter(({ id }) => id !== booking.tripId);
  // With none to show, the screen's main action leads to other days, towns and an alert.
  if (trips.length === 0) return null;
  return (
    <>
      <Heading>{t('bookings.others.title')}</Heading>
      {trips.slice(0, SHOWN).map((trip) => (
        <TripCard key={trip.id} trip={trip} search={search} />
      ))}
      <Heading>{t('bookings.others.earlier')}</Heading>
    </>
  );
};

/** For a rider who lost a seat and still has to travel. */
export const OtherTrips = ({ booking }: { booking: Ticket }): ReactNode => {
  const date = dayStillWanted(booking);
  if (!date || !NOT_BY_CHOICE.includes(booking.ending)) return null;
  return <SameDayTrips booking={booking} date={date} />;
};
