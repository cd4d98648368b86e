import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { Row, Stack } from '../../../components/Layout';
import { MenuRow } from '../../../components/MenuRow';
import { useToday } from '../../../hooks/useNow';
import { t } from '../../../i18n';
import { formatRoute } from '../../../i18n/format';
import { forgetSearches, type Search, useRecentSearches } from '../../../storage/recentSearches';
import { toParams } from '../results/params';
import { useOpenResults } from '../results/useResults';
import { dateAndSeats } from '../days';

/** Once its day has passed, it opens on the route's next day with trips. */
const RecentSearch = ({ search }: { search: Search }): ReactNode => {
  const openResults = useOpenResults();
  const today = useToday();
  const date = search.date < today ? undefined : search.date;
  return (
    <MenuRow
      icon="time-outline"
      label={formatRoute(search.originPlaceId, search.destPlaceId)}
      detail={dateAndSeats({ ...search, date })}
      onPress={() => openResults({ ...toParams(search), date })}
    />
  );
};

export const RecentSearches = (): ReactNode => {
  const { searches } = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <Stack gap="xs">
      <Row>
        <Heading grow>{t('search.home.recent')}</Heading>
        <Button variant="link" label={t('search.home.clearRecent')} onPress={forgetSearches} />
      </Row>
      <Card>
        {searches.map((search) => (
          <RecentSearch key={`${search.originPlaceId} ${search.destPlaceId}`} search={search} />
        ))}
      </Card>
    </Stack>
  );
};
