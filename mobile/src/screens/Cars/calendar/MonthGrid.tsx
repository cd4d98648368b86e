import type { CalendarDate, DateRange } from '@intercity/domain/calendar';
import { monthStart, weeksAround } from '@intercity/domain/months';
import { type ReactNode, useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { isRtl, t } from '../../../i18n';
import { formatDateParts, formatMonth } from '../../../i18n/format';

interface MonthGridProps {
  opensAt: CalendarDate;
  limits: DateRange;
  renderDay(date: CalendarDate): ReactNode;
}

/** Arabic has no short weekdays, but its calendars drop the article. */
function weekdayName(date: CalendarDate): string {
  const name = formatDateParts(date, { weekday: 'short' });
  return isRtl() ? name.replace(/^ال/, '') : name;
}

/** One month at a time. It works on Cairo dates as text, so the phone's zone plays no part. */
export const MonthGrid = ({ opensAt, limits, renderDay }: MonthGridProps): ReactNode => {
  const [month, setMonth] = useState(monthStart(opensAt));
  const weeks = weeksAround(month);
  return (
    <Stack gap="xs">
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('cars.calendar.previousMonth')}
          disabled={month <= limits.startDate}
          onPress={() => setMonth(monthStart(month, -1))}
        />
        <Text variant="strong" aria-live="polite" centered grow>
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('cars.calendar.nextMonth')}
          disabled={monthStart(month, 1) > limits.endDate}
          onPress={() => setMonth(monthStart(month, 1))}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Text key={date} variant="caption" allowFontScaling={false} centered grow>
            {weekdayName(date)}
          </Text>
        ))}
      </Row>
      {weeks.map((week) => (
        <Row key={week[0]} gap="none">
          {week.map((date) => (
            <Stack key={date} grow>
              {monthStart(date) === month && renderDay(date)}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
};
