import type { TripView } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Fact } from '../../components/Fact';
import { t } from '../../i18n';
import { formatPounds } from '../../i18n/format';

export const PriceFacts = ({
  pricePerSeat,
  sharedCost,
}: Pick<TripView, 'pricePerSeat' | 'sharedCost'>): ReactNode => (
  <>
    <Fact
      label={t(sharedCost === null ? 'trips.price.perSeat' : 'trips.price.mostPerSeat')}
      value={formatPounds(pricePerSeat)}
    />
    {sharedCost !== null && (
      <Fact label={t('trips.price.sharedCost')} value={formatPounds(sharedCost)} />
    )}
  </>
);
