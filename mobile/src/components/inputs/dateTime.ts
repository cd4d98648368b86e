import type { CalendarDate } from '@intercity/domain/calendar';
import type { Binding } from '../../hooks/useForm';
import { formatClock, formatDate } from '../../i18n/format';
import type { IconName } from '../Icon';
import type { FieldProps } from './Field';

/** The value is `YYYY-MM-DD` or `HH:mm` on a Cairo clock, or empty. */
export interface DateTimeFieldProps extends FieldProps, Binding<string> {
  mode: 'date' | 'time';
  min?: CalendarDate;
  max?: CalendarDate;
}

export function faceOf(
  mode: DateTimeFieldProps['mode'],
  value: string,
): { icon: IconName; text: string } {
  return mode === 'date'
    ? { icon: 'calendar-outline', text: value && formatDate(value) }
    : { icon: 'time-outline', text: value && formatClock(value) };
}
