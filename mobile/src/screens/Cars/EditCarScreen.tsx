import type { CarDetails } from '@intercity/api-client';
import { type ReactNode, useState } from 'react';
import { updateCar, useCar } from '../../api/cars';
import { ActionButton } from '../../components/ActionButton';
import { Stack } from '../../components/Layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { asTyped, useCarForm } from './listing/carForm';
import { QUESTIONS } from './listing/listingSteps';

// A listed car's days are changed on its calendar, where its rentals show too.
const PARTS = (['basics', 'photos', 'price', 'handover'] as const).map((name) => ({
  name,
  Fields: QUESTIONS[name],
}));

const CarEditor = ({ car, onSaved }: { car: CarDetails; onSaved(): void }): ReactNode => {
  const form = useCarForm(asTyped(car));
  const [isUploading, setUploading] = useState(false);
  const allowLeaving = useLeaveGuard(form.isDirty || isUploading);
  const save = (): Promise<void> =>
    form.submit(async ({ blockedDates, ...body }) => {
      await updateCar({ id: car.id, body });
      showToast(t('common.saved'));
      allowLeaving();
      onSaved();
    });

  return (
    <Screen
      title={t('cars.manage.edit')}
      subtitle={t('cars.manage.editNote')}
      footer={
        <ActionButton
          label={t('common.save')}
          disabledReason={isUploading ? t('common.photo.wait') : undefined}
          onPress={save}
        />
      }
    >
      <Stack gap="xl">
        {PARTS.map(({ name, Fields }) => (
          <Section key={name} title={t(`cars.listing.steps.${name}`)}>
            <Fields form={form} onUploadingChange={setUploading} />
          </Section>
        ))}
      </Stack>
    </Screen>
  );
};

export const EditCarScreen = ({ route, navigation }: ScreenProps<'EditCar'>): ReactNode => (
  <LoadedScreen title={t('cars.manage.edit')} query={useCar({ id: route.params.carId })}>
    {(car) => <CarEditor car={car} onSaved={navigation.goBack} />}
  </LoadedScreen>
);
