import type { CarDetails } from '@intercity/api-client';
import type { DateRange } from '@intercity/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useMe } from '../../api/account';
import { useCar } from '../../api/cars';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import { Loaded } from '../../components/Loaded';
import { MenuRow } from '../../components/MenuRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import { formatPounds } from '../../i18n/format';
import type { ScreenProps } from '../../navigation/screenTable';
import { RangeCalendar } from './calendar/RangeCalendar';
import { DayActions } from './owner/DayActions';
import { PauseButton, RemoveButton } from './owner/ListingActions';

const CarMenu = ({ car: { id: carId, calendar, dailyRate } }: { car: CarDetails }): ReactNode => {
  const { navigate } = useNavigation();
  return (
    <Card>
      <MenuRow
        icon="key-outline"
        label={t('cars.manage.rentals')}
        onPress={() => navigate('MyRentals', { role: 'owner', carId })}
      >
        <CountBadge count={calendar.filter(({ state }) => state === 'requested').length} />
      </MenuRow>
      <MenuRow
        icon="create-outline"
        label={t('cars.manage.edit')}
        detail={`${formatPounds(dailyRate)} ${t('cars.perDay')}`}
        onPress={() => navigate('EditCar', { carId })}
      />
      <MenuRow
        icon="eye-outline"
        label={t('cars.manage.preview')}
        onPress={() => navigate('CarDetail', { carId })}
      />
    </Card>
  );
};

export const MyCarScreen = ({ route, navigation }: ScreenProps<'MyCar'>): ReactNode => {
  const query = useCar({ id: route.params.carId });
  const me = useMe();
  const [range, setRange] = useState<DateRange>();

  const isNotTheirs = query.data && (query.data.isRemoved || query.data.ownerId !== me.id);
  useEffect(() => {
    if (isNotTheirs) navigation.popTo('MyCars');
  }, [isNotTheirs, navigation]);

  return (
    <Screen
      title={query.data ? carName(query.data) : t('cars.mine.title')}
      onRefresh={query.refetch}
      footer={
        query.data &&
        range && <DayActions car={query.data} range={range} onDone={() => setRange(undefined)} />
      }
    >
      <Loaded query={query}>
        {(car) => (
          <>
            {!car.active && (
              <Callout tone="warning" icon="pause" message={t('cars.manage.pausedNote')}>
                <PauseButton car={car} />
              </Callout>
            )}
            <CarMenu car={car} />
            <Section title={t('cars.blocking.title')} hint={t('cars.blocking.hint')}>
              <RangeCalendar forOwner value={range} onChange={setRange} periods={car.calendar} />
            </Section>
            <PauseButton car={car} />
            <RemoveButton car={car} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};
