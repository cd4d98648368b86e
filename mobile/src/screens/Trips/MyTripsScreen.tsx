import type { ReactNode } from 'react';
import { useMe } from '../../api/account';
import { IconButton } from '../../components/IconButton';
import { Choices } from '../../components/inputs/ChoiceField';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { DrivingList } from './mine/DrivingList';
import { RidingList } from './mine/RidingList';

const ROLES = ['riding', 'driving'] as const;
const PERIODS = ['upcoming', 'past'] as const;

export const MyTripsScreen = ({ route, navigation }: ScreenProps<'MyTrips'>): ReactNode => {
  const { driverVerified } = useMe();
  const role =
    ROLES.find((known) => known === route.params?.role) ?? (driverVerified ? 'driving' : 'riding');
  const when = route.params?.when === 'past' ? 'past' : 'upcoming';
  const List = role === 'driving' ? DrivingList : RidingList;

  return (
    <Screen
      title={t('trips.mine.title')}
      scrolls={false}
      actions={
        role === 'driving' && (
          <IconButton
            icon="add"
            tone="accent"
            label={t('trips.post.title')}
            onPress={() => navigation.navigate('PostTrip')}
          />
        )
      }
    >
      <List when={when}>
        <Segments
          options={ROLES}
          labelOf={(option) => t(`trips.mine.${option}`)}
          value={role}
          onChange={(chosen) => navigation.setParams({ role: chosen })}
        />
        <Choices
          label={t('trips.mine.title')}
          options={PERIODS}
          labelOf={(period) => t(`trips.mine.${period}`)}
          value={when}
          onChange={(period) => navigation.setParams({ when: period })}
        />
      </List>
    </Screen>
  );
};
