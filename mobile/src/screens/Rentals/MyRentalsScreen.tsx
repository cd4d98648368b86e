import type { RentalView } from '@intercity/api-client';
import { RENTAL_ROLES, type RentalRole, type RentalStatus } from '@intercity/domain/rentals';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useMyRentals } from '../../api/rentals';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { ChoiceField, Choices } from '../../components/inputs/ChoiceField';
import { Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import type { ScreenProps } from '../../navigation/screenTable';
import { CarEarnings, useEarningsByCar } from './CarEarnings';
import { RentalCard } from './RentalCard';

const PERIODS = ['current', 'past'] as const;

type CurrentStatus = Exclude<RentalStatus, 'declined' | 'cancelled'>;

interface CarChoiceProps {
  carId: string | undefined;
  onChange(carId: string | undefined): void;
}

const EarningsByCar = ({ carId, onChange }: CarChoiceProps): ReactNode => {
  const names = new Map(useEarningsByCar().map((car) => [car.id, carName(car)]));
  if (names.size === 0) return null;
  return (
    <Card>
      {names.size > 1 && (
        <ChoiceField
          label={t('rentals.mine.car')}
          options={['', ...names.keys()]}
          labelOf={(id) => names.get(id) ?? t('rentals.mine.allCars')}
          value={carId ?? ''}
          onChange={(id) => onChange(id || undefined)}
        />
      )}
      <CarEarnings carId={carId} />
    </Card>
  );
};

const underItsStatus = (rental: RentalView, previous: RentalView | undefined): ReactElement => (
  <Stack gap="sm">
    {rental.status !== previous?.status && (
      <Heading>{t(`rentals.mine.groups.${rental.status as CurrentStatus}`)}</Heading>
    )}
    <RentalCard rental={rental} />
  </Stack>
);

export const MyRentalsScreen = ({ route, navigation }: ScreenProps<'MyRentals'>): ReactNode => {
  const { driverVerified } = useMe();
  const role: RentalRole = route.params?.role === 'owner' ? 'owner' : 'renter';
  const when = route.params?.when === 'past' ? 'past' : 'current';
  const carId = role === 'owner' ? route.params?.carId : undefined;
  const rentals = useMyRentals({ query: { role, when, carId } });

  const header = (
    <>
      {(driverVerified || role === 'owner') && (
        <Segments
          options={RENTAL_ROLES}
          labelOf={(option) => t(`rentals.mine.${option}.tab`)}
          value={role}
          onChange={(chosen) => navigation.setParams({ role: chosen })}
        />
      )}
      {role === 'owner' && (
        <EarningsByCar carId={carId} onChange={(id) => navigation.setParams({ carId: id })} />
      )}
      <Choices
        label={t('rentals.mine.title')}
        options={PERIODS}
        labelOf={(period) => t(`rentals.mine.${period}`)}
        value={when}
        onChange={(period) => navigation.setParams({ when: period })}
      />
    </>
  );
  const empty = (
    <EmptyState title={t(`rentals.mine.none.${when}`)} message={t(`rentals.mine.${role}.empty`)}>
      <Button
        label={t(`rentals.mine.${role}.start`)}
        onPress={() =>
          role === 'owner'
            ? navigation.navigate('MyCars')
            : navigation.popTo('Home', { screen: 'Rentals' })
        }
      />
    </EmptyState>
  );

  return (
    <Screen title={t('rentals.mine.title')} scrolls={false}>
      <PagedList
        query={rentals}
        header={header}
        empty={empty}
        renderItem={
          when === 'current' ? underItsStatus : (rental) => <RentalCard rental={rental} />
        }
      />
    </Screen>
  );
};
