import { dateOf, type Instant } from '@intercity/domain/cairo-time';
import type { ReactNode } from 'react';
import { formatDateParts } from '../i18n/format';
import { Text } from './Text';

/** The date above the first of each day's rows in a list. */
export const DayHeading = ({ at, previous }: { at: Instant; previous?: Instant }): ReactNode =>
  (!previous || dateOf(previous) !== dateOf(at)) && (
    <Text variant="label" tone="muted">
      {formatDateParts(at, { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' })}
    </Text>
  );
