import type { CarEarnings as Earnings } from '@intercity/api-client';
import { PAGE_SIZE } from '@intercity/domain/limits';
import { totalOf } from '@intercity/domain/money';
import type { ReactNode } from 'react';
import { useCarEarnings } from '../../api/rentals';
import { Fact } from '../../components/Fact';
import { Stack } from '../../components/Layout';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/format';

/** One read serves every car on screen. */
export function useEarningsByCar(): Earnings[] {
  return useCarEarnings({ query: { limit: PAGE_SIZE.max } }).data?.items ?? [];
}

/** Without `carId`, the sum over all of the owner's cars. */
export const CarEarnings = ({ carId }: { carId?: string }): ReactNode => {
  const cars = useEarningsByCar().filter(({ id }) => id === (carId ?? id));
  if (cars.length === 0) return null;
  const expected = totalOf(cars.map((car) => car.expected));
  const count = cars.reduce((days, car) => days + car.daysRented, 0);
  return (
    <Stack gap="xs">
      <Fact
        tone="success"
        label={t('rentals.earnings.earned')}
        value={formatMoney(totalOf(cars.map((car) => car.earned)))}
      />
      {expected > 0 && (
        <Fact label={t('rentals.earnings.expected')} value={formatMoney(expected)} />
      )}
      {count > 0 && (
        <Fact label={t('rentals.earnings.rented')} value={t('common.units.days', { count })} />
      )}
    </Stack>
  );
};
