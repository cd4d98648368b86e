import { addDays, type CalendarDate } from '@intercity/domain/calendar';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';

/** "Today" or "Tomorrow", when the date is one of them. */
export function nearDayName(date: CalendarDate, today: CalendarDate): string | undefined {
  if (date === today) return t('search.today');
  return date === addDays(today, 1) ? t('search.tomorrow') : undefined;
}

export function dateAndSeats({ date, seats }: { date?: CalendarDate; seats: number }): string {
  const day = date ? formatDate(date) : t('search.nextAvailable');
  return `${day} · ${t('common.units.seats', { count: seats })}`;
}
