import type { Account, CarDetails } from '@intercity/api-client';
import { type DateRange, rangesOverlap } from '@intercity/domain/calendar';
import { assertDaysFree } from '@intercity/domain/car-calendar';
import { Refusal, refusalOf } from '@intercity/domain/refusal';
import { assertMayRent, assertRentalPeriod, quoteRental } from '@intercity/domain/rental-terms';
import { type ReactNode, useRef, useState } from 'react';
import { useMe } from '../../api/account';
import { useCar } from '../../api/cars';
import { useCurrentRentals } from '../../api/rentals';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Fact';
import { Loaded } from '../../components/Loaded';
import { PersonLink } from '../../components/PersonLink';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { formatDateRange } from '../../i18n/format';
import { priceLines } from '../../i18n/rentalLines';
import type { ScreenProps } from '../../navigation/screenTable';
import { CarReviews } from '../Ratings/Reviews';
import { RentalBookingSheet } from '../Rentals/RentalBookingSheet';
import { upcomingRange } from './calendar/upcomingRange';
import { CarHeadline } from './CarHeadline';
import { AboutCar } from './detail/AboutCar';
import { BookingBar } from './detail/BookingBar';
import { CarTerms } from './detail/CarTerms';
import { Gallery } from './detail/Gallery';
import { ObstacleNotice } from './detail/ObstacleNotice';
import { RentalDays, type RentalDaysHandle } from './detail/RentalDays';
import { SimilarCars } from './SimilarCars';

/** What the server would answer, known before the tap. */
function obstacleTo(car: CarDetails, me: Account, range?: DateRange): Refusal | undefined {
  return refusalOf(() => {
    assertMayRent(car, me);
    if (!range) return;
    assertDaysFree(range, car.calendar);
    assertRentalPeriod(car, range, new Date());
  });
}

export const CarDetailScreen = ({ route, navigation }: ScreenProps<'CarDetail'>): ReactNode => {
  const { carId } = route.params;
  const range = upcomingRange(route.params);
  const me = useMe();
  const query = useCar({ id: carId });
  const days = useRef<RentalDaysHandle>(null);
  const [isBooking, setBooking] = useState(false);

  const obstacle = query.data && obstacleTo(query.data, me, range);
  const booked = useCurrentRentals('renter').find(
    (rental) => rental.carId === carId && !rental.endedAt && range && rangesOverlap(rental, range),
  );
  const isUnavailable =
    !booked && (obstacle?.code === 'CAR_DATES_OVERLAP' || obstacle?.code === 'CAR_NOT_LISTED');
  const chooseRange = (chosen?: DateRange): void =>
    navigation.setParams({ startDate: chosen?.startDate, endDate: chosen?.endDate });

  const footerFor = (car: CarDetails): ReactNode => {
    if (booked) {
      return (
        <Button
          icon="key"
          label={t('rentals.alreadyYours', { days: formatDateRange(booked) })}
          onPress={() => navigation.navigate('Rental', { rentalId: booked.id })}
        />
      );
    }
    if (obstacle) return <ObstacleNotice obstacle={obstacle} />;
    return (
      <BookingBar
        car={car}
        range={range}
        onChooseDates={() => days.current?.scrollIntoView()}
        onBook={() => setBooking(true)}
      />
    );
  };

  return (
    <Screen
      title={t('cars.detail.title')}
      onRefresh={query.refetch}
      footer={query.data && footerFor(query.data)}
    >
      <Loaded query={query}>
        {(car) => (
          <>
            <Gallery photoUrls={car.photoUrls} />
            <CarHeadline car={car} />
            <Card>
              <PersonLink person={car.owner} />
            </Card>
            <AboutCar car={car} />
            {car.active && <RentalDays ref={days} car={car} range={range} onChange={chooseRange} />}
            {range && !obstacle && (
              <Card tone="accent">
                <Facts lines={priceLines({ ...quoteRental(car, range), terms: car })} />
              </Card>
            )}
            <CarTerms car={car} />
            <CarReviews carId={carId} />
            {range && isUnavailable && <SimilarCars carId={carId} range={range} />}
            {range && (
              <RentalBookingSheet
                car={car}
                range={range}
                isOpen={isBooking}
                onClose={() => setBooking(false)}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};
