import type { Ticket, TripView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { StopList } from '../../../components/trips/StopList';
import { t } from '../../../i18n';
import { formatName } from '../../../i18n/format';

const MOVES = {
  getsIn: { icon: 'enter-outline', tone: 'success' },
  getsOut: { icon: 'exit-outline', tone: 'warning' },
} as const;

const Moves = ({ move, bookings }: { move: keyof typeof MOVES; bookings: Ticket[] }): ReactNode =>
  bookings.map(({ id, passenger, seats }) => (
    <Row key={id} gap="xs">
      <Icon name={MOVES[move].icon} size={16} tone={MOVES[move].tone} />
      <Text variant="label" tone={MOVES[move].tone}>
        {t(`trips.manage.${move}`, {
          name: formatName(passenger),
          seats: t('common.units.seats', { count: seats }),
        })}
      </Text>
    </Row>
  ));

const LegSeats = ({ taken, total }: { taken: number; total: number }): ReactNode => (
  <Row gap="xs" wrap>
    {Array.from({ length: total }, (_, seat) => (
      <Icon
        key={seat}
        size={16}
        name={seat < taken ? 'person' : 'person-outline'}
        tone={seat < taken ? 'accent' : 'muted'}
      />
    ))}
    <Text variant="caption">{t('trips.manage.booked', { taken, total })}</Text>
  </Row>
);

/** Who gets in and out at each stop, and how full the car is when it leaves. */
export const Manifest = ({ trip, aboard }: { trip: TripView; aboard: Ticket[] }): ReactNode => {
  const detailOf = (index: number): ReactNode => {
    const seatsLeft = trip.legSeatsLeft[index];
    return (
      <Stack gap="none">
        <Moves move="getsOut" bookings={aboard.filter(({ toIndex }) => toIndex === index)} />
        <Moves move="getsIn" bookings={aboard.filter(({ fromIndex }) => fromIndex === index)} />
        {seatsLeft !== undefined && (
          <LegSeats taken={trip.seatsTotal - seatsLeft} total={trip.seatsTotal} />
        )}
      </Stack>
    );
  };
  return (
    <Card title={t('trips.post.steps.route')}>
      <StopList stops={trip.stops} detailOf={trip.status === 'cancelled' ? undefined : detailOf} />
    </Card>
  );
};
