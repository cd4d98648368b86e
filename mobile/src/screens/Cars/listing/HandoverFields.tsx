import type { ReactNode } from 'react';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { PlaceField } from '../../../components/inputs/PlaceField';
import { TextField } from '../../../components/inputs/TextField';
import { Row, Stack } from '../../../components/Layout';
import { t } from '../../../i18n';
import type { CarForm } from './carForm';

export const HandoverFields = ({ form }: { form: CarForm }): ReactNode => (
  <>
    <PlaceField {...form.bind('cityPlaceId')} label={t('cars.fields.city')} />
    <TextField
      {...form.bind('handoverAddress')}
      label={t('common.optional', { label: t('cars.fields.handoverAddress') })}
      hint={t('cars.hints.private')}
    />
    <Row gap="md" align="flex-start">
      {(['pickupTime', 'returnTime'] as const).map((name) => (
        <Stack key={name} grow>
          <DateTimeField {...form.bind(name)} mode="time" label={t(`cars.fields.${name}`)} />
        </Stack>
      ))}
    </Row>
  </>
);
