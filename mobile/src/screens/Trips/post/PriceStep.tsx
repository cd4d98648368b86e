import { FEE_PERCENT, type Pounds, pounds } from '@intercity/domain/money';
import { priceLevel, suggestedSeatPrice, tripCost } from '@intercity/domain/price-guide';
import { attempt, ifValid, Refusal } from '@intercity/domain/refusal';
import { type Stop, stopAt } from '@intercity/domain/trip-legs';
import { planStops } from '@intercity/domain/trip-route';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { usePriceGuide } from '../../../api/trips';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Card } from '../../../components/Card';
import { ErrorCallout } from '../../../components/ErrorCallout';
import { Fact } from '../../../components/Fact';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { Toggle } from '../../../components/inputs/Toggle';
import { LoadedPart } from '../../../components/LoadedPart';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { formatPounds } from '../../../i18n/format';
import { ExpectedEarnings } from './ExpectedEarnings';
import { LegPricesField } from './LegPricesField';
import { seatChargeWith } from './pricing';
import type { StepProps } from './steps';
import { readTolls } from './useTripForm';

const TONES = { low: 'accent', fair: 'success', high: 'warning' } as const;

const Suggestion = ({ form, suggested }: StepProps & { suggested: Pounds }): ReactNode => {
  const price = form.bind('pricePerSeat');
  const follow = (): void => price.onChange(String(suggested));
  const followIfEmpty = useEffectEvent(() => price.value === '' && follow());
  useEffect(() => void followIfEmpty(), []);

  const level = priceLevel(
    seatChargeWith(form.values.seatsTotal, form.values) ?? pounds(0),
    suggested,
  );
  return (
    <Callout
      tone={TONES[level]}
      icon="pricetag"
      message={t(`trips.price.levels.${level}`, { suggested })}
    >
      {level !== 'fair' && price.value !== String(suggested) && (
        <Button
          compact
          variant="secondary"
          label={t('trips.price.useSuggested')}
          onPress={follow}
        />
      )}
    </Callout>
  );
};

const Prices = ({ form, stops }: StepProps & { stops: Stop[] }): ReactNode => {
  const draft = form.values;
  const guide = usePriceGuide();
  const { km } = stopAt(stops, -1);
  const cost =
    guide.data && tripCost(guide.data, km, ifValid(() => readTolls(draft.tolls)) ?? pounds(0));
  const { value: sharedCost, ...sharing } = form.bind('sharedCost');
  const isShared = sharedCost !== null;
  const shareEstimate = (): void => sharing.onChange(String(cost?.total ?? ''));
  // On a slow connection, sharing can be switched on before the estimate arrives.
  const shareIfEmpty = useEffectEvent(() => sharedCost === '' && shareEstimate());
  useEffect(() => void shareIfEmpty(), [guide.data]);

  return (
    <>
      <PoundsField
        {...form.bind('pricePerSeat')}
        label={t(isShared ? 'trips.price.mostPerSeat' : 'trips.price.perSeat')}
      />
      {cost && (
        <Suggestion form={form} suggested={suggestedSeatPrice(cost.total, draft.seatsTotal)} />
      )}
      {seatChargeWith(1, draft) !== undefined && (
        <Card>
          <ExpectedEarnings draft={draft} />
          <Text variant="caption">{t('trips.price.afterFee', { percent: FEE_PERCENT })}</Text>
        </Card>
      )}
      <Toggle
        label={t('trips.price.share')}
        hint={t('trips.price.shareHint')}
        error={isShared ? undefined : sharing.error}
        value={isShared}
        onChange={(isOn) => (isOn ? shareEstimate() : sharing.onChange(null))}
      />
      {isShared && (
        <PoundsField {...sharing} value={sharedCost} label={t('trips.price.sharedCost')} />
      )}
      {draft.stops.length > 0 && <LegPricesField form={form} stops={stops} />}
      <Card title={t('trips.price.guide')}>
        <PoundsField
          {...form.bind('tolls')}
          label={t('common.optional', { label: t('trips.price.tolls') })}
        />
        <Fact label={t('trips.price.distance')} value={t('common.units.km', { km })} />
        <LoadedPart
          query={{ data: cost, error: guide.error }}
          whenOffline={t('trips.price.guideOffline')}
        >
          {({ fuel, wear, total }) => (
            <>
              <Fact label={t('trips.price.fuel')} value={formatPounds(fuel)} />
              <Fact label={t('trips.price.wear')} value={formatPounds(wear)} />
              <Fact isTotal label={t('trips.price.total')} value={formatPounds(total)} />
            </>
          )}
        </LoadedPart>
      </Card>
    </>
  );
};

export const PriceStep = ({ form }: StepProps): ReactNode => {
  // The review leads here even when the route was left half changed.
  const stops = attempt(() => planStops(form.values));
  return stops instanceof Refusal ? (
    <ErrorCallout error={stops} />
  ) : (
    <Prices form={form} stops={stops} />
  );
};
