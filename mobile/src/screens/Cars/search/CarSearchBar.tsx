import { CAR_SORTS } from '@intercity/domain/cars';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { boxStyles } from '../../../components/inputs/Field';
import { PlacePickerModal } from '../../../components/inputs/PlacePickerModal';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { SortAndFilter } from '../../../components/SortAndFilter';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { formatDateRange, formatPlace } from '../../../i18n/format';
import { space } from '../../../theme/metrics';
import { changeCarCriteria, countFilters, useCarCriteria } from './carCriteria';
import { DatesChoice } from './DatesChoice';
import { FiltersForm } from './FiltersForm';

interface CriterionProps {
  label: string;
  value: string;
  onPress(): void;
}

const Criterion = ({ label, value, onPress }: CriterionProps): ReactNode => (
  <Touchable aria-label={`${label}: ${value}`} onPress={onPress} style={styles.criterion}>
    <Text variant="caption" tone="accent">
      {label}
    </Text>
    <Text variant="strong">{value}</Text>
  </Touchable>
);

export const CarSearchBar = (): ReactNode => {
  const { cityPlaceId, range, sort, filters } = useCarCriteria();
  const [choosing, setChoosing] = useState<'place' | 'dates' | 'filters'>();
  const close = (): void => setChoosing(undefined);

  return (
    <>
      <Row style={[boxStyles.box, styles.bar]}>
        <Criterion
          label={t('cars.search.where')}
          value={cityPlaceId ? formatPlace(cityPlaceId) : t('cars.search.anywhere')}
          onPress={() => setChoosing('place')}
        />
        <Criterion
          label={t('cars.search.when')}
          value={range ? formatDateRange(range) : t('cars.search.anyDates')}
          onPress={() => setChoosing('dates')}
        />
        {(cityPlaceId ?? range) !== undefined && (
          <IconButton
            icon="close"
            label={t('cars.search.clear')}
            onPress={() => changeCarCriteria({ cityPlaceId: undefined, range: undefined })}
          />
        )}
      </Row>
      <SortAndFilter
        options={CAR_SORTS}
        labelOf={(option) => t(`cars.search.sort.${option}`)}
        value={sort}
        onChange={(chosen) => changeCarCriteria({ sort: chosen })}
        filterCount={countFilters(filters)}
        onOpenFilters={() => setChoosing('filters')}
      />

      {choosing === 'place' && (
        <PlacePickerModal
          title={t('cars.search.where')}
          governorates
          onChoose={(placeId) => changeCarCriteria({ cityPlaceId: placeId })}
          onClose={close}
        />
      )}
      <Sheet isOpen={choosing === 'dates'} title={t('cars.chooseDates')} onClose={close}>
        <DatesChoice onDone={close} />
      </Sheet>
      <Sheet isOpen={choosing === 'filters'} title={t('search.filters.title')} onClose={close}>
        <FiltersForm onDone={close} />
      </Sheet>
    </>
  );
};

const styles = StyleSheet.create({
  bar: { paddingEnd: space.sm },
  criterion: { flex: 1, paddingVertical: space.sm },
});
