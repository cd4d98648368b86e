import type { RentalView } from '@intercity/api-client';
import { RENTAL_ROLES, type RentalRole, type RentalStatus } from '@intercity/domain/rentals';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useMyRentals } from '../../api/rentals';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { Row, Stack } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { carName } from '../Cars/carText';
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
      <Text role="heading" aria-level={2} variant="heading">
        {t(`rentals.mine.groups.${rental.status as CurrentStatus}`)}
      </Text>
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
      <Row role="radiogroup" aria-label={t('rentals.mine.title')}>
        {PERIODS.map((period) => (
          <Chip
            key={period}
            role="radio"
            label={t(`rentals.mine.${period}`)}
            isSelected={period === when}
            onPress={() => navigation.setParams({ when: period })}
          />
        ))}
      </Row>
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
