import type { ReactNode } from 'react';
import { useVehicles } from '../../api/vehicles';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { VehicleSummary } from '../../components/trips/VehicleSummary';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { AddVehicleButton } from './AddVehicleButton';

export const VehiclesScreen = ({ navigation }: ScreenProps<'Vehicles'>): ReactNode => {
  const vehicles = useVehicles();
  return (
    <Screen
      title={t('trips.vehicles.title')}
      onRefresh={vehicles.refetch}
      footer={<AddVehicleButton />}
    >
      <Loaded query={vehicles}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              title={t('trips.vehicles.emptyTitle')}
              message={t('trips.vehicles.empty')}
            />
          ) : (
            items.map((vehicle) => (
              <Card
                key={vehicle.id}
                onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
              >
                <VehicleSummary car={vehicle} icon="chevron-forward" />
              </Card>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
};
