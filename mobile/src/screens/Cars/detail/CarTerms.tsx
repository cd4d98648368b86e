import type { CarDetails } from '@intercity/api-client';
import { FREE_CANCELLATION_HOURS, LATE_REFUND_PERCENT } from '@intercity/domain/cancellation';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Fact } from '../../../components/Fact';
import { Divider } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatClock, formatPounds } from '../../../i18n/format';

export const CarTerms = ({ car }: { car: CarDetails }): ReactNode => (
  <Card title={t('cars.terms.title')}>
    <Fact label={t('cars.fields.pickupTime')} value={formatClock(car.pickupTime)} />
    <Fact label={t('cars.fields.returnTime')} value={formatClock(car.returnTime)} />
    <Fact label={t('cars.fields.minDays')} value={t('common.units.days', { count: car.minDays })} />
    <Fact
      label={t('cars.fields.dailyKm')}
      value={car.dailyKm ? t('common.units.km', { km: car.dailyKm }) : t('cars.terms.unlimited')}
    />
    {car.dailyKm !== null && (
      <Fact label={t('cars.fields.extraKmRate')} value={formatPounds(car.extraKmRate)} />
    )}
    <Fact
      label={t('cars.fields.deposit')}
      value={car.deposit > 0 ? formatPounds(car.deposit) : t('cars.terms.noDeposit')}
    />
    <Divider />
    <Text variant="caption">
      {t('cars.terms.cancellation', {
        hours: FREE_CANCELLATION_HOURS,
        percent: LATE_REFUND_PERCENT,
      })}
    </Text>
    <Text variant="caption">{t('cars.terms.addressLater')}</Text>
  </Card>
);
