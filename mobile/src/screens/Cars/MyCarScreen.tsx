import type { DateRange } from '@intercity/domain/calendar';
import { type ReactNode, useState } from 'react';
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
import type { ScreenProps } from '../../navigation/screenTable';
import { RangeCalendar } from './calendar/RangeCalendar';
import { DayActions } from './owner/DayActions';
import { ListingActions, PauseButton } from './owner/ListingActions';

export const MyCarScreen = ({ route, navigation }: ScreenProps<'MyCar'>): ReactNode => {
  const { carId } = route.params;
  const query = useCar({ id: carId });
  const [range, setRange] = useState<DateRange>();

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
            <Card>
              <MenuRow
                icon="key-outline"
                label={t('cars.manage.rentals')}
                onPress={() => navigation.navigate('MyRentals', { role: 'owner', carId })}
              >
                <CountBadge
                  count={car.calendar.filter(({ state }) => state === 'requested').length}
                />
              </MenuRow>
            </Card>
            <Section title={t('cars.blocking.title')} hint={t('cars.blocking.hint')}>
              <RangeCalendar forOwner value={range} onChange={setRange} periods={car.calendar} />
            </Section>
            <ListingActions car={car} onRemoved={() => navigation.popTo('MyCars')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};
