import type { VehicleView } from '@intercity/api-client';
import { readText, readWholeNumber } from '@intercity/domain/input';
import {
  detailsOf,
  modelYears,
  readPlate,
  VEHICLE_SEATS,
  VEHICLE_TEXT_LENGTH,
} from '@intercity/domain/vehicle';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { addVehicle, removeVehicle, replaceVehicle, useVehicles } from '../../api/vehicles';
import { ActionButton } from '../../components/ActionButton';
import { Stepper } from '../../components/inputs/Stepper';
import { TextField } from '../../components/inputs/TextField';
import { Row, Stack } from '../../components/Layout';
import { LoadedScreen } from '../../components/LoadedScreen';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';

const BLANK = { make: '', model: '', year: '', color: '', plate: '', seats: 5 };

const readWords = (typed: string): string => readText(typed, VEHICLE_TEXT_LENGTH);

const VehicleForm = ({ vehicle }: { vehicle?: VehicleView }): ReactNode => {
  const navigation = useNavigation();
  const form = useForm(vehicle ? { ...detailsOf(vehicle), year: String(vehicle.year) } : BLANK, {
    make: readWords,
    model: readWords,
    year: (year) => readWholeNumber(year, modelYears(new Date())),
    color: readWords,
    plate: readPlate,
  });
  const allowLeaving = useLeaveGuard(form.isDirty);
  const leave = (): void => {
    allowLeaving();
    navigation.goBack();
  };
  const save = (): Promise<void> =>
    form.submit((body) =>
      (vehicle ? replaceVehicle({ id: vehicle.id, body }) : addVehicle({ body })).then(leave),
    );
  const half = (name: 'make' | 'model' | 'year' | 'color'): ReactNode => (
    <Stack grow>
      <TextField
        {...form.bind(name)}
        label={t(`trips.vehicles.${name}`)}
        placeholder={t(`trips.vehicles.examples.${name}`)}
        inputMode={name === 'year' ? 'numeric' : 'text'}
      />
    </Stack>
  );

  return (
    <Screen
      title={t(vehicle ? 'trips.vehicles.edit' : 'trips.vehicles.add')}
      footer={<ActionButton label={t('common.save')} onPress={save} />}
    >
      <Row align="flex-start">
        {half('make')}
        {half('model')}
      </Row>
      <Row align="flex-start">
        {half('year')}
        {half('color')}
      </Row>
      <TextField
        {...form.bind('plate')}
        label={t('trips.vehicles.plate')}
        placeholder={t('trips.vehicles.examples.plate')}
        hint={t('trips.vehicles.plateHint')}
        autoCorrect={false}
      />
      <Stepper {...form.bind('seats')} label={t('trips.vehicles.seats')} range={VEHICLE_SEATS} />
      {vehicle && (
        <>
          <Text variant="caption">{t('trips.vehicles.frozen')}</Text>
          <ActionButton
            variant="danger"
            label={t('trips.vehicles.remove')}
            asks={{
              title: t('trips.vehicles.removeTitle'),
              message: t('trips.vehicles.frozen'),
              confirmLabel: t('common.remove'),
              isDestructive: true,
            }}
            onPress={() => removeVehicle({ id: vehicle.id }).then(leave)}
          />
        </>
      )}
    </Screen>
  );
};

const SavedVehicle = ({ vehicleId }: { vehicleId: string }): ReactNode => (
  <LoadedScreen title={t('trips.vehicles.edit')} query={useVehicles()}>
    {({ items }) => <VehicleForm vehicle={items.find(({ id }) => id === vehicleId)} />}
  </LoadedScreen>
);

export const VehicleScreen = ({ route }: ScreenProps<'Vehicle'>): ReactNode =>
  route.params?.vehicleId ? <SavedVehicle vehicleId={route.params.vehicleId} /> : <VehicleForm />;
