import { DAILY_RATE_POUNDS } from '@intercity/domain/cars';
import { isBlank, readWholeNumber } from '@intercity/domain/input';
import { afterFee, FEE_PERCENT, pounds, toPiastres } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import { MIN_DAYS_CHOICE } from '@intercity/domain/rental-terms';
import type { ReactNode } from 'react';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { Stepper } from '../../../components/inputs/Stepper';
import { TextField } from '../../../components/inputs/TextField';
import { Toggle } from '../../../components/inputs/Toggle';
import { t } from '../../../i18n';
import type { CarForm } from './carForm';

function rateHint(typed: string): string {
  const rate = ifValid(() => readWholeNumber(typed, DAILY_RATE_POUNDS));
  const { min, max } = DAILY_RATE_POUNDS;
  return rate === undefined
    ? t('cars.hints.rateRange', { min: pounds(min), max: pounds(max) })
    : t('cars.hints.earning', { amount: afterFee(toPiastres(pounds(rate))), percent: FEE_PERCENT });
}

export const PriceFields = ({ form }: { form: CarForm }): ReactNode => (
  <>
    <PoundsField
      {...form.bind('dailyRate')}
      label={t('cars.fields.dailyRate')}
      hint={rateHint(form.values.dailyRate)}
    />
    <PoundsField
      {...form.bind('deposit')}
      label={t('common.optional', { label: t('cars.fields.deposit') })}
      hint={t('cars.hints.deposit')}
    />
    <TextField
      {...form.bind('dailyKm')}
      label={t('cars.fields.dailyKm')}
      placeholder={t('cars.terms.unlimited')}
      inputMode="numeric"
    />
    {!isBlank(form.values.dailyKm) && (
      <PoundsField {...form.bind('extraKmRate')} label={t('cars.fields.extraKmRate')} />
    )}
    <Stepper {...form.bind('minDays')} label={t('cars.fields.minDays')} range={MIN_DAYS_CHOICE} />
    <Toggle
      {...form.bind('instantBooking')}
      label={t('cars.instantBooking')}
      hint={t('cars.hints.instantBooking')}
    />
    <Toggle
      {...form.bind('verifiedOnly')}
      label={t('cars.verifiedOnly')}
      hint={t('cars.hints.verifiedOnly')}
    />
  </>
);
