import type { CalendarDate } from '@intercity/domain/calendar';
import type { Route } from '@intercity/domain/trip-search';
import type { ReactNode } from 'react';
import { useWaitingRiders } from '../../api/search';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';

/** Tells a driver who is posting that people are waiting. Shows nothing otherwise. */
export const RouteDemand = ({
  originPlaceId,
  destPlaceId,
  date,
}: Route & { date: CalendarDate }): ReactNode => {
  const query = { originPlaceId, destPlaceId, date };
  const { data } = useWaitingRiders({ query }, { enabled: Object.values(query).every(Boolean) });
  if (!data?.people) return null;
  return (
    <Callout
      tone="success"
      icon="people"
      message={t('search.demand.onRoute', { count: data.people })}
    />
  );
};
