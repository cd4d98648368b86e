import type { RatingsRoutes } from '../../navigation/routes/ratings';
import type { ScreenTable } from '../../navigation/screenTable';
import { PersonScreen } from './PersonScreen';

export const RATINGS_SCREENS: ScreenTable<RatingsRoutes> = {
  Person: { component: PersonScreen, path: 'people/:userId', accent: 'profile' },
};
