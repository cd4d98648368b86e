import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useCarSearch } from '../../api/cars';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { CarCard } from './CarCard';
import { useCarCriteria } from './search/carCriteria';
import { CarSearchBar } from './search/CarSearchBar';
import { NoCars } from './search/NoCars';

const SHORTCUTS = [
  { screen: 'MyRentals', icon: 'key-outline', label: 'rentals.mine.title' },
  { screen: 'MyCars', icon: 'car-sport-outline', label: 'cars.mine.title' },
] as const;

export const CarSearchScreen = (): ReactNode => {
  const navigation = useNavigation();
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
            <Row>
              {SHORTCUTS.map(({ screen, icon, label }) => (
                <Button
                  key={screen}
                  compact
                  grow
                  variant="secondary"
                  icon={icon}
                  label={t(label)}
                  onPress={() => navigation.navigate(screen)}
                />
              ))}
            </Row>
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
