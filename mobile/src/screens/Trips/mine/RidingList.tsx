import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMyBookings } from '../../../api/bookings';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { t } from '../../../i18n';
import { BookingCard } from '../../Bookings/BookingCard';
import type { TripListProps } from './listProps';

export const RidingList = ({ when, children }: TripListProps): ReactNode => {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useMyBookings({ query: { when } })}
      header={children}
      renderItem={(booking) => <BookingCard booking={booking} />}
      empty={
        <EmptyState title={t(`trips.mine.none.${when}`)} message={t('trips.mine.ridingEmpty')}>
          <Button
            icon="search"
            label={t('trips.mine.findRide')}
            onPress={() => navigation.navigate('Home', { screen: 'Trips' }, { pop: true })}
          />
        </EmptyState>
      }
    />
  );
};
