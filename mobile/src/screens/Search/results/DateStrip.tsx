import type { TripDay } from '@intercity/api-client';
import { addDays, type CalendarDate, datesIn } from '@intercity/domain/calendar';
import { MOST_TRIPS_COUNTED } from '@intercity/domain/trip-search';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatDate, formatDateParts, formatPounds } from '../../../i18n/format';
import { useTint } from '../../../theme/accent';
import { colors } from '../../../theme/colors';
import { radius, space } from '../../../theme/metrics';
import { largestScale } from '../../../theme/typography';
import { nearDayName } from '../days';

export const DAYS_EITHER_SIDE = 2;

// Five days share the width of a small phone.
const FITTED = {
  centered: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: largestScale.tight,
};
/** Keeps a line's height while its text is on the way. */
const BLANK = '\u00A0';

const priceOf = ({ lowestPrice }: TripDay): string =>
  lowestPrice ? formatPounds(lowestPrice) : '–';

function countOf({ trips }: TripDay): string {
  if (trips === 0) return t('search.days.none');
  return trips < MOST_TRIPS_COUNTED
    ? t('search.days.trips', { count: trips })
    : t('search.days.many', { trips });
}

export function describeDay(day: TripDay): string {
  const { lowestPrice: price } = day;
  return price === null ? countOf(day) : t('search.days.fromPrice', { trips: countOf(day), price });
}

interface DateStripProps {
  firstDate: CalendarDate;
  days: TripDay[];
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

export const DateStrip = memo(function DateStrip({
  firstDate,
  days,
  value,
  onChange,
}: DateStripProps): ReactNode {
  const dates = datesIn({
    startDate: firstDate,
    endDate: addDays(firstDate, 2 * DAYS_EITHER_SIDE),
  });
  const today = useToday();
  const { solid, fill } = useTint();
  return (
    <Row role="radiogroup" aria-label={t('search.form.date')} gap="xs" align="stretch">
      {dates.map((date) => {
        const day = days.find((candidate) => candidate.date === date);
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={date === value}
            aria-label={day ? `${formatDate(date)}: ${describeDay(day)}` : formatDate(date)}
            onPress={() => onChange(date)}
            style={[styles.day, date === value && { borderColor: solid, backgroundColor: fill }]}
          >
            <Text {...FITTED} variant="caption" style={styles.small}>
              {nearDayName(date, today) ?? formatDateParts(date, { weekday: 'short' })}
            </Text>
            <Text
              {...FITTED}
              variant="heading"
              tone={day?.trips === 0 ? 'muted' : 'plain'}
              style={styles.number}
            >
              {new Date(date).getUTCDate()}
            </Text>
            <Text
              {...FITTED}
              variant="label"
              tone={day?.lowestPrice ? 'accent' : 'muted'}
              style={styles.small}
            >
              {day ? priceOf(day) : BLANK}
            </Text>
            <Text {...FITTED} variant="caption" style={styles.small}>
              {day ? countOf(day) : BLANK}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
});

const styles = StyleSheet.create({
  day: {
    flex: 1,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  number: { lineHeight: 24 },
  small: { fontSize: 12, lineHeight: 20 },
});
