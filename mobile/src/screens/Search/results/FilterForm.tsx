import { optional } from '@intercity/domain/input';
import { isVerifiedWoman } from '@intercity/domain/people';
import { TIMES_OF_DAY, TRIP_WISHES, type TripWish } from '@intercity/domain/trip-search';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { MultiChoiceField } from '../../../components/inputs/MultiChoiceField';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { Row } from '../../../components/Layout';
import { useForm } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { type Filters, NO_FILTERS, readMaxPrice } from './params';

function labelOf(wish: TripWish): string {
  if (wish === 'largeLuggage') return t('trips.rules.luggageSizes.large');
  return wish === 'sharedCost' ? t('search.filters.sharedCost') : t(`trips.rules.${wish}`);
}

interface FilterFormProps {
  initial: Filters;
  onApply(filters: Filters): void;
}

export const FilterForm = ({ initial, onApply }: FilterFormProps): ReactNode => {
  const form = useForm(
    { ...initial, maxPrice: initial.maxPrice?.toString() ?? '' },
    { maxPrice: optional(readMaxPrice) },
  );
  const seesWomenOnly = isVerifiedWoman(useMe());
  const timeOfDay = form.bind('timeOfDay');
  return (
    <>
      <ChoiceField
        label={t('search.filters.timeOfDay')}
        options={TIMES_OF_DAY}
        labelOf={(time) => t(`search.filters.times.${time}`)}
        value={timeOfDay.value}
        onChange={(time) => timeOfDay.onChange(time === timeOfDay.value ? undefined : time)}
      />
      <PoundsField
        label={t('search.filters.maxPrice')}
        placeholder={t('search.filters.anyPrice')}
        {...form.bind('maxPrice')}
      />
      <MultiChoiceField
        label={t('search.filters.wishes')}
        options={TRIP_WISHES.filter((wish) => wish !== 'womenOnly' || seesWomenOnly)}
        labelOf={labelOf}
        {...form.bind('wishes')}
      />
      <Row>
        <Button
          grow
          variant="secondary"
          label={t('search.filters.clear')}
          onPress={() => onApply(NO_FILTERS)}
        />
        <Button grow label={t('search.filters.apply')} onPress={() => void form.submit(onApply)} />
      </Row>
    </>
  );
};
