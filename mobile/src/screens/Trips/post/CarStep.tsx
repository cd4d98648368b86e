import type { VehicleView } from '@intercity/api-client';
import { seatsToOffer } from '@intercity/domain/vehicle';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { useVehicles } from '../../../api/vehicles';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Field } from '../../../components/inputs/Field';
import { Stepper } from '../../../components/inputs/Stepper';
import { Toggle } from '../../../components/inputs/Toggle';
import { Stack } from '../../../components/Layout';
import { Loaded } from '../../../components/Loaded';
import { Touchable } from '../../../components/Touchable';
import { VehicleSummary } from '../../../components/trips/VehicleSummary';
import { t } from '../../../i18n';
import { AddVehicleButton } from '../AddVehicleButton';
import type { StepProps } from './steps';

const CarAndSeats = ({ form, vehicles }: StepProps & { vehicles: VehicleView[] }): ReactNode => {
  const [vehicleId, seats, twoInBack] = [
    form.bind('vehicleId'),
    form.bind('seatsTotal'),
    form.bind('twoInBack'),
  ];
  const chosen = vehicles.find(({ id }) => id === vehicleId.value);

  const choose = (vehicle: VehicleView, keepsMiddleFree = twoInBack.value): void => {
    vehicleId.onChange(vehicle.id);
    twoInBack.onChange(keepsMiddleFree);
    seats.onChange(Math.min(seats.value, seatsToOffer(vehicle, keepsMiddleFree).max));
  };

  // The newest vehicle is the likely one, and certainly so when it was added from this step.
  const [newest] = vehicles;
  const newestAtFirst = useRef(newest?.id);
  const offerNewest = useEffectEvent(() => {
    if (newest && (!chosen || newest.id !== newestAtFirst.current)) choose(newest);
  });
  useEffect(() => offerNewest(), [newest?.id]);

  if (!newest) {
    return (
      <EmptyState title={t('trips.vehicles.emptyTitle')} message={t('trips.vehicles.empty')} />
    );
  }
  return (
    <>
      <Field error={vehicleId.error}>
        <Stack role="radiogroup" aria-label={t('trips.vehicles.title')}>
          {vehicles.map((vehicle) => (
            <Touchable
              key={vehicle.id}
              role="radio"
              aria-checked={vehicle === chosen}
              onPress={() => choose(vehicle)}
            >
              <Card tone={vehicle === chosen ? 'accent' : undefined}>
                <VehicleSummary
                  car={vehicle}
                  icon={vehicle === chosen ? 'radio-button-on' : 'radio-button-off'}
                />
              </Card>
            </Touchable>
          ))}
        </Stack>
      </Field>
      <AddVehicleButton variant="secondary" />
      {chosen && (
        <Card>
          <Stepper
            {...seats}
            label={t('trips.post.seats')}
            range={seatsToOffer(chosen, twoInBack.value)}
          />
          <Toggle
            {...twoInBack}
            label={t('trips.rules.twoInBack')}
            hint={t('trips.post.twoInBackHint')}
            onChange={(isOn) => choose(chosen, isOn)}
          />
        </Card>
      )}
    </>
  );
};

export const CarStep = ({ form }: StepProps): ReactNode => (
  <Loaded query={useVehicles()}>
    {({ items }) => <CarAndSeats form={form} vehicles={items} />}
  </Loaded>
);
