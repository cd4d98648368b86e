import { FUEL_TYPES, TRANSMISSIONS } from '@intercity/domain/cars';
import { VEHICLE_SEATS } from '@intercity/domain/vehicle';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { Stepper } from '../../../components/inputs/Stepper';
import { TextField } from '../../../components/inputs/TextField';
import { t } from '../../../i18n';
import type { CarForm } from './carForm';

export const BasicsFields = ({ form }: { form: CarForm }): ReactNode => (
  <>
    <TextField
      {...form.bind('model')}
      label={t('cars.fields.model')}
      placeholder={t('cars.hints.model')}
      autoCapitalize="words"
    />
    <TextField {...form.bind('year')} label={t('cars.fields.year')} inputMode="numeric" />
    <Stepper
      {...form.bind('seats')}
      label={t('cars.fields.seats')}
      hint={t('cars.hints.seats')}
      range={VEHICLE_SEATS}
    />
    <ChoiceField
      {...form.bind('transmission')}
      label={t('cars.fields.transmission')}
      options={TRANSMISSIONS}
      labelOf={(kind) => t(`cars.transmission.${kind}`)}
    />
    <ChoiceField
      {...form.bind('fuelType')}
      label={t('cars.fields.fuelType')}
      options={FUEL_TYPES}
      labelOf={(fuel) => t(`cars.fuel.${fuel}`)}
    />
    <TextField
      {...form.bind('plate')}
      label={t('common.optional', { label: t('cars.fields.plate') })}
      hint={t('cars.hints.private')}
      autoCorrect={false}
    />
  </>
);
