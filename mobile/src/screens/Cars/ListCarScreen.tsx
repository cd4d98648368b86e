import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StepProgress } from '../../components/StepProgress';
import { showToast } from '../../components/Toasts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { DiscardDraftButton } from './listing/DiscardDraftButton';
import { LISTING_STEPS } from './listing/listingSteps';
import { useListingFlow } from './listing/useListingFlow';

const PHOTOS_STEP = LISTING_STEPS.findIndex(({ name }) => name === 'photos');

export const ListCarScreen = ({ navigation }: ScreenProps<'ListCar'>): ReactNode => {
  const [isUploading, setUploading] = useState(false);
  const allowLeaving = useLeaveGuard(isUploading);
  const { form, step, goTo, goOn, publish } = useListingFlow(() => {
    showToast(t('cars.listing.published'));
    navigation.popTo('MyCars');
  });
  const leave = (): void => {
    allowLeaving();
    navigation.goBack();
  };
  const finish = isUploading ? (
    <Button
      variant="secondary"
      icon="cloud-upload-outline"
      label={t('cars.listing.stillUploading')}
      onPress={() => goTo(PHOTOS_STEP)}
    />
  ) : (
    <ActionButton label={t('cars.listing.publish')} onPress={publish} />
  );
  const isLast = step === LISTING_STEPS.length - 1;

  return (
    <Screen
      title={t('cars.listing.title')}
      subtitle={t('cars.listing.draftKept')}
      onBack={step > 0 ? () => goTo(step - 1) : undefined}
      actions={<DiscardDraftButton onDiscarded={leave} />}
      footer={isLast ? finish : <Button label={t('common.continue')} onPress={goOn} />}
    >
      <StepProgress step={step} count={LISTING_STEPS.length} />
      {LISTING_STEPS.map(
        ({ name, Fields }, index) =>
          // Photos go on uploading while the later steps are filled in.
          (index === step || index === PHOTOS_STEP) && (
            <Stack key={name} style={index !== step && styles.hidden}>
              <Section title={t(`cars.listing.steps.${name}`)}>
                <Fields form={form} onUploadingChange={setUploading} />
              </Section>
            </Stack>
          ),
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ hidden: { display: 'none' } });
