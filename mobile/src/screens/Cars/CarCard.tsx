import type { CarMatch } from '@intercity/api-client';
import { type DateRange, dayCount } from '@intercity/domain/calendar';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CarCover } from '../../components/CarCover';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Fact';
import { Divider, Stack } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatMoney } from '../../i18n/format';
import { space } from '../../theme/metrics';
import { CarHeadline } from './CarHeadline';

export const CarCard = ({ car, range }: { car: CarMatch; range?: DateRange }): ReactNode => {
  const navigation = useNavigation();
  return (
    <Card
      onPress={() => navigation.navigate('CarDetail', { carId: car.id, ...range })}
      style={styles.card}
    >
      <CarCover photoUrl={car.photoUrls[0]} style={styles.cover} />
      <Stack gap="sm" style={styles.body}>
        <CarHeadline car={car}>
          {car.distanceKm !== null && (
            <Pill icon="location" label={t('cars.search.away', { km: car.distanceKm })} />
          )}
        </CarHeadline>
        {range && car.amount !== null && (
          <>
            <Divider />
            <Stack gap="none">
              <Fact
                label={t('cars.totalFor', { count: dayCount(range) })}
                value={formatMoney(car.amount)}
              />
              {car.deposit > 0 && (
                <Text variant="caption">{t('cars.plusDeposit', { deposit: car.deposit })}</Text>
              )}
            </Stack>
          </>
        )}
      </Stack>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 2, borderRadius: 0 },
  body: { padding: space.lg, paddingTop: 0 },
});
