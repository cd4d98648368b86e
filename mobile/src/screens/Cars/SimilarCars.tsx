import type { DateRange } from '@intercity/domain/calendar';
import type { ReactNode } from 'react';
import { useSimilarCars } from '../../api/cars';
import { LoadedPart } from '../../components/LoadedPart';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatDateRange } from '../../i18n/format';
import { upcomingRange } from './calendar/upcomingRange';
import { CarCard } from './CarCard';

interface SimilarCarsProps {
  carId: string;
  range: DateRange;
}

const FreeCars = ({ carId, range }: SimilarCarsProps): ReactNode => (
  <Section title={t('cars.similar.title')} hint={formatDateRange(range)}>
    <LoadedPart
      query={useSimilarCars({ id: carId, query: range })}
      whenOffline={t('common.offline.message')}
    >
      {({ items }) =>
        items.length === 0 ? (
          <Text tone="muted">{t('cars.similar.none')}</Text>
        ) : (
          items.map((car) => <CarCard key={car.id} car={car} range={range} />)
        )
      }
    </LoadedPart>
  </Section>
);

/** For a renter who cannot have this car. It shows nothing once the first day has passed. */
export const SimilarCars = ({ carId, range }: SimilarCarsProps): ReactNode => {
  const upcoming = upcomingRange(range);
  return upcoming && <FreeCars carId={carId} range={upcoming} />;
};
