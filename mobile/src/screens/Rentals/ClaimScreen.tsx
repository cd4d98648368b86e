import type { RentalView } from '@intercity/api-client';
import { readOptionalPounds } from '@intercity/domain/input';
import type { Range } from '@intercity/domain/limits';
import { type Pounds, pounds } from '@intercity/domain/money';
import { ifValid } from '@intercity/domain/refusal';
import { readConditionNote } from '@intercity/domain/rental-inspections';
import {
  claimItemsOf,
  DAMAGE_CLAIM_POUNDS,
  FUEL_CLAIM_POUNDS,
  largestAward,
} from '@intercity/domain/rental-money';
import { type ReactNode, useState } from 'react';
import { makeClaim } from '../../api/rentals';
import { ActionButton } from '../../components/ActionButton';
import { Callout } from '../../components/Callout';
import { Fact } from '../../components/Fact';
import { PoundsField } from '../../components/inputs/PoundsField';
import { TextField } from '../../components/inputs/TextField';
import { Toggle } from '../../components/inputs/Toggle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { discardDraft, draftOr, useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import { formatMoney } from '../../i18n/format';
import { formatKm } from '../../i18n/rentalLines';
import type { ScreenProps } from '../../navigation/screenTable';
import { EvidenceField } from './EvidenceField';
import { WithRental } from './WithRental';

const BLANK = {
  forLateDays: true,
  forExtraKm: true,
  fuel: '',
  damage: '',
  note: '',
  photoUrls: [] as string[],
};

function chargeSoFar(typed: string, range: Range): Pounds {
  return ifValid(() => readOptionalPounds(typed, range)) ?? pounds(0);
}

const ClaimForm = ({ rental }: { rental: RentalView }): ReactNode => {
  const { id } = rental;
  const [isUploading, setUploading] = useState(false);
  const draftKey = `${id}/claim`;
  const form = useForm(draftOr(draftKey, BLANK), {
    fuel: (typed) => readOptionalPounds(typed, FUEL_CLAIM_POUNDS),
    damage: (typed) => readOptionalPounds(typed, DAMAGE_CLAIM_POUNDS),
    note: readConditionNote,
  });
  useDraft(draftKey, form);

  const choices = {
    ...form.values,
    fuel: chargeSoFar(form.values.fuel, FUEL_CLAIM_POUNDS),
    damage: chargeSoFar(form.values.damage, DAMAGE_CLAIM_POUNDS),
  };
  const items = claimItemsOf(rental, choices);
  const { lateDays, lateAmount } = claimItemsOf(rental, { ...choices, forLateDays: true });
  const { extraKm, extraKmAmount } = claimItemsOf(rental, { ...choices, forExtraKm: true });
  const limit = largestAward(rental, items);

  const footer = (
    <>
      <Fact isTotal label={t('rentals.claim.total')} value={formatMoney(items.amount)} />
      <ActionButton
        label={t('rentals.claim.send')}
        disabledReason={isUploading ? t('common.photo.wait') : undefined}
        onPress={() =>
          form.submit((body) => makeClaim({ id, body }).then(() => discardDraft(draftKey)))
        }
      />
    </>
  );

  return (
    <Screen title={t('rentals.claim.make')} subtitle={carName(rental.car)} footer={footer}>
      <Text tone="muted">{t('rentals.claim.advice')}</Text>
      {lateDays > 0 && (
        <Toggle
          {...form.bind('forLateDays')}
          label={t('rentals.claim.late', { days: t('common.units.days', { count: lateDays }) })}
          hint={formatMoney(lateAmount)}
        />
      )}
      {extraKm > 0 && (
        <Toggle
          {...form.bind('forExtraKm')}
          label={t('rentals.claim.extraKm', { km: formatKm(extraKm) })}
          hint={formatMoney(extraKmAmount)}
        />
      )}
      <PoundsField {...form.bind('fuel')} label={t('rentals.claim.fuel')} placeholder="0" />
      <PoundsField {...form.bind('damage')} label={t('rentals.claim.damage')} placeholder="0" />
      {items.amount > limit && (
        <Callout tone="warning" message={t('rentals.claim.beyondDeposit', { limit })} />
      )}
      <TextField {...form.bind('note')} multiline label={t('rentals.complaint.note')} />
      <EvidenceField
        {...form.bind('photoUrls')}
        rentalId={id}
        label={t('common.optional', { label: t('rentals.claim.photos') })}
        onBusyChange={setUploading}
      />
    </Screen>
  );
};

export const ClaimScreen = ({ route }: ScreenProps<'RentalClaim'>): ReactNode => (
  <WithRental rentalId={route.params.rentalId} action="claim">
    {({ rental }) => <ClaimForm rental={rental} />}
  </WithRental>
);
