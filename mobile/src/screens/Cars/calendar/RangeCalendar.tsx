import type { DateRange } from '@intercity/domain/calendar';
import {
  calendarWindow,
  CAR_DAY_STATES,
  type CarDayState,
  type CarPeriod,
  stateOn,
} from '@intercity/domain/car-calendar';
import type { ReactNode } from 'react';
import { Row, Stack } from '../../../components/Layout';
import { Pill } from '../../../components/Pill';
import { t } from '../../../i18n';
import { CalendarDay, DAY_MARKS } from './CalendarDay';
import { MonthGrid } from './MonthGrid';
import { rangeAfterTap } from './rangeAfterTap';

interface RangeCalendarProps {
  value: DateRange | undefined;
  onChange(range: DateRange | undefined): void;
  periods?: readonly CarPeriod[];
  /** An owner sees why each day is marked, and may select blocked days to free them. */
  forOwner?: boolean;
}

/** Marked days stay tappable, so that the screen can say what a range overlaps. */
export const RangeCalendar = ({
  value,
  onChange,
  periods = [],
  forOwner,
}: RangeCalendarProps): ReactNode => {
  const limits = calendarWindow(new Date());
  const legend = CAR_DAY_STATES.filter((state) => periods.some((period) => period.state === state));
  const nameOf = (state: CarDayState): string =>
    t(`cars.calendar.${forOwner ? state : 'unavailable'}`);

  return (
    <Stack gap="sm">
      <MonthGrid
        opensAt={(value ?? limits).startDate}
        limits={limits}
        renderDay={(date) => {
          const isOutside = date < limits.startDate || date > limits.endDate;
          const state = isOutside ? undefined : stateOn(date, periods);
          return (
            <CalendarDay
              date={date}
              state={state}
              stateName={state && nameOf(state)}
              selection={value}
              clashes={state === 'rented' || (state === 'blocked' && !forOwner)}
              disabled={isOutside}
              onPress={() => onChange(rangeAfterTap(value, date))}
            />
          );
        }}
      />
      {legend.length > 0 && (
        <Row wrap>
          {legend.map((state) => (
            <Pill key={state} {...DAY_MARKS[state]} label={nameOf(state)} />
          ))}
        </Row>
      )}
    </Stack>
  );
};
