import type { CarDetails, CarMatch } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { RatingSummary } from '../../components/RatingSummary';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatPounds } from '../../i18n/format';
import { carBasics, carName } from './carText';

/** What a renter compares cars by. Its children are further pills. */
export const CarHeadline = ({
  car,
  children,
}: PropsWithChildren<{ car: CarMatch | CarDetails }>): ReactNode => (
  <Stack gap="xs">
    <Row gap="md" align="flex-start">
      <Stack gap="none" grow>
        <Text variant="heading">{carName(car)}</Text>
        <Text variant="caption">{carBasics(car)}</Text>
      </Stack>
      <Stack gap="none" align="flex-end">
        <Text variant="heading" tone="accent">
          {formatPounds(car.dailyRate)}
        </Text>
        <Text variant="caption">{t('cars.perDay')}</Text>
      </Stack>
    </Row>
    <Row wrap>
      <RatingSummary of={car} />
      {car.instantBooking && <Pill tone="accent" icon="flash" label={t('cars.instantBooking')} />}
      {car.verifiedOnly && <Pill icon="shield-checkmark" label={t('cars.verifiedOnly')} />}
      {children}
    </Row>
  </Stack>
);
