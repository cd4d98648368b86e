import { SEAT_PRICE_POUNDS } from '@intercity/domain/limits';
import { pounds } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import type { Stop } from '@intercity/domain/trip-legs';
import { defaultLegPrices, legsOf } from '@intercity/domain/trip-route';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/inputs/Field';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { t } from '../../../i18n';
import { formatRoute } from '../../../i18n/format';
import type { StepProps } from './steps';
import { readSeatPrice } from './useTripForm';

export const LegPricesField = ({ form, stops }: StepProps & { stops: Stop[] }): ReactNode => {
  const { value: typed, onChange, error } = form.bind('legPrices');
  const legs = legsOf(stops);
  const byDistance = ifValid(() =>
    defaultLegPrices(stops, readSeatPrice(form.values.pricePerSeat)),
  );
  const priceOf = (leg: number): string => String((typed ?? byDistance)?.[leg] ?? '');

  return (
    <Card title={t('trips.price.legs')}>
      {legs.map(([from, to], leg) => (
        <PoundsField
          key={from.placeId}
          label={formatRoute(from.placeId, to.placeId)}
          value={priceOf(leg)}
          onChange={(price) =>
            onChange(legs.map((_, other) => (other === leg ? price : priceOf(other))))
          }
        />
      ))}
      <Field
        error={error}
        hint={t('trips.price.legsHint', { min: pounds(SEAT_PRICE_POUNDS.min) })}
      />
      {typed && (
        <Button variant="link" label={t('trips.price.byDistance')} onPress={() => onChange(null)} />
      )}
    </Card>
  );
};
