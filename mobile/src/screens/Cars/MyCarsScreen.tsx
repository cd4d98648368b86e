import type { ReactNode } from 'react';
import { useMyCars } from '../../api/cars';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/screenTable';
import { ListCarButton } from './ListCarButton';
import { OwnCarCard } from './owner/OwnCarCard';

export const MyCarsScreen = ({ navigation }: ScreenProps<'MyCars'>): ReactNode => (
  <Screen title={t('cars.mine.title')} scrolls={false} footer={<ListCarButton />}>
    <PagedList
      query={useMyCars()}
      renderItem={(car) => (
        <OwnCarCard car={car} onPress={() => navigation.navigate('MyCar', { carId: car.id })} />
      )}
      empty={<EmptyState title={t('cars.mine.none')} message={t('cars.mine.pitch')} />}
    />
  </Screen>
);
