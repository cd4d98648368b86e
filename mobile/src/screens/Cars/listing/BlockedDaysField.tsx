import type { ReactNode } from 'react';
import { Field } from '../../../components/inputs/Field';
import { toggled } from '../../../components/inputs/MultiChoiceField';
import { t } from '../../../i18n';
import { RangeCalendar } from '../calendar/RangeCalendar';
import type { CarForm } from './carForm';

/** Each tap takes effect at once, so no selection can be left behind unsaved. */
export const BlockedDaysField = ({ form }: { form: CarForm }): ReactNode => {
  const { value: dates, onChange, error } = form.bind('blockedDates');
  return (
    <Field label={t('cars.hints.blockedDates')} error={error}>
      <RangeCalendar
        forOwner
        value={undefined}
        periods={dates.map((date) => ({ startDate: date, endDate: date, state: 'blocked' }))}
        onChange={(tapped) => tapped && onChange(toggled(dates, tapped.startDate))}
      />
    </Field>
  );
};
