import type { TripDay } from '@intercity/api-client';
import type { CalendarDate } from '@intercity/domain/calendar';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { MenuRow } from '../../../components/MenuRow';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import type { Search } from '../../../storage/recentSearches';
import { PostTripButton } from '../PostTripButton';
import { AlertButton } from './AlertButton';
import { describeDay } from './DateStrip';

const DAYS_OFFERED = 3;

interface NoTripsProps {
  search: Search;
  days: TripDay[];
  hasNearby: boolean;
  onChooseDate(date: CalendarDate): void;
}

export const NoTrips = ({ search, days, hasNearby, onChooseDate }: NoTripsProps): ReactNode => {
  const otherDays = days.filter(({ date, trips }) => trips > 0 && date !== search.date);
  return (
    <EmptyState
      title={t('search.empty.title')}
      message={t(hasNearby ? 'search.empty.butNearby' : 'search.empty.message')}
    >
      <AlertButton search={search} label={t('search.alerts.set')} />
      <PostTripButton wanted={search} />
      {otherDays.length > 0 && !hasNearby && (
        <Card title={t('search.empty.otherDays')}>
          {otherDays.slice(0, DAYS_OFFERED).map((day) => (
            <MenuRow
              key={day.date}
              icon="calendar-outline"
              label={formatDate(day.date)}
              detail={describeDay(day)}
              onPress={() => onChooseDate(day.date)}
            />
          ))}
        </Card>
      )}
    </EmptyState>
  );
};

export const NoMatchForFilters = ({ onClear }: { onClear(): void }): ReactNode => (
  <EmptyState title={t('search.filters.noMatch')} message={t('search.filters.noMatchHint')}>
    <Button variant="secondary" label={t('search.filters.clear')} onPress={onClear} />
  </EmptyState>
);
