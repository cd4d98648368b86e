import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import { ListCarButton } from '../ListCarButton';
import { changeCarCriteria, countFilters, useCarCriteria } from './carCriteria';

/** Offers each way in which the search can be widened. */
export const NoCars = (): ReactNode => {
  const { cityPlaceId, range, filters } = useCarCriteria();
  const ways = [
    { helps: countFilters(filters) > 0, label: t('cars.filters.clear'), change: { filters: {} } },
    { helps: range, label: t('cars.none.dropDates'), change: { range: undefined } },
    { helps: cityPlaceId, label: t('cars.none.dropPlace'), change: { cityPlaceId: undefined } },
  ].filter(({ helps }) => helps);

  return (
    <EmptyState
      title={t('cars.none.title')}
      message={t(ways.length > 0 ? 'cars.none.widen' : 'cars.none.beFirst')}
    >
      {ways.map(({ label, change }) => (
        <Button
          key={label}
          compact
          variant="secondary"
          label={label}
          onPress={() => changeCarCriteria(change)}
        />
      ))}
      {ways.length === 0 && <ListCarButton />}
    </EmptyState>
  );
};
