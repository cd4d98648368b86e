import type { RentalView } from '@intercity/api-client';
import { RENTAL_ROLES, type RentalRole, type RentalStatus } from '@intercity/domain/rentals';
import type { ReactElement, ReactNode } from 'react';
import { useMe } from '../../api/account';
import { useMyRentals } from '../../api/rentals';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Heading } from '../../components/Heading';
import { Choices } from '../../components/inputs/ChoiceField';
import { Row, Stack } from '../../components/Layout';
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
  const cars = useEarningsByCar();
  const chosenCar = cars.find(({ id }) => id === carId);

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
      {role === 'owner' && cars.some(({ earned, expected }) => earned + expected > 0) && (
        <Card>
          <CarEarnings carId={carId} />
        </Card>
      )}
      <Choices
        label={t('rentals.mine.title')}
        options={PERIODS}
        labelOf={(period) => t(`rentals.mine.${period}`)}
        value={when}
        onChange={(period) => navigation.setParams({ when: period })}
      />
      {chosenCar && (
        <Row>
          <Chip
            isSelected
            icon="close"
            label={carName(chosenCar)}
            onPress={() => navigation.setParams({ carId: undefined })}
          />
        </Row>
      )}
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
