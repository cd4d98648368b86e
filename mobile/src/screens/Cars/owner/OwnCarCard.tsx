import type { OwnCar } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CarCover } from '../../../components/CarCover';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { RatingSummary } from '../../../components/RatingSummary';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { carName } from '../../../i18n/carText';
import { formatDateRange, formatPounds } from '../../../i18n/format';
import { CarEarnings } from '../../Rentals/CarEarnings';
import { DAY_MARKS } from '../calendar/CalendarDay';

export const OwnCarCard = ({ car, onPress }: { car: OwnCar; onPress(): void }): ReactNode => (
  <Card onPress={onPress} tone={car.requestCount > 0 ? 'warning' : undefined}>
    <Row gap="md">
      <CarCover photoUrl={car.photoUrls[0]} style={styles.cover} />
      <Stack gap="none" grow>
        <Text variant="strong">{carName(car)}</Text>
        <Text variant="label" tone="accent">
          {formatPounds(car.dailyRate)} {t('cars.perDay')}
        </Text>
        <RatingSummary of={car} />
      </Stack>
      <Icon name="chevron-forward" tone="muted" />
    </Row>
    <Row wrap>
      {car.active ? (
        <Pill tone="accent" icon="eye" label={t('cars.mine.listed')} />
      ) : (
        <Pill icon="pause" label={t('cars.mine.paused')} />
      )}
      {car.requestCount > 0 && (
        <Pill
          {...DAY_MARKS.requested}
          label={t('cars.mine.requests', { count: car.requestCount })}
        />
      )}
      {car.nextRental && (
        <Pill
          {...DAY_MARKS.rented}
          label={t('cars.mine.rentedOn', { days: formatDateRange(car.nextRental) })}
        />
      )}
    </Row>
    <CarEarnings carId={car.id} />
  </Card>
);

const styles = StyleSheet.create({ cover: { width: 96, height: 72 } });
