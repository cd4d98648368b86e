import type { CarDetails, CarMatch } from '@intercity/api-client';
import type { PropsWithChildren, ReactNode } from 'react';
import { CardHeadline } from '../../components/CardHeadline';
import { Row, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { RatingSummary } from '../../components/RatingSummary';
import { t } from '../../i18n';
import { carBasics, carName } from '../../i18n/carText';
import { formatPounds } from '../../i18n/format';

/** What a renter compares cars by. Its children are further pills. */
export const CarHeadline = ({
  car,
  children,
}: PropsWithChildren<{ car: CarMatch | CarDetails }>): ReactNode => (
  <Stack gap="xs">
    <CardHeadline
      title={carName(car)}
      detail={carBasics(car)}
      price={formatPounds(car.dailyRate)}
      priceNote={t('cars.perDay')}
    />
    <Row wrap>
      <RatingSummary of={car} />
      {car.instantBooking && <Pill tone="accent" icon="flash" label={t('cars.instantBooking')} />}
      {car.verifiedOnly && <Pill icon="shield-checkmark" label={t('cars.verifiedOnly')} />}
      {children}
    </Row>
  </Stack>
);
