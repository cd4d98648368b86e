import type { CalendarDate, DateRange } from '@intercity/domain/calendar';
import type { CarDayState } from '@intercity/domain/car-calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatDate } from '../../../i18n/format';
import { useTint } from '../../../theme/accent';
import { radius } from '../../../theme/metrics';

/** Each state has an icon, so that colour is never the only sign of it. */
export const DAY_MARKS = {
  rented: { tone: 'success', icon: 'key' },
  blocked: { tone: 'neutral', icon: 'lock-closed' },
  requested: { tone: 'warning', icon: 'time' },
} as const satisfies Record<CarDayState, object>;

interface CalendarDayProps {
  date: CalendarDate;
  state?: CarDayState;
  stateName?: string;
  selection?: DateRange;
  /** The day cannot be part of the selection, and shows that when it is. */
  clashes: boolean;
  disabled: boolean;
  onPress(): void;
}

export const CalendarDay = ({
  date,
  state,
  stateName,
  selection,
  clashes,
  ...touch
}: CalendarDayProps): ReactNode => {
  const mark = state && DAY_MARKS[state];
  const isSelected = !!selection && selection.startDate <= date && date <= selection.endDate;
  const [isFirst, isLast] = [date === selection?.startDate, date === selection?.endDate];
  const selectedTone = clashes ? 'danger' : 'accent';
  const tone = isSelected ? selectedTone : mark?.tone;
  const { solid, fill } = useTint(tone);
  const ink = isFirst || isLast ? 'onAccent' : tone;

  return (
    <Touchable
      {...touch}
      role="checkbox"
      aria-checked={isSelected}
      aria-label={stateName ? `${formatDate(date)}: ${stateName}` : formatDate(date)}
      style={[
        styles.day,
        tone && { backgroundColor: isFirst || isLast ? solid : fill },
        (!isSelected || isFirst) && styles.roundStart,
        (!isSelected || isLast) && styles.roundEnd,
      ]}
    >
      <Text variant="strong" tone={ink} maxFontSizeMultiplier={1.3}>
        {Number(date.slice(-2))}
      </Text>
      {mark && <Icon name={mark.icon} size={10} tone={ink} />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: { minWidth: 0, alignItems: 'center' },
  roundStart: { borderTopStartRadius: radius.control, borderBottomStartRadius: radius.control },
  roundEnd: { borderTopEndRadius: radius.control, borderBottomEndRadius: radius.control },
});
