import type { ReactNode } from 'react';
import { refreshEverything } from '../../api/queryClient';
import { Screen } from '../../components/Screen';
import { useRecentSearches } from '../../storage/recentSearches';
import { Hero } from './home/Hero';
import { PopularRoutes } from './home/PopularRoutes';
import { RecentSearches } from './home/RecentSearches';
import { TripShortcuts } from './home/TripShortcuts';
import { WaitingMenu } from './home/WaitingMenu';
import { toParams } from './results/params';
import { useOpenResults } from './results/useResults';
import { SearchForm } from './SearchForm';

export const TripSearchScreen = (): ReactNode => {
  const openResults = useOpenResults();
  const latest = useRecentSearches(({ searches }) => searches[0]);
  return (
    <Screen onRefresh={refreshEverything}>
      <Hero>
        <SearchForm
          key={JSON.stringify(latest)}
          initial={latest}
          onSearch={(search) => openResults(toParams(search))}
        />
      </Hero>
      <TripShortcuts />
      <RecentSearches />
      <PopularRoutes />
      <WaitingMenu />
    </Screen>
  );
};
