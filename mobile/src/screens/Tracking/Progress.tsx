import type { CarPosition, LiveTrip } from '@intercity/api-client';
import { dateOf, type Instant } from '@intercity/domain/cairo-time';
import { MINUTE, SECOND } from '@intercity/domain/durations';
import { isNearEgypt, POSITION_STALE_AFTER } from '@intercity/domain/tracking';
import { stopAt } from '@intercity/domain/trip-legs';
import type { ReactNode } from 'react';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { t } from '../../i18n';
import { formatClock, formatDate } from '../../i18n/format';

interface ProgressProps {
  live: LiveTrip;
  /** When this phone got it, by its own clock. */
  receivedAt: number;
}

const Whereabouts = ({
  position,
  receivedAt,
}: { position: CarPosition | null } & Pick<ProgressProps, 'receivedAt'>): ReactNode => {
  const now = useNow(5 * SECOND);
  if (!position) return <Callout tone="warning" icon="locate" message={t('tracking.noPosition')} />;
  if (!isNearEgypt(position))
    return <Callout tone="warning" icon="locate" message={t('tracking.abroad')} />;

  const age = position.ageSeconds * SECOND + now.getTime() - receivedAt;
  const placeId = position.nearPlaceId;
  if (age >= POSITION_STALE_AFTER) {
    const message = t('tracking.stale', { placeId, minutes: Math.floor(age / MINUTE) });
    return <Callout tone="warning" icon="time" message={message} />;
  }
  return (
    <Row>
      <Pill tone="success" icon="radio" label={t('tracking.near', { placeId })} />
    </Row>
  );
};

export const Progress = ({ live, receivedAt }: ProgressProps): ReactNode => {
  const { trip, position, fromIndex, toIndex } = live;
  if (trip.status === 'completed' || trip.status === 'cancelled') {
    return <Callout tone="neutral" icon="flag" message={t(`tracking.${trip.status}`)} />;
  }

  /** By the timetable until the car reports. Undefined once the stop is behind it. */
  const expectedAt = (index: number): Instant | undefined =>
    position && isNearEgypt(position)
      ? position.arrivals.find(({ stopIndex }) => stopIndex === index)?.at
      : stopAt(trip.stops, index).at;
  const [pickup, arrival] = [expectedAt(fromIndex), expectedAt(toIndex)];
  const [from, to] = [stopAt(trip.stops, fromIndex), stopAt(trip.stops, toIndex)];
  const isToday = position && arrival && dateOf(position.recordedAt) === dateOf(arrival);

  return (
    <Card>
      {arrival ? (
        <Stack gap="none">
          <Text variant="caption">{t('tracking.arrival', { placeId: to.placeId })}</Text>
          <Row wrap>
            <Text variant="figure" tone="accent">
              {formatClock(arrival)}
            </Text>
            {!isToday && <Text tone="muted">{formatDate(arrival)}</Text>}
          </Row>
        </Stack>
      ) : (
        <Text variant="heading">{t('tracking.reached', { placeId: to.placeId })}</Text>
      )}
      {pickup !== undefined && fromIndex > 0 && (
        <Fact label={t('tracking.pickup', { placeId: from.placeId })} value={formatClock(pickup)} />
      )}
      {trip.status === 'started' ? (
        <Whereabouts position={position} receivedAt={receivedAt} />
      ) : (
        <Text tone="muted">{t('tracking.notStarted')}</Text>
      )}
    </Card>
  );
};
