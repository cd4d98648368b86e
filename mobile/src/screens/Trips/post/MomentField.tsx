import { addDays, type CalendarDate, weekdayOf, WEEKDAYS } from '@intercity/domain/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Choices } from '../../../components/inputs/ChoiceField';
import { DateTimeField } from '../../../components/inputs/DateTimeField';
import { Field } from '../../../components/inputs/Field';
import { Row, Stack } from '../../../components/Layout';
import type { Binding } from '../../../hooks/useForm';
import { useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatWeekday } from '../../../i18n/format';
import { nearDayName } from '../../Search/days';
import type { DateAndTime } from './draft';

interface MomentFieldProps extends Binding<DateAndTime> {
  dateLabel: string;
  timeLabel: string;
  min: CalendarDate;
}

export const MomentField = ({
  value,
  onChange,
  error,
  dateLabel,
  timeLabel,
  min,
}: MomentFieldProps): ReactNode => (
  <Field error={error}>
    <Row align="flex-start">
      <Stack grow style={styles.date}>
        <DateTimeField
          mode="date"
          label={dateLabel}
          min={min}
          value={value.date}
          onChange={(date) => onChange({ ...value, date })}
        />
      </Stack>
      <Stack grow>
        <DateTimeField
          mode="time"
          label={timeLabel}
          value={value.time}
          onChange={(time) => onChange({ ...value, time })}
        />
      </Stack>
    </Row>
  </Field>
);

/** Any day of the coming week is one tap away. */
export const DepartureField = (field: Binding<DateAndTime>): ReactNode => {
  const today = useToday();
  return (
    <Stack>
      <Choices
        label={t('trips.post.thisWeek')}
        options={WEEKDAYS.map((_, daysAhead) => addDays(today, daysAhead))}
        labelOf={(date) => nearDayName(date, today) ?? formatWeekday(weekdayOf(date))}
        value={field.value.date}
        onChange={(date) => field.onChange({ ...field.value, date })}
      />
      <MomentField
        {...field}
        dateLabel={t('trips.post.date')}
        timeLabel={t('trips.post.time')}
        min={today}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({ date: { flex: 1.3 } });
