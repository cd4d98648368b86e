import { isVerifiedWoman } from '@intercity/domain/people';
import { LUGGAGE_SIZES } from '@intercity/domain/trip';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { TextField } from '../../../components/inputs/TextField';
import { Toggle } from '../../../components/inputs/Toggle';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import type { StepProps } from './steps';

const COMFORTS = ['airConditioning', 'smoking', 'pets'] as const;

export const RulesStep = ({ form, hasBookings }: StepProps): ReactNode => {
  const mayOfferWomenOnly = isVerifiedWoman(useMe());
  const condition = (name: 'autoAccept' | 'verifiedOnly' | 'womenOnly'): ReactNode => (
    <Toggle
      {...form.bind(name)}
      label={t(`trips.rules.${name}`)}
      hint={t(`trips.post.${name}Hint`)}
    />
  );
  return (
    <>
      <Card title={t('trips.post.whoBooks')}>
        {condition('autoAccept')}
        {hasBookings ? (
          <Text variant="caption">{t('errors.CONDITION_IS_FIXED')}</Text>
        ) : (
          <>
            {condition('verifiedOnly')}
            {mayOfferWomenOnly && condition('womenOnly')}
          </>
        )}
      </Card>
      <Card title={t('trips.post.inTheCar')}>
        {COMFORTS.map((name) => (
          <Toggle key={name} {...form.bind(name)} label={t(`trips.rules.${name}`)} />
        ))}
        <ChoiceField
          {...form.bind('luggage')}
          label={t('trips.post.luggage')}
          options={LUGGAGE_SIZES}
          labelOf={(size) => t(`trips.rules.luggageSizes.${size}`)}
        />
      </Card>
      <TextField
        {...form.bind('notes')}
        multiline
        label={t('common.optional', { label: t('trips.post.notes') })}
        placeholder={t('trips.post.notesExample')}
      />
    </>
  );
};
