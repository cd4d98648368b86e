import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { createCar } from '../../api/cars';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Stack } from '../../components/Layout';
import { DiscardDraftButton } from '../../components/steps/DiscardDraftButton';
import { type StepDraft, useResumedDraft } from '../../components/steps/useResumedDraft';
import { StepScreen } from '../../components/steps/StepScreen';
import { type Steps, useSteps } from '../../components/steps/useSteps';
import { showToast } from '../../components/Toasts';
import { discardDraft, useDraft } from '../../hooks/useDraft';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { CAR_DRAFT } from './listing/carDraft';
import { BLANK_CAR, type CarForm, type TypedCar, useCarForm } from './listing/carForm';
import { FIELDS_OF_STEP, type ListingStep, QUESTIONS } from './listing/listingSteps';

const FRESH: StepDraft<TypedCar, ListingStep> = { values: BLANK_CAR, trail: ['basics'] };

interface PublishButtonProps {
  form: CarForm;
  steps: Steps<ListingStep>;
  isUploading: boolean;
  onPublish(): Promise<void>;
}

/** Leads first to any earlier step that stands in the way. */
const PublishButton = ({ form, steps, isUploading, onPublish }: PublishButtonProps): ReactNode => {
  const errorIn = (step: ListingStep): string | undefined =>
    FIELDS_OF_STEP[step].map((name) => form.bind(name).error).find(Boolean);
  const faultyStep = steps.all.find(errorIn);
  if (faultyStep) {
    return (
      <>
        <Callout tone="danger" icon="alert-circle" message={errorIn(faultyStep) ?? ''} />
        <Button
          icon="pencil"
          label={t(`cars.listing.steps.${faultyStep}`)}
          onPress={() => steps.open(faultyStep)}
        />
      </>
    );
  }
  return isUploading ? (
    <Button
      variant="secondary"
      icon="cloud-upload-outline"
      label={t('cars.listing.stillUploading')}
      onPress={() => steps.open('photos')}
    />
  ) : (
    <ActionButton label={t('cars.listing.publish')} onPress={onPublish} />
  );
};

export const ListCarScreen = ({ navigation }: ScreenProps<'ListCar'>): ReactNode => {
  const start = useResumedDraft(CAR_DRAFT, FRESH);
  const form = useCarForm(start.values);
  const steps = useSteps(form, FIELDS_OF_STEP, start.trail);
  useDraft(CAR_DRAFT, { values: { values: form.values, trail: steps.trail } });
  const [isUploading, setUploading] = useState(false);
  const allowLeaving = useLeaveGuard(isUploading);

  const leave = (): void => {
    allowLeaving();
    navigation.goBack();
  };
  const publish = (): Promise<void> =>
    form.submit(async (body) => {
      await createCar({ body });
      discardDraft(CAR_DRAFT);
      showToast(t('cars.listing.published'));
      navigation.popTo('MyCars');
    });

  const Question = QUESTIONS[steps.current];
  const fields = { form, onUploadingChange: setUploading };
  const isOnPhotos = steps.current === 'photos';
  return (
    <StepScreen
      title={t('cars.listing.title')}
      subtitle={t(`cars.listing.steps.${steps.current}`)}
      actions={
        <DiscardDraftButton
          label={t('cars.listing.discard')}
          draftKey={CAR_DRAFT}
          onDiscarded={leave}
        />
      }
      steps={steps}
      submitButton={
        <PublishButton form={form} steps={steps} isUploading={isUploading} onPublish={publish} />
      }
    >
      {!isOnPhotos && <Question {...fields} />}
      {/* Photos go on uploading while the other steps are filled in. */}
      <Stack style={!isOnPhotos && styles.hidden}>
        <QUESTIONS.photos {...fields} />
      </Stack>
    </StepScreen>
  );
};

const styles = StyleSheet.create({ hidden: { display: 'none' } });
