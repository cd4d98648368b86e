import type { ReactNode } from 'react';
import { useCarSearch } from '../../api/cars';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { RentalShortcuts } from '../Rentals/RentalShortcuts';
import { CarCard } from './CarCard';
import { useCarCriteria } from './search/carCriteria';
import { CarSearchBar } from './search/CarSearchBar';
import { NoCars } from './search/NoCars';

export const CarSearchScreen = (): ReactNode => {
  const { cityPlaceId, range, sort, filters } = useCarCriteria();
  const cars = useCarSearch({
    query: { cityPlaceId, withNearby: true, sort, ...range, ...filters },
  });

  return (
    <Screen scrolls={false}>
      <PagedList
        query={cars}
        header={
          <>
            <RentalShortcuts />
            <CarSearchBar />
          </>
        }
        renderItem={(car, previous) => {
          const card = <CarCard car={car} range={range} />;
          if (!cityPlaceId || !car.distanceKm || previous?.distanceKm) return card;
          return (
            <Section
              title={t('cars.search.nearby')}
              hint={previous ? undefined : t('cars.search.noneIn', { place: cityPlaceId })}
            >
              {card}
            </Section>
          );
        }}
        empty={<NoCars />}
      />
    </Screen>
  );
};
