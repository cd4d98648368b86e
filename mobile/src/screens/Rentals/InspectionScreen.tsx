import { readWholeNumber } from '@intercity/domain/input';
import {
  FUEL_PERCENT,
  mustSeeLicence,
  readConditionNote,
  readInspectionPhotos,
  readLicenceSeen,
  readOdometer,
  stageOf,
} from '@intercity/domain/rental-inspections';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { recordInspection } from '../../api/rentals';
import { ActionButton } from '../../components/ActionButton';
import { ChoiceField } from '../../components/inputs/ChoiceField';
import { TextField } from '../../components/inputs/TextField';
import { Toggle } from '../../components/inputs/Toggle';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { discardDraft, draftOr, useDraft } from '../../hooks/useDraft';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { carName } from '../../i18n/carText';
import { formatFuel, formatKm } from '../../i18n/rentalLines';
import type { ScreenProps } from '../../navigation/screenTable';
import { EvidenceField } from './EvidenceField';
import type { SituationProps } from './situation';
import { backToRental, WithRental } from './WithRental';

const FUEL_LEVELS = [0, 25, 50, 75, 100];

/** A new record closes the form even if its reply was lost. So does the returned function. */
function useLeaveOnceRecorded(rentalId: string, recordId: string | undefined): () => void {
  const navigation = useNavigation();
  const [openedOn, setOpenedOn] = useState<string | null | undefined>(recordId);
  const isRecorded = recordId !== openedOn;
  useEffect(() => {
    if (isRecorded) navigation.dispatch(backToRental(rentalId));
  }, [isRecorded, navigation, rentalId]);
  return () => setOpenedOn(null);
}

const InspectionForm = ({ situation: { rental, role } }: SituationProps): ReactNode => {
  const [stage] = useState(stageOf(rental) ?? 'handover');
  const { id, [stage]: sent } = rental;
  const before = stage === 'return' ? (rental.handover ?? undefined) : undefined;
  const asksForLicence = mustSeeLicence(rental, role, rental.renter);
  const [isUploading, setUploading] = useState(false);

  const draftKey = `${id}/${stage}`;
  const form = useForm(
    draftOr(draftKey, {
      photoUrls: sent?.photoUrls ?? [],
      odometer: String(sent?.odometer ?? ''),
      fuelPercent: sent?.fuelPercent,
      note: sent?.note ?? '',
      licenceSeen: rental.licenceSeen,
    }),
    {
      photoUrls: readInspectionPhotos,
      odometer: (odometer) => readOdometer(odometer, rental),
      fuelPercent: (percent) => readWholeNumber(percent, FUEL_PERCENT),
      note: readConditionNote,
      licenceSeen: (isSeen) => asksForLicence && readLicenceSeen(isSeen),
    },
  );
  useDraft(draftKey, form);

  const leave = useLeaveOnceRecorded(id, sent?.id);
  const send = (): Promise<void> =>
    form.submit(async (record) => {
      await recordInspection({ id, body: { stage, ...record } });
      discardDraft(draftKey);
      leave();
    });

  return (
    <Screen
      title={t(`rentals.stages.${stage}.record`)}
      subtitle={carName(rental.car)}
      footer={
        <ActionButton
          label={t('rentals.condition.send')}
          disabledReason={isUploading ? t('common.photo.wait') : undefined}
          onPress={send}
        />
      }
    >
      <Text tone="muted">{t(`rentals.stages.${stage}.advice`)}</Text>
      <EvidenceField
        {...form.bind('photoUrls')}
        rentalId={id}
        label={t('rentals.condition.photos')}
        onBusyChange={setUploading}
      />
      <TextField
        {...form.bind('odometer')}
        label={t('rentals.condition.odometer')}
        hint={before && t('rentals.condition.atHandover', { value: formatKm(before.odometer) })}
        inputMode="numeric"
        unit={t('rentals.condition.km')}
      />
      <ChoiceField
        {...form.bind('fuelPercent')}
        label={t('rentals.condition.fuel')}
        hint={
          before && t('rentals.condition.atHandover', { value: formatFuel(before.fuelPercent) })
        }
        options={FUEL_LEVELS}
        labelOf={formatFuel}
      />
      <TextField
        {...form.bind('note')}
        multiline
        label={t('common.optional', { label: t('rentals.condition.note') })}
        hint={t('rentals.condition.noteHint')}
      />
      {asksForLicence && (
        <Toggle
          {...form.bind('licenceSeen')}
          label={t('rentals.licence.confirm')}
          hint={t('rentals.licence.hint')}
        />
      )}
    </Screen>
  );
};

export const InspectionScreen = ({ route }: ScreenProps<'RentalInspection'>): ReactNode => (
  <WithRental rentalId={route.params.rentalId} action="inspect">
    {(situation) => <InspectionForm situation={situation} />}
  </WithRental>
);
