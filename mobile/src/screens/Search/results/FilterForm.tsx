import { optional } from '@intercity/domain/input';
import { isVerifiedWoman } from '@intercity/domain/people';
import { TIMES_OF_DAY, TRIP_WISHES, type TripWish } from '@intercity/domain/trip-search';
import type { ReactNode } from 'react';
import { useMe } from '../../../api/account';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { ChoiceField } from '../../../components/inputs/ChoiceField';
import { Field } from '../../../components/inputs/Field';
import { PoundsField } from '../../../components/inputs/PoundsField';
import { Row } from '../../../components/Layout';
import { type Binding, useForm } from '../../../hooks/useForm';
import { t } from '../../../i18n';
import { type Filters, NO_FILTERS, readMaxPrice } from './params';

function labelOf(wish: TripWish): string {
  if (wish === 'largeLuggage') return t('trips.rules.luggageSizes.large');
  return wish === 'sharedCost' ? t('search.filters.sharedCost') : t(`trips.rules.${wish}`);
}

const WishesField = ({ value, onChange }: Binding<TripWish[]>): ReactNode => {
  const seesWomenOnly = isVerifiedWoman(useMe());
  const toggle = (wish: TripWish): void =>
    onChange(value.includes(wish) ? value.filter((other) => other !== wish) : [...value, wish]);
  return (
    <Field label={t('search.filters.wishes')}>
      <Row wrap>
        {TRIP_WISHES.filter((wish) => wish !== 'womenOnly' || seesWomenOnly).map((wish) => (
          <Chip
            key={wish}
            label={labelOf(wish)}
            isSelected={value.includes(wish)}
            onPress={() => toggle(wish)}
          />
        ))}
      </Row>
    </Field>
  );
};

interface FilterFormProps {
  initial: Filters;
  onApply(filters: Filters): void;
}

export const FilterForm = ({ initial, onApply }: FilterFormProps): ReactNode => {
  const form = useForm(
    { ...initial, maxPrice: initial.maxPrice?.toString() ?? '' },
    { maxPrice: optional(readMaxPrice) },
  );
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
      <WishesField {...form.bind('wishes')} />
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
