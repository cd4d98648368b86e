import type { CarDetails } from '@intercity/api-client';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { UserText } from '../../../components/UserText';
import { t } from '../../../i18n';
import { FEATURE_ICONS } from '../featureIcons';

export const AboutCar = ({ car }: { car: CarDetails }): ReactNode => {
  const { description, fuelType, features } = car;
  const hasPills = fuelType !== null || features.length > 0;
  if (!description && !hasPills) return null;
  return (
    <Card title={t('cars.detail.about')}>
      {description !== null && <UserText>{description}</UserText>}
      {hasPills && (
        <Row wrap>
          {fuelType && <Pill icon="water-outline" label={t(`cars.fuel.${fuelType}`)} />}
          {features.map((feature) => (
            <Pill
              key={feature}
              icon={FEATURE_ICONS[feature]}
              label={t(`cars.features.${feature}`)}
            />
          ))}
        </Row>
      )}
    </Card>
  );
};
