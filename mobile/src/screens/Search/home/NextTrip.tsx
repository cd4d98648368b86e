import type { Ticket, TripView } from '@intercity/api-client';
import { dateOf, type Instant } from '@intercity/domain/cairo-time';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMe } from '../../../api/account';
import { useBookingRequests, useUpcomingBookings } from '../../../api/bookings';
import { itemsOf } from '../../../api/queries';
import { useMyTrips } from '../../../api/trips';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatClock, formatDate, formatRoute } from '../../../i18n/format';
import type { Tone } from '../../../theme/accent';
import { space } from '../../../theme/metrics';
import { nearDayName } from '../days';

const LOOKS = {
  riding: { icon: 'ticket', tone: 'accent' },
  driving: { icon: 'car', tone: 'accent' },
  pending: { icon: 'hourglass', tone: 'warning' },
  asked: { icon: 'person-add', tone: 'warning' },
  started: { icon: 'navigate', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface BannerProps {
  stage: keyof typeof LOOKS;
  route: string;
  departAt: Instant;
  onPress(): void;
}

const Banner = ({ stage, route, departAt, onPress }: BannerProps): ReactNode => {
  const { icon, tone } = LOOKS[stage];
  const day = nearDayName(dateOf(departAt), useToday()) ?? formatDate(departAt);
  return (
    <Card tone={tone} onPress={onPress} style={styles.banner}>
      <Row gap="md">
        <Icon name={icon} size={24} tone={tone} />
        <Stack gap="none" grow>
          <Text variant="label" tone={tone}>
            {[t(`search.home.next.${stage}`), `${day} ${formatClock(departAt)}`].join(' · ')}
          </Text>
          <Text variant="strong">{route}</Text>
        </Stack>
        <Icon name="chevron-forward" tone="muted" />
      </Row>
    </Card>
  );
};

const RideBanner = ({ ticket }: { ticket: Ticket }): ReactNode => {
  const { navigate } = useNavigation();
  const ifPending = ticket.role === 'driver' ? 'asked' : 'pending';
  const ifAccepted = ticket.trip.status === 'started' ? 'started' : 'riding';
  return (
    <Banner
      stage={ticket.status === 'pending' ? ifPending : ifAccepted}
      route={formatRoute(ticket.fromPlaceId, ticket.toPlaceId)}
      departAt={ticket.departAt}
      onPress={() => navigate('Booking', { bookingId: ticket.id })}
    />
  );
};

const DriveBanner = ({ trip }: { trip: TripView }): ReactNode => {
  const { navigate } = useNavigation();
  return (
    <Banner
      stage={trip.status === 'started' ? 'started' : 'driving'}
      route={formatRoute(trip.originPlaceId, trip.destPlaceId)}
      departAt={trip.departAt}
      onPress={() => navigate('DriverTrip', { tripId: trip.id })}
    />
  );
};

/** What needs this person next: a request to answer, or else their soonest ride or drive. */
export const NextTrip = (): ReactNode => {
  const { driverVerified: enabled } = useMe();
  const [ride] = itemsOf(useUpcomingBookings().data);
  const [request] = itemsOf(useBookingRequests({}, { enabled }).data);
  const [drive] = itemsOf(useMyTrips({ query: { when: 'upcoming' } }, { enabled }).data);

  if (request && drive?.status !== 'started') return <RideBanner ticket={request} />;
  if (drive && (!ride || drive.departAt < ride.departAt)) return <DriveBanner trip={drive} />;
  return ride && <RideBanner ticket={ride} />;
};

const styles = StyleSheet.create({ banner: { paddingVertical: space.sm } });
