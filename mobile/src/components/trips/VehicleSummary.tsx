import type { TripCar } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Icon, type IconName } from '../Icon';
import { Row, Stack } from '../Layout';
import { Text } from '../Text';
import { isolated } from '../../i18n/format';

const NO_BREAK_SPACE = '\u00A0';

interface VehicleSummaryProps {
  car: TripCar;
  /** At the far end. */
  icon?: IconName;
}

export const VehicleSummary = ({ car, icon }: VehicleSummaryProps): ReactNode => (
  <Row gap="md">
    <Icon name="car-sport" size={26} tone="accent" />
    <Stack gap="none" grow>
      <Text variant="strong">{isolated(`${car.make} ${car.model} ${car.year}`)}</Text>
      <Text variant="caption">
        {[car.color, car.plate?.replaceAll(' ', NO_BREAK_SPACE)]
          .filter((fact) => fact !== undefined)
          .map(isolated)
          .join(' · ')}
      </Text>
    </Stack>
    {icon && <Icon name={icon} tone="accent" />}
  </Row>
);
