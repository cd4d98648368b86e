import { STRIKES_BEFORE_PAUSE } from '@intercity/domain/strikes';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useBookingRequests } from '../../../api/bookings';
import { itemsOf } from '../../../api/queries';
import { useMyTrips, useStrikes } from '../../../api/trips';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Heading } from '../../../components/Heading';
import { MenuRow } from '../../../components/MenuRow';
import { MoreButton } from '../../../components/MoreButton';
import { PagedList } from '../../../components/PagedList';
import { t } from '../../../i18n';
import { PassengerGroup } from '../manage/PassengerGroup';
import { PauseNotice } from '../PauseNotice';
import { DrivenTripCard } from './DrivenTripCard';
import type { TripListProps } from './listProps';

const StrikeCount = (): ReactNode => {
  const navigation = useNavigation();
  const record = useStrikes().data?.pages[0];
  if (!record?.items.length) return null;
  return (
    <MenuRow
      icon="warning-outline"
      tone={record.counting > 0 ? 'warning' : 'muted'}
      label={t('trips.strikes.title')}
      detail={t('trips.strikes.counting', {
        counting: record.counting,
        limit: STRIKES_BEFORE_PAUSE,
      })}
      onPress={() => navigation.navigate('Strikes')}
    />
  );
};

const WaitingRequests = (): ReactNode => {
  const query = useBookingRequests();
  const requests = itemsOf(query.data);
  if (requests.length === 0) return null;
  return (
    <>
      <PassengerGroup title={t('trips.manage.requests')} bookings={requests} />
      <MoreButton query={query} label={t('trips.manage.more')} />
      <Heading>{t('trips.mine.posted')}</Heading>
    </>
  );
};

export const DrivingList = ({ when, children }: TripListProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useMyTrips({ query: { when } })}
      header={
        <>
          {children}
          <PauseNotice />
          <StrikeCount />
          {when === 'upcoming' && <WaitingRequests />}
        </>
      }
      renderItem={(trip) => <DrivenTripCard trip={trip} />}
      empty={
        <EmptyState title={t(`trips.mine.none.${when}`)} message={t('trips.mine.drivingEmpty')}>
          <Button
            icon="add"
            label={t('trips.post.title')}
            onPress={() => navigation.navigate('PostTrip')}
          />
        </EmptyState>
      }
    />
  );
};
